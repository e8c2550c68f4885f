import { expect, test } from '@jest/globals';
import { burst, photo } from '@test/builders';
import { favorite, idsOn, mark, rowsOf, stored } from '@test/data';
import { indexedPhone, rescan } from '@test/phone';

import { recordStep } from '@/features/drift/api/steps.api';

const bestShots = (phone) => idsOn(phone, 'home', { kinds: ['bestShot'] });

test('the best shot is the last one taken', async () => {
  expect(await bestShots(await indexedPhone(burst('b', 3)))).toEqual(['b3']);
});

test('a shot kept in Drift beats the last one', async () => {
  const phone = await indexedPhone(burst('b', 3));
  await recordStep(phone, [{ assetId: 'b2', action: 'keep' }]);
  expect(await bestShots(phone)).toEqual(['b2']);
});

test('a favorite beats a kept shot', async () => {
  const phone = await indexedPhone(burst('b', 3));
  await recordStep(phone, [{ assetId: 'b2', action: 'keep' }]);
  await favorite(phone, 'b1');
  expect(await bestShots(phone)).toEqual(['b1']);
});

test('a system favorite is the best shot too', async () => {
  const [first, ...others] = burst('b', 3);
  expect(
    await bestShots(await indexedPhone([{ ...first, isSystemFavorite: true }, ...others])),
  ).toEqual(['b1']);
});

test('marking the best shot promotes the next', async () => {
  const phone = await indexedPhone(burst('b', 3));
  await mark(phone, 'b3');
  expect(await bestShots(phone)).toEqual(['b2']);
});

test('a favorite stays one after a crop', async () => {
  const phone = await indexedPhone([photo('a')]);
  await favorite(phone, 'a');
  phone.library.add([{ ...photo('a'), width: 2000 }]);
  await rescan(phone);
  expect(await stored(phone, 'a')).toMatchObject({ width: 2000, isFavorite: true });
});

test('a photo that takes over an id inherits no decision', async () => {
  const phone = await indexedPhone([photo('a')]);
  await recordStep(phone, [{ assetId: 'a', action: 'favorite' }]);
  await mark(phone, 'a');
  phone.library.add([photo('a', '2024-02-02', { filename: 'other.jpg' })]);
  await rescan(phone);
  expect(await stored(phone, 'a')).toMatchObject({ isFavorite: false, isMarked: false });
  expect(await rowsOf(phone, 'PhotoIndex')).toMatchObject([{ isSorted: 0 }]);
});
