import { expect, test } from '@jest/globals';
import { photo } from '@test/builders';
import { stored } from '@test/data';
import { indexedPhone } from '@test/phone';

import { forgetIfDeleted } from './missing.api';

test('a photo that the library no longer has leaves the index', async () => {
  const phone = await indexedPhone([photo('a')]);
  phone.library.remove(['a']);
  await forgetIfDeleted(phone, 'a');
  expect(await stored(phone, 'a')).toBeUndefined();
});

test('a photo outside a limited selection keeps its row', async () => {
  const phone = await indexedPhone([photo('a')]);
  phone.library.setAccess('limited');
  await forgetIfDeleted(phone, 'a');
  expect(await stored(phone, 'a')).toBeDefined();
});
