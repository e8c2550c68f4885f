import { expect, test } from '@jest/globals';
import { burst, daily, photo, series } from '@test/builders';
import { idsOn } from '@test/data';
import { indexedPhone, rescan } from '@test/phone';

import { SECOND } from '@/lib/time';

const lastShots = (phone) => idsOn(phone, 'search', { kinds: ['bestShot'] });

test.each([
  ['shots 15 seconds apart are one moment', series('a', 2, '2020-06-10', 15 * SECOND), ['a2']],
  ['a longer gap ends a moment', series('a', 2, '2020-06-10', 15 * SECOND + 1), ['a1', 'a2']],
  [
    'a moment ends two minutes after it began',
    series('a', 16, '2020-06-10', 10 * SECOND),
    ['a13', 'a16'],
  ],
  ['screenshots stand alone', burst('a', 2, '2020-06-10', { isScreenshot: true }), ['a1', 'a2']],
  ['times on a quarter hour stand alone', series('a', 2, '2020-06-10T12:00:00Z', 0), ['a1', 'a2']],
  [
    'filename dates stand alone',
    [photo('20220121-1', null), photo('20220121-2', null)],
    ['20220121-1', '20220121-2'],
  ],
])('%s', async (_, assets, expected) => {
  expect(await lastShots(await indexedPhone(assets))).toEqual(expected);
});

test('a burst that straddles two batches is one moment', async () => {
  const phone = await indexedPhone([...burst('b', 10, '2015-01-01'), ...daily('a', 495)]);
  expect(await lastShots(phone)).toHaveLength(496);
});

test('a shot imported between two moments joins them', async () => {
  const [first, middle, last] = series('a', 3, '2020-06-10', 10 * SECOND);
  const phone = await indexedPhone([first, last]);
  phone.library.add([middle]);
  await rescan(phone);
  expect(await lastShots(phone)).toEqual(['a3']);
});

test('deleting the best shot elsewhere promotes the next', async () => {
  const phone = await indexedPhone(burst('b', 3));
  phone.library.remove(['b3']);
  await rescan(phone);
  expect(await lastShots(phone)).toEqual(['b2']);
});
