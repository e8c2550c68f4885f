import { expect, test } from '@jest/globals';
import { daily, KYOTO, LISBON, photo } from '@test/builders';
import { idsOn, mark } from '@test/data';
import { indexedPhone, newPhone, rescan } from '@test/phone';

import { storeCard } from '@/features/cards/api/cards.api';
import { UNWATCHED } from '@/features/indexing/api/background.api';
import { forgetFailures, listLibrary } from '@/features/indexing/api/passes.api';
import { spanOfMonths } from '@/lib/days';

import { setAlbumExcluded } from './albums.api';
import { hide, unhide } from './hidden.api';

const SURFACES = ['home', 'drift', 'screenshotDeck', 'search', 'widget'];
const MARCH_2021 = { kind: 'days', label: '', ...spanOfMonths(2021, 3) };
const THE_PHOTO = { kind: 'photo', label: '', assetIds: ['a'] };

async function surfacesOfPhoto(phone) {
  const idsBySurface = await Promise.all(SURFACES.map((surface) => idsOn(phone, surface)));
  return SURFACES.filter((_, index) => idsBySurface[index].includes('a'));
}

test.each([
  ['an ordinary photo', photo('a'), ['home', 'drift', 'search', 'widget']],
  ['an undated photo', photo('a', null), ['drift', 'search', 'widget']],
  [
    'a screenshot',
    photo('a', '2020-06-10', { isScreenshot: true }),
    ['screenshotDeck', 'search', 'widget'],
  ],
])('%s appears only where it belongs', async (_, asset, surfaces) => {
  expect(await surfacesOfPhoto(await indexedPhone([asset]))).toEqual(surfaces);
});

test('a marked photo appears nowhere', async () => {
  const phone = await indexedPhone([photo('a')]);
  await mark(phone, 'a');
  expect(await surfacesOfPhoto(phone)).toEqual([]);
});

test('a photo in an excluded and a normal album appears nowhere', async () => {
  const phone = await indexedPhone([photo('a', '2020-06-10', { albums: ['Work', 'Dogs'] })]);
  await setAlbumExcluded(phone, 'Work', true);
  expect(await surfacesOfPhoto(phone)).toEqual([]);
});

test('an album that is included again brings its photos back', async () => {
  const phone = await indexedPhone([photo('a', '2020-06-10', { albums: ['Work'] })]);
  await setAlbumExcluded(phone, 'Work', true);
  await setAlbumExcluded(phone, 'Work', false);
  expect(await idsOn(phone, 'home')).toEqual(['a']);
});

test('a hidden photo appears only in Search', async () => {
  const phone = await indexedPhone([photo('a')]);
  await hide(phone, THE_PHOTO);
  expect(await surfacesOfPhoto(phone)).toEqual(['search']);
});

test('a saved card never comes back as a memory', async () => {
  const phone = await indexedPhone([]);
  await storeCard(phone, { assetId: 'source', style: 'film', caption: '', showMeta: true }, 'a');
  phone.library.add([photo('a')]);
  await rescan(phone);
  expect(await surfacesOfPhoto(phone)).toEqual(['search', 'widget']);
});

test('hiding a month takes its first and last day, and no more', async () => {
  const phone = await indexedPhone(daily('a', 33, '2021-02-28'));
  await hide(phone, MARCH_2021);
  expect(await idsOn(phone, 'home')).toEqual(['a1', 'a33']);
});

test('a hidden month survives a re-index', async () => {
  const phone = await indexedPhone([photo('a', '2021-03-10')]);
  await hide(phone, MARCH_2021);
  await forgetFailures(phone);
  await rescan(phone);
  expect(await idsOn(phone, 'widget')).toEqual([]);
});

test('undoing one hide leaves another in force', async () => {
  const phone = await indexedPhone([photo('a', '2021-03-10'), photo('b', '2021-03-11')]);
  await hide(phone, THE_PHOTO);
  await unhide(phone, await hide(phone, MARCH_2021));
  expect(await idsOn(phone, 'home')).toEqual(['b']);
});

test('a hidden place reaches about 15 km', async () => {
  const phone = await indexedPhone([
    photo('13 km east', '2020-06-01', { location: { ...LISBON, lon: LISBON.lon + 0.15 } }),
    photo('17 km north', '2020-06-02', { location: { ...LISBON, lat: LISBON.lat + 0.15 } }),
    photo('far', '2020-06-03', { location: KYOTO }),
  ]);
  await hide(phone, { kind: 'place', label: '', ...LISBON });
  expect(await idsOn(phone, 'home')).toEqual(['17 km north', 'far']);
});

test('a hidden place reaches across the date line', async () => {
  const phone = await indexedPhone([
    photo('a', '2020-06-01', { location: { lat: -16.8, lon: -179.98 } }),
  ]);
  await hide(phone, { kind: 'place', label: '', lat: -16.8, lon: 179.98 });
  expect(await idsOn(phone, 'home')).toEqual([]);
});

test('a hidden month covers photos imported later', async () => {
  const phone = await indexedPhone([]);
  await hide(phone, MARCH_2021);
  phone.library.add([photo('a', '2021-03-20')]);
  await rescan(phone);
  expect(await surfacesOfPhoto(phone)).toEqual(['search']);
});

test('a hidden photo stays hidden under the id that a new phone gives it', async () => {
  const phone = await indexedPhone([photo('a')]);
  await hide(phone, THE_PHOTO);
  phone.library.remove(['a']);
  phone.library.add([{ ...photo('a'), assetId: 'transferred' }]);
  await rescan(phone);
  expect(await idsOn(phone, 'home')).toEqual([]);
});

test('with a place hidden, a photo stays off Home until its location is known', async () => {
  const phone = await newPhone([photo('a', '2020-06-01', { location: KYOTO }), photo('b')]);
  await listLibrary(phone, UNWATCHED);
  await hide(phone, { kind: 'place', label: '', ...KYOTO });
  expect(await idsOn(phone, 'home')).toEqual([]);
  await rescan(phone);
  expect(await idsOn(phone, 'home')).toEqual(['b']);
});
