import { expect, test } from '@jest/globals';
import { daily, LANDSCAPE, photo, series } from '@test/builders';
import { favorite, openHome, openHomeDaily } from '@test/data';
import { indexedPhone } from '@test/phone';
import { intersection, uniq, windowed } from 'es-toolkit';

import { recordShown } from '@/features/photos/api/shown.api';
import { assetIdsOf } from '@/features/photos/engine/photo';
import { MINUTE } from '@/lib/time';

const repeatsIn = (values) => windowed(values, 2).filter(([one, next]) => one === next);

async function leadsOver(foregrounds, phone) {
  const leads = [];
  while (leads.length < foregrounds) leads.push((await openHome(phone)).hero[0].assetId);
  return leads;
}

test('eight foregrounds in a day have eight different leads', async () => {
  expect(uniq(await leadsOver(8, await indexedPhone(daily('a', 12))))).toHaveLength(8);
});

test('when all have led it starts over, never with the last lead', async () => {
  expect(repeatsIn(await leadsOver(30, await indexedPhone(daily('a', 3))))).toEqual([]);
});

test('a new day does not open on yesterday’s last lead', async () => {
  const days = await openHomeDaily(await indexedPhone(daily('a', 2)), 10);
  expect(repeatsIn(days.map(({ hero }) => hero[0].assetId))).toEqual([]);
});

test('a library of one photo always has a hero', async () => {
  expect(await leadsOver(3, await indexedPhone([photo('a')]))).toEqual(['a', 'a', 'a']);
});

test('the hero is the eight least shown of the collection', async () => {
  const phone = await indexedPhone(daily('a', 12));
  await openHome(phone);
  await Promise.all(['a1', 'a2', 'a3', 'a4'].map((id) => recordShown(phone, id)));
  const { hero } = await openHome(phone);
  expect(hero).toHaveLength(8);
  expect(intersection(assetIdsOf(hero), ['a1', 'a2', 'a3', 'a4'])).toEqual([]);
});

test('among equals, a favorite leads', async () => {
  const phone = await indexedPhone(daily('a', 12));
  await favorite(phone, 'a7');
  expect(await leadsOver(1, phone)).toEqual(['a7']);
});

test('neighbors come from different days', async () => {
  const phone = await indexedPhone([
    ...series('a', 3, '2020-06-01', MINUTE),
    ...series('b', 3, '2020-06-02', MINUTE),
  ]);
  expect(repeatsIn((await openHome(phone)).hero.map(({ day }) => day))).toEqual([]);
});

test('neighbors have different shapes', async () => {
  const phone = await indexedPhone([
    ...daily('tall', 3),
    ...daily('wide', 3, '2020-07-01', LANDSCAPE),
  ]);
  expect(repeatsIn((await openHome(phone)).hero.map(({ orientation }) => orientation))).toEqual([]);
});
