import { expect, test } from '@jest/globals';
import { daily, KYOTO, LISBON, photo, PORTO } from '@test/builders';
import { stored } from '@test/data';
import { indexedPhone, newPhone, rescan } from '@test/phone';
import { range } from 'es-toolkit';

import { writeSettings } from '@/features/preferences/api/settings.api';
import { HOUR } from '@/lib/time';

import { UNWATCHED } from './background.api';
import { namePlaces } from './placeNames.api';

const at = (location) => [photo('a', '2020-06-10', { location })];
const choose = (phone, placeNames) => phone.db.write((tx) => writeSettings(tx, { placeNames }));

/** Locations are read, and no name has been asked for yet. */
async function locatedPhone(assets) {
  const phone = await newPhone(assets);
  await choose(phone, 'unasked');
  await rescan(phone);
  await choose(phone, 'on');
  return phone;
}

async function nameTimes(count, phone) {
  for (let run = 0; run < count; run += 1) await namePlaces(phone, UNWATCHED);
}

test('nothing is looked up before the user has chosen', async () => {
  expect((await locatedPhone(at(LISBON))).geocoder.lookups).toEqual([]);
});

test('nothing is looked up in the background', async () => {
  const phone = await locatedPhone(at(LISBON));
  phone.appState.set('background');
  await nameTimes(1, phone);
  expect(phone.geocoder.lookups).toEqual([]);
});

test('only the rounded cell is sent', async () => {
  const phone = await indexedPhone(at({ lat: 38.716321, lon: -9.139987 }));
  expect(phone.geocoder.lookups).toEqual([{ lat: 38.72, lon: -9.14 }]);
});

test('a point at sea is looked up once in ten opens', async () => {
  const phone = await locatedPhone(at({ lat: 30, lon: -40 }));
  await nameTimes(10, phone);
  expect(phone.geocoder.lookups).toHaveLength(1);
});

test('a lookup that keeps failing backs off', async () => {
  const phone = await locatedPhone(at(LISBON));
  phone.geocoder.isOffline = true;
  await nameTimes(10, phone);
  expect(phone.geocoder.lookups).toHaveLength(2);
});

test('a failed lookup is tried again later', async () => {
  const phone = await locatedPhone(at(LISBON));
  phone.geocoder.isOffline = true;
  await nameTimes(2, phone);
  phone.geocoder.isOffline = false;
  phone.clock.advance(HOUR);
  await rescan(phone);
  expect(await stored(phone, 'a')).toMatchObject({ city: 'Lisbon' });
});

test('offline, a pass gives up after five cells', async () => {
  const phone = await locatedPhone(
    range(20).map((lat) => photo(`a${lat}`, '2020-06-10', { location: { lat, lon: 20 } })),
  );
  phone.geocoder.isOffline = true;
  await nameTimes(1, phone);
  expect(phone.geocoder.lookups).toHaveLength(5);
});

test('cells on Home are named first, then the busiest', async () => {
  const phone = await locatedPhone([
    ...at(KYOTO),
    ...daily('p', 2, '2021-01-01', { location: PORTO }),
    ...daily('l', 5, '2019-01-01', { location: LISBON }),
  ]);
  await namePlaces(phone, { ...UNWATCHED, urgentIds: () => ['a'] });
  expect(phone.geocoder.lookups.map(({ lat }) => lat)).toEqual([KYOTO.lat, LISBON.lat, PORTO.lat]);
});

test('a new device language has the places named again', async () => {
  const phone = await indexedPhone(at(LISBON));
  phone.locale.languageCode = 'pt';
  await rescan(phone);
  expect(phone.geocoder.lookups).toHaveLength(2);
});

test.each([
  [{ city: 'Lisbon', district: 'Alfama' }, 'Lisbon'],
  [{ subregion: 'Kerry', district: 'Dingle', region: 'Munster' }, 'Kerry'],
  [{ city: ' ', district: 'Dingle', region: 'Munster' }, 'Dingle'],
  [{ region: 'Munster' }, 'Munster'],
])('the address %j is called %s', async (address, city) => {
  const phone = await indexedPhone(at({ lat: 52, lon: -10, ...address }));
  expect(await stored(phone, 'a')).toMatchObject({ city });
});
