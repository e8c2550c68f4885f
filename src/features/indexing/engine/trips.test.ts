import { expect, test } from '@jest/globals';
import { BERLIN, daily, KYOTO, LISBON, photo, PORTO, series } from '@test/builders';
import { idsOn } from '@test/data';
import { indexedPhone } from '@test/phone';

import { DAY } from '@/lib/time';

import { readTrips } from '../api/trips.api';

const weekly = (prefix, weeks, start, location) =>
  series(prefix, weeks, start, 7 * DAY, { location });
const stay = (location, days, start) => daily(`${start} `, days, start, { location });
/** Every Wednesday of 2020. */
const AT_HOME = weekly('home', 52, '2020-01-01', LISBON);

async function tripsIn(assets, options) {
  const trips = await readTrips((await indexedPhone(assets, options)).db);
  return trips.reverse().map(({ firstDay, lastDay, place }) => [firstDay, lastDay, place]);
}

test('two days far from home are a trip, named after their city', async () => {
  expect(await tripsIn([...AT_HOME, ...stay(PORTO, 2, '2020-06-05')])).toEqual([
    ['2020-06-05', '2020-06-06', 'Porto'],
  ]);
});

test('a trip is found without place names', async () => {
  expect(await tripsIn([...AT_HOME, ...stay(PORTO, 2, '2020-06-05')], { places: [] })).toEqual([
    ['2020-06-05', '2020-06-06', null],
  ]);
});

test.each([
  ['one day away', series('p', 5, '2020-06-05', 60_000, { location: PORTO })],
  ['a weekend 30 km away', stay({ lat: 38.8, lon: -9.45 }, 2, '2020-06-06')],
  ['photos at (0, 0)', stay({ lat: 0, lon: 0 }, 3, '2020-06-05')],
  [
    'a stray photo beside a day out',
    [...series('p', 5, '2020-06-05', 60_000, { location: PORTO }), ...stay(KYOTO, 1, '2020-06-06')],
  ],
])('%s makes no trip', async (_, assets) => {
  expect(await tripsIn([...AT_HOME, ...assets])).toEqual([]);
});

test('one photo from home does not split a trip', async () => {
  const aroundWednesday = [...stay(KYOTO, 2, '2020-06-08'), ...stay(KYOTO, 2, '2020-06-11')];
  expect(await tripsIn([...AT_HOME, ...aroundWednesday])).toEqual([
    ['2020-06-08', '2020-06-12', 'Kyoto'],
  ]);
});

test('a day back home splits two trips', async () => {
  const assets = [
    ...stay(PORTO, 2, '2020-06-08'),
    ...stay(LISBON, 1, '2020-06-10'),
    ...stay(BERLIN, 2, '2020-06-11'),
  ];
  expect(await tripsIn([...AT_HOME, ...assets])).toHaveLength(2);
});

test('a house move is no trip, and a later visit to the old home is one', async () => {
  const assets = [
    ...AT_HOME,
    ...weekly('new', 80, '2021-01-06', BERLIN),
    ...stay(BERLIN, 4, '2021-01-07'),
    ...stay(LISBON, 3, '2021-12-24'),
  ];
  expect(await tripsIn(assets)).toEqual([['2021-12-24', '2021-12-26', 'Lisbon']]);
});

test('a tour with no main city is named after its country', async () => {
  const osaka = { lat: 34.69, lon: 135.5, city: 'Osaka', country: 'Japan' };
  const assets = [...AT_HOME, ...stay(KYOTO, 2, '2020-06-04'), ...stay(osaka, 2, '2020-06-06')];
  expect(await tripsIn(assets)).toEqual([['2020-06-04', '2020-06-07', 'Japan']]);
});

test('a trip’s photos leave out the morning at home', async () => {
  const phone = await indexedPhone([
    ...AT_HOME,
    ...daily('p', 3, '2020-06-03T18:10:00Z', { location: PORTO }),
    photo('camera', '2020-06-04'),
  ]);
  const [trip] = await readTrips(phone.db);
  expect(await idsOn(phone, 'home', trip.filter)).toEqual(['p1', 'camera', 'p2', 'p3']);
});
