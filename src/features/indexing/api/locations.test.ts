import { expect, jest, test } from '@jest/globals';
import { daily, LISBON, photo } from '@test/builders';
import { idsOn, stored } from '@test/data';
import { fails } from '@test/faults';
import { indexedPhone, newPhone, rescan } from '@test/phone';

import { UNWATCHED } from './background.api';
import { createIndexer } from './indexer.api';
import { listLibrary } from './passes.api';

const IN_LISBON = photo('a', '2020-06-10', { location: LISBON });

test.each([
  [0, 0],
  [NaN, 10],
  [91, 10],
  [10, 400],
])('the location (%p, %p) is no place', async (lat, lon) => {
  const phone = await indexedPhone([photo('a', '2020-06-10', { location: { lat, lon } })]);
  expect(await stored(phone, 'a')).toMatchObject({ lat: null, city: null });
  expect(phone.geocoder.lookups).toEqual([]);
});

test('photos on Home get their location first', async () => {
  const phone = await newPhone(daily('a', 300));
  const getLocation = jest.spyOn(phone.library, 'getLocation');
  const indexer = createIndexer(phone);
  indexer.hurry(['a7']);
  await indexer.rescan();
  expect(getLocation).toHaveBeenNthCalledWith(1, 'a7');
});

test('a new photo does not appear before its location is asked for', async () => {
  const phone = await indexedPhone([]);
  phone.library.add([IN_LISBON]);
  await listLibrary(phone, UNWATCHED);
  expect(await idsOn(phone, 'search')).toEqual([]);
});

test('a new photo whose location can’t be read still appears', async () => {
  const phone = await indexedPhone([]);
  phone.library.add([IN_LISBON]);
  jest.spyOn(phone.library, 'getLocation').mockImplementation(fails);
  await rescan(phone);
  expect(await idsOn(phone, 'home')).toEqual(['a']);
});

test('a new photo does not wait behind the first index’s locations', async () => {
  const phone = await newPhone(daily('old', 300));
  await listLibrary(phone, UNWATCHED);
  phone.library.add([IN_LISBON]);
  const getLocation = jest.spyOn(phone.library, 'getLocation');
  await rescan(phone);
  expect(getLocation).toHaveBeenNthCalledWith(1, 'a');
});

test('a location that failed is read at the next rescan', async () => {
  const phone = await newPhone([IN_LISBON]);
  jest.spyOn(phone.library, 'getLocation').mockImplementationOnce(fails);
  await rescan(phone);
  await rescan(phone);
  expect(await stored(phone, 'a')).toMatchObject({ city: 'Lisbon' });
});

test('while the system withholds locations, new photos appear without one', async () => {
  const phone = await indexedPhone([]);
  phone.library.add([IN_LISBON]);
  jest.spyOn(phone.library, 'canReadLocations').mockResolvedValue(false);
  await rescan(phone);
  expect(await idsOn(phone, 'home', { kinds: ['unlocated'] })).toEqual(['a']);
});

test('withheld locations are read once they are granted', async () => {
  const phone = await newPhone([IN_LISBON]);
  jest.spyOn(phone.library, 'canReadLocations').mockResolvedValueOnce(false);
  await rescan(phone);
  await rescan(phone);
  expect(await stored(phone, 'a')).toMatchObject({ city: 'Lisbon' });
});
