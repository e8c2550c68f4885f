import { expect, jest, test } from '@jest/globals';
import { daily, LISBON } from '@test/builders';
import { newPhone } from '@test/phone';
import { delay } from 'es-toolkit';

import { readSettings } from '@/features/preferences/api/settings.api';

import { createIndexer } from './indexer.api';

/** Indexes as after Onboarding, and looks around while the very last location is being read. */
async function beforeTheLastLocation(look) {
  const phone = await newPhone(daily('a', 300, '2020-01-01', { location: LISBON }));
  const indexer = createIndexer(phone);
  phone.library.setAccess('unasked');
  await indexer.rescan();
  phone.library.setAccess('full');

  let seen;
  jest.spyOn(phone.library, 'getLocation').mockImplementation(async (assetId) => {
    if (assetId === 'a1') seen = await delay(0).then(() => look(phone));
    return LISBON;
  });
  await indexer.rescan();
  return { seen, afterwards: await look(phone) };
}

test('the first index is done only when every location is read', async () => {
  const stages = await beforeTheLastLocation(async ({ db }) => (await readSettings(db)).firstIndex);
  expect(stages).toEqual({ seen: 'listed', afterwards: 'done' });
});

test('places get their names while locations are still being read', async () => {
  const { seen } = await beforeTheLastLocation(({ geocoder }) => geocoder.lookups.length);
  expect(seen).toBe(1);
});

test('rescans asked for together share one listing', async () => {
  const phone = await newPhone(daily('a', 3));
  const listAssets = jest.spyOn(phone.library, 'listAssets');
  const indexer = createIndexer(phone);
  await Promise.all([indexer.rescan(), indexer.rescan()]);
  expect(listAssets).toHaveBeenCalledTimes(1);
});
