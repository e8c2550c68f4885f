import { expect, jest, test } from '@jest/globals';
import { photo } from '@test/builders';
import { idsOn, rowsOf, stored } from '@test/data';
import { fails } from '@test/faults';
import { indexedPhone, rescan } from '@test/phone';

import { setAlbumExcluded } from '@/features/photos/api/albums.api';

const atWork = (assetId) => photo(assetId, '2020-06-10T12:00:00Z', { albums: ['Work'] });

async function phoneWithWorkExcluded() {
  const phone = await indexedPhone([atWork('a')]);
  await setAlbumExcluded(phone, 'Work', true);
  return phone;
}

test('a new photo does not appear before its albums are read', async () => {
  const phone = await phoneWithWorkExcluded();
  phone.library.add([atWork('new')]);
  jest.spyOn(phone.library, 'listAlbumAssetIds').mockImplementation(fails);
  await expect(rescan(phone)).rejects.toThrow();
  expect(await idsOn(phone, 'search')).toEqual([]);
});

test('when albums can’t be listed, the stored ones hold', async () => {
  const phone = await phoneWithWorkExcluded();
  phone.library.setAccess('limited', ['a']);
  await rescan(phone);
  expect(await idsOn(phone, 'search')).toEqual([]);
});

test('a photo taken out of an excluded album appears again', async () => {
  const phone = await phoneWithWorkExcluded();
  phone.library.add([{ ...atWork('a'), albums: [] }, atWork('b')]);
  await rescan(phone);
  expect(await idsOn(phone, 'home')).toEqual(['a']);
});

test('a renamed album gets its new title', async () => {
  const phone = await indexedPhone([atWork('a')]);
  jest
    .spyOn(phone.library, 'listAlbums')
    .mockResolvedValue([{ albumId: 'Work', title: 'Old job' }]);
  await rescan(phone);
  expect(await rowsOf(phone, 'Album')).toMatchObject([{ title: 'Old job' }]);
});

test.each([
  ['WhatsApp Images', true],
  ['Download', true],
  ['Finish line', false],
])('a photo in "%s" is secondhand: %s', async (title, isSecondhand) => {
  const phone = await indexedPhone([photo('a', '2020-06-10', { albums: [title] })]);
  expect(await stored(phone, 'a')).toMatchObject({ isSecondhand });
});

test('with no album excluded, unreadable albums hold no new photo back', async () => {
  const phone = await indexedPhone([]);
  phone.library.add([atWork('new')]);
  jest.spyOn(phone.library, 'listAlbumAssetIds').mockImplementation(fails);
  await expect(rescan(phone)).rejects.toThrow();
  expect(await idsOn(phone, 'home')).toEqual(['new']);
});

test('under limited access, an album that seems empty keeps its photos', async () => {
  const phone = await phoneWithWorkExcluded();
  phone.library.setAccess('limited', ['a']);
  jest.spyOn(phone.library, 'listAlbums').mockResolvedValue([]);
  await rescan(phone);
  expect(await idsOn(phone, 'search')).toEqual([]);
});

test('a photo in the trash keeps its albums for when it is back', async () => {
  const phone = await phoneWithWorkExcluded();
  phone.library.remove(['a']);
  await rescan(phone);
  expect(await rowsOf(phone, 'AlbumPhoto')).toMatchObject([{ albumId: 'Work' }]);
});
