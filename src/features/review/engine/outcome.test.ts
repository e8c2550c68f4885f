import { expect, test } from '@jest/globals';

import { describeOutcome } from './outcome';

test.each([
  [{}, ''],
  [
    { deleted: 2, failed: 1 },
    '2 photos moved to the trash. 1 couldn’t be deleted and is still here.',
  ],
  [{ changed: 1 }, 'Kept 1 photo that changed after being marked.'],
  [{ alreadyGone: 3 }, '3 photos had already been deleted.'],
])('%j is told as "%s"', (outcome, message) => {
  expect(
    describeOutcome({ deleted: 0, alreadyGone: 0, changed: 0, failed: 0, ...outcome }, 'the trash'),
  ).toBe(message);
});
