import { expect, test } from '@jest/globals';
import { burst, daily, KYOTO, LISBON, photo, series, SYDNEY } from '@test/builders';
import { favorite, mark, openHome, openHomeDaily, rowsOf } from '@test/data';
import { fails } from '@test/faults';
import { indexedPhone, newPhone, rescan } from '@test/phone';
import { intersection, uniq } from 'es-toolkit';

import { UNWATCHED } from '@/features/indexing/api/background.api';
import { scanPhotos } from '@/features/indexing/api/scan.api';
import { setAlbumExcluded } from '@/features/photos/api/albums.api';
import { recordShown } from '@/features/photos/api/shown.api';
import { assetIdsOf } from '@/features/photos/engine/photo';
import { DAY, MINUTE } from '@/lib/time';
import { titleText } from '@/lib/words';

const idsOf = (edition) => assetIdsOf(edition.collection.photos);
const titleOf = (edition) => titleText(edition.collection.title);

test('of 40 shots in 20 seconds, at most one is in a collection', async () => {
  const phone = await indexedPhone([...burst('b', 40, '2020-06-20'), ...daily('a', 15)]);
  await favorite(phone, 'b5', 'b6');
  expect(idsOf(await openHome(phone)).filter((id) => id.startsWith('b'))).toEqual(['b6']);
});

test('the four themes take turns', async () => {
  const phone = await indexedPhone(daily('a', 700, '2019-01-01', { location: LISBON }));
  await openHomeDaily(phone, 4);
  expect((await rowsOf(phone, 'DailyCollection')).map((row) => row.theme)).toEqual([
    'season',
    'month',
    'year',
    'city',
  ]);
});

test('a title rests for 30 days', async () => {
  const phone = await indexedPhone(daily('a', 1500, '2019-01-01', { location: LISBON }));
  expect(uniq((await openHomeDaily(phone, 31)).map(titleOf))).toHaveLength(31);
});

test.each([
  [100, 12],
  [1200, 20],
  [3000, 30],
])('%i moments make collections of %i', async (moments, size) => {
  expect(idsOf(await openHome(await indexedPhone(daily('a', moments, '2015-03-01'))))).toHaveLength(
    size,
  );
});

test('a collection is in time order', async () => {
  const { collection } = await openHome(await indexedPhone(daily('a', 12)));
  expect(assetIdsOf(collection.photos)).toEqual(assetIdsOf(daily('a', 12)));
});

test('picks are spread over days', async () => {
  const phone = await indexedPhone([
    ...series('party', 60, '2020-06-20', MINUTE),
    ...daily('a', 11),
  ]);
  expect(uniq((await openHome(phone)).collection.photos.map(({ day }) => day))).toHaveLength(12);
});

test('never-shown photos come before ones shown long ago', async () => {
  const phone = await indexedPhone(daily('a', 15));
  await Promise.all(['a1', 'a2', 'a3'].map((id) => recordShown(phone, id)));
  phone.clock.advance(60 * DAY);
  expect(intersection(idsOf(await openHome(phone)), ['a1', 'a2', 'a3'])).toEqual([]);
});

test.each([
  ['a chat folder', { albums: ['WhatsApp'] }],
  ['a tiny size', { width: 320, height: 240 }],
])('%s counts against a photo', async (_, facts) => {
  const phone = await indexedPhone([
    ...daily('good', 12),
    ...daily('poor', 12, '2020-06-15', facts),
  ]);
  expect(idsOf(await openHome(phone))).toEqual(assetIdsOf(daily('good', 12)));
});

test('seeing one shot rests its whole moment', async () => {
  const phone = await indexedPhone([...burst('b', 3, '2020-06-20'), ...daily('a', 5)]);
  await recordShown(phone, 'b1');
  phone.clock.advance(14 * DAY);
  expect(idsOf(await openHome(phone))).not.toContain('b3');
});

test('a shown photo is fresh again on the fifteenth day', async () => {
  const phone = await indexedPhone(daily('a', 5));
  await recordShown(phone, 'a1');
  phone.clock.advance(15 * DAY);
  expect(idsOf(await openHome(phone))).toContain('a1');
});

test('when no theme has twelve, the collection is a mix', async () => {
  const edition = await openHome(await indexedPhone(series('a', 14, '2010-01-01', 200 * DAY)));
  expect([titleOf(edition), idsOf(edition).length]).toEqual(['From your library', 12]);
});

test('the minimum of twelve gives way before the 14-day rule', async () => {
  const [, second] = await openHomeDaily(await indexedPhone(daily('a', 15)), 2);
  expect(idsOf(second)).toHaveLength(3);
});

test('when nothing is fresh, the longest unseen come first', async () => {
  const [first, , third] = await openHomeDaily(await indexedPhone(daily('a', 24)), 3);
  expect(idsOf(third)).toEqual(idsOf(first));
});

test('a title never gives a southern photo a northern season', async () => {
  const phone = await indexedPhone(daily('a', 400, '2019-01-01', { location: SYDNEY }));
  expect((await openHomeDaily(phone, 12)).map(titleOf).join()).not.toMatch(
    /Spring|Summer|Autumn|Winter/,
  );
});

test('a photo dated in the future stays off Home until its day', async () => {
  const [before, after] = await openHomeDaily(await indexedPhone([photo('a', '2027-01-08')]), 2);
  expect([before.collection, idsOf(after)]).toEqual([null, ['a']]);
});

test('an excluded album leaves today’s stored collection at once', async () => {
  const phone = await indexedPhone([
    photo('a', '2020-06-01', { albums: ['Work', 'Dogs'] }),
    photo('b'),
  ]);
  await openHome(phone);
  await setAlbumExcluded(phone, 'Work', true);
  expect(idsOf(await openHome(phone))).toEqual(['b']);
});

test('a collection that loses every photo is made again', async () => {
  const phone = await indexedPhone(daily('a', 30, '2020-06-01', { location: KYOTO }));
  await mark(phone, ...idsOf(await openHome(phone)));
  expect(idsOf(await openHome(phone))).toHaveLength(12);
});

test('a clock set back reuses that date’s collection', async () => {
  const phone = await indexedPhone(daily('a', 60));
  const [first] = await openHomeDaily(phone, 2);
  phone.clock.advance(-2 * DAY);
  expect(idsOf(await openHome(phone))).toEqual(idsOf(first));
});

test('a collection made during the first index is replaced when that is done', async () => {
  const phone = await newPhone(daily('new', 5, '2026-12-20'));
  await scanPhotos(phone, UNWATCHED, true);
  await openHome(phone);
  phone.library.add(daily('old', 12));

  await rescan(phone);

  expect(idsOf(await openHome(phone))).toEqual(assetIdsOf(daily('old', 12)));
});

test('the reason stays true when photos leave the collection', async () => {
  const phone = await indexedPhone(daily('a', 12));
  await mark(phone, ...idsOf(await openHome(phone)).slice(2));
  expect((await openHome(phone)).collection.reason).toBe('From 2 different days, 6 years ago');
});

test('a short collection is replaced once wider access can fill one', async () => {
  const phone = await newPhone(daily('a', 30));
  phone.library.setAccess('limited', ['a1', 'a2']);
  await rescan(phone);
  await openHome(phone);
  phone.library.setAccess('full');
  await rescan(phone);
  expect(idsOf(await openHome(phone))).toHaveLength(12);
});

test('while locations are coming in, the first day is not about the newest photos', async () => {
  const newest = daily('new', 12, '2026-12-20');
  const phone = await newPhone([...newest, ...daily('old', 600)]);
  phone.library.getLocation = (assetId) =>
    assetId.startsWith('new') ? Promise.resolve(null) : fails();
  await rescan(phone);
  expect(intersection(idsOf(await openHome(phone)), assetIdsOf(newest))).toEqual([]);
});
