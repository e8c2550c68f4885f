import { expect, test } from '@jest/globals';
import { daily, photo } from '@test/builders';
import { favorite, mark, stored } from '@test/data';
import { indexedPhone } from '@test/phone';

import { readWidgetPhotos, setInWidget } from './favorites.api';
import { assetIdsOf } from '../engine/photo';

const addToWidget = (phone, assetId) =>
  phone.db.write((tx) => setInWidget(tx, assetId, { at: 1, isWanted: true }));

async function phoneWithFullWidget() {
  const twenty = daily('a', 20);
  const phone = await indexedPhone([...twenty, photo('extra', '2019-01-01')]);
  await favorite(phone, ...assetIdsOf(twenty));
  return phone;
}

test('a favorite that finds the widget full stays out of it', async () => {
  const phone = await phoneWithFullWidget();
  await favorite(phone, 'extra');
  await mark(phone, 'a1');
  expect(await readWidgetPhotos(phone.db)).toHaveLength(19);
});

test('a full widget refuses a twenty-first photo', async () => {
  expect(await addToWidget(await phoneWithFullWidget(), 'extra')).toBe('full');
});

test('adding to the widget also favorites the photo', async () => {
  const phone = await indexedPhone([photo('a')]);
  await addToWidget(phone, 'a');
  expect(await stored(phone, 'a')).toMatchObject({ isFavorite: true });
});
