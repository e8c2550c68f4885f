import { expect, jest, test } from '@jest/globals';
import { daily, KYOTO, photo } from '@test/builders';
import { favorite, mark } from '@test/data';
import { FakeImageExport } from '@test/fakes/fakeImageExport';
import { FakeWidgetStore } from '@test/fakes/fakeWidgetStore';
import { indexedPhone, rescan } from '@test/phone';

import { removeFavorite } from '@/features/photos/api/favorites.api';
import { hide } from '@/features/photos/api/hidden.api';
import { assetIdsOf } from '@/features/photos/engine/photo';

import { syncWidget } from './widgets.api';
import { assetIdInLink } from '../engine/photoLink';

async function phoneWithFavorites(assets) {
  const phone = {
    ...(await indexedPhone(assets)),
    widgetStore: new FakeWidgetStore(),
    imageExport: new FakeImageExport(),
  };
  await favorite(phone, ...assetIdsOf(assets));
  return phone;
}

const listedIds = ({ widgetStore }) =>
  widgetStore.list.entries.map(({ link }) => assetIdInLink(link)).sort();

test('a favorite is stored as a 600 px copy, with its place, date and link', async () => {
  const phone = await phoneWithFavorites([photo('ph://A/L0', '2020-11-21', { location: KYOTO })]);
  await syncWidget(phone);
  const [entry] = phone.widgetStore.list.entries;
  expect(entry).toMatchObject({
    place: 'Kyoto',
    date: 'November 2020',
    link: 'tideline://photo/ph%3A%2F%2FA%2FL0',
  });
  expect(phone.widgetStore.images.get(entry.image)).toMatch(/-600\.jpg$/);
});

test('a copy that is there already is not made again', async () => {
  const phone = await phoneWithFavorites(daily('a', 2));
  const copyPhoto = jest.spyOn(phone.imageExport, 'copyPhoto');
  await syncWidget(phone);
  await syncWidget(phone);
  expect(copyPhoto).toHaveBeenCalledTimes(2);
});

test('after an edit, the list is written between the new copy and the old one’s removal', async () => {
  const phone = await phoneWithFavorites([photo('a')]);
  await syncWidget(phone);
  phone.library.add([{ ...photo('a'), modificationTime: phone.clock.now() }]);
  await rescan(phone);
  await syncWidget(phone);
  expect(phone.widgetStore.writes.slice(-3)).toEqual(['addImage', 'writeList', 'removeImage']);
});

test('with one of three unreadable, the other two are listed', async () => {
  const phone = await phoneWithFavorites(daily('a', 3));
  phone.imageExport.unreadableIds.add('a2');
  await syncWidget(phone);
  expect(listedIds(phone)).toEqual(['a1', 'a3']);
});

test.each([
  ['unfavorited', (phone) => phone.db.write((tx) => removeFavorite(tx, 'a1'))],
  ['hidden', (phone) => hide(phone, { kind: 'photo', label: '', assetIds: ['a1'] })],
  ['marked', (phone) => mark(phone, 'a1')],
  ['deleted', (phone) => phone.library.remove(['a1'])],
])('a photo that is %s leaves the widget, and so does its copy', async (_, change) => {
  const phone = await phoneWithFavorites(daily('a', 2));
  await syncWidget(phone);
  await change(phone);
  await rescan(phone);
  await syncWidget(phone);
  expect([listedIds(phone), phone.widgetStore.images.size]).toEqual([['a2'], 1]);
});

test('a photo leaves the list even when another one’s copy can’t be stored', async () => {
  const phone = await phoneWithFavorites(daily('a', 2));
  phone.imageExport.unreadableIds.add('a2');
  await syncWidget(phone);
  phone.imageExport.unreadableIds.clear();
  jest.spyOn(phone.widgetStore, 'addImage').mockRejectedValue(new Error('No space left'));
  await mark(phone, 'a1');
  await expect(syncWidget(phone)).rejects.toThrow();
  expect(listedIds(phone)).toEqual([]);
});
