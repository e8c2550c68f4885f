import { expect, test } from '@jest/globals';
import { burst, KYOTO, photo, series } from '@test/builders';
import { openHome } from '@test/data';
import { indexedPhone } from '@test/phone';
import { range } from 'es-toolkit';

import { assetIdsOf } from '@/features/photos/engine/photo';
import { MINUTE } from '@/lib/time';

const LEAP_PHOTOS = [
  photo('28th of 2019', '2019-02-28'),
  photo('28th of 2020', '2020-02-28'),
  photo('29th of 2020', '2020-02-29'),
];

async function onThisDay(assets, today = '2027-01-07') {
  return (await openHome(await indexedPhone(assets, { now: `${today}T10:00:00Z` }))).onThisDay;
}

test('160 photos over 15 years show every year, newest first, each capped at ten', async () => {
  const assets = range(2012, 2027).flatMap((year) =>
    series(`${year} `, year === 2026 ? 20 : 10, `${year}-01-07`, MINUTE),
  );
  const groups = (await onThisDay(assets)).map(({ year, photos, hasMore }) => [
    year,
    photos.length,
    hasMore,
  ]);
  expect(groups).toEqual([
    [2026, 10, true],
    ...range(2025, 2011, -1).map((year) => [year, 10, false]),
  ]);
});

test('a year shows one shot a moment', async () => {
  const [group] = await onThisDay(burst('b', 5, '2022-01-07'));
  expect(assetIdsOf(group.photos)).toEqual(['b5']);
});

test('a year shows its place', async () => {
  const [group] = await onThisDay([photo('a', '2022-01-07', { location: KYOTO })]);
  expect(group.place).toBe('Kyoto');
});

test('photos taken today are not a memory yet', async () => {
  expect(await onThisDay([photo('a', '2027-01-07')])).toEqual([]);
});

test('on January 1, photos without a creation time make no 1970 group', async () => {
  expect(
    await onThisDay([photo('a', null), photo('b', null, { creationTime: 0 })], '2027-01-01'),
  ).toEqual([]);
});

test.each([
  ['2028-02-29', ['29th of 2020', '28th of 2019']],
  ['2028-02-28', ['28th of 2020', '28th of 2019']],
  ['2027-02-28', ['28th of 2020', '29th of 2020', '28th of 2019']],
])('around the leap day, %s shows %j', async (today, ids) => {
  expect((await onThisDay(LEAP_PHOTOS, today)).flatMap(({ photos }) => assetIdsOf(photos))).toEqual(
    ids,
  );
});
