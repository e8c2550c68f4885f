import { expect, test } from '@jest/globals';
import { daily, KYOTO, LISBON, PANORAMA, photo, PORTO, series } from '@test/builders';
import { favorite, openHome, openHomeDaily } from '@test/data';
import { indexedPhone } from '@test/phone';
import { uniq } from 'es-toolkit';

import { hide } from '@/features/photos/api/hidden.api';
import { recordShown } from '@/features/photos/api/shown.api';
import { DAY, HOUR, MINUTE } from '@/lib/time';
import { dotted, titleText } from '@/lib/words';

const HOME_LIFE = series('home', 300, '2018-01-03', 7 * DAY, { location: LISBON });
const KYOTO_TRIP = series('k', 12, '2019-01-05T00:10:00Z', 12 * HOUR, { location: KYOTO });

const cardsOf = ({ suggestions }) =>
  suggestions.map(({ title, reason }) => dotted(titleText(title), reason));

/** The assets count as just seen, which keeps them out of today's collection and free for cards. */
async function phoneWith(assets, others = daily('filler', 12)) {
  const phone = await indexedPhone([...assets, ...others]);
  await Promise.all(assets.map(({ assetId }) => recordShown(phone, assetId)));
  return phone;
}

test.each([
  [
    'This week in 2021 · The same days, 6 years ago',
    daily('a', 5, '2021-01-05', { location: { lat: 1, lon: 5 } }),
  ],
  ['Winter 2021–22 · This season, 5 years ago', daily('a', 5, '2022-02-01')],
  ['Back to Porto · Last photographed in 2016', daily('a', 5, '2016-05-01', { location: PORTO })],
  [
    'Then and now · Porto, 9 years apart',
    [photo('a', '2016-05-01', { location: PORTO }), photo('b', '2025-05-01', { location: PORTO })],
  ],
  ['Early mornings · Taken before 8 AM, 2016', daily('a', 5, '2016-05-01T06:20:00Z')],
  ['The wide view · Your panoramas, 2016', daily('a', 5, '2016-05-01', PANORAMA)],
])('the card "%s" is offered', async (card, assets) => {
  expect(cardsOf(await openHome(await phoneWith(assets)))).toEqual([card]);
});

test('a favorite brings more from its day', async () => {
  const phone = await phoneWith(series('a', 5, '2016-05-01', MINUTE));
  await favorite(phone, 'a2');
  expect(cardsOf(await openHome(phone))).toEqual(['More from May 1, 2016 · The day of a favorite']);
});

test('a kind without enough photos stays out', async () => {
  expect(cardsOf(await openHome(await phoneWith(daily('a', 3, '2016-05-01', PANORAMA))))).toEqual(
    [],
  );
});

test('a trip at its anniversary comes first', async () => {
  const phone = await phoneWith(
    [...KYOTO_TRIP, ...daily('p', 6, '2020-07-02', { location: PORTO })],
    HOME_LIFE,
  );
  expect(cardsOf(await openHome(phone))[0]).toBe('Six days in Kyoto · 8 years ago this week');
});

test('a hidden place takes its trip’s name off Home, today and later', async () => {
  const phone = await phoneWith(
    [...KYOTO_TRIP, ...series('camera', 20, '2019-01-06', 4 * HOUR)],
    HOME_LIFE,
  );
  await openHome(phone);
  await hide(phone, { kind: 'place', label: '', ...KYOTO });
  expect((await openHomeDaily(phone, 40)).flatMap(cardsOf).join()).not.toContain('Kyoto');
});

test('cards hold steady within a day', async () => {
  const phone = await indexedPhone(daily('a', 2000, '2018-01-01'));
  const morning = cardsOf(await openHome(phone));
  expect(morning).not.toEqual([]);
  expect(cardsOf(await openHome(phone))).toEqual(morning);
});

test('a card rests for 30 days', async () => {
  const phone = await indexedPhone([
    ...daily('a', 2000, '2018-01-01'),
    ...HOME_LIFE,
    ...KYOTO_TRIP,
  ]);
  const cards = (await openHomeDaily(phone, 31)).flatMap(cardsOf);
  expect(cards.length).toBeGreaterThan(10);
  expect(cards).toEqual(uniq(cards));
});
