import { expect, test } from '@jest/globals';

import { orientationOf } from './photo';

test.each([
  [1100, 1000, 'square'],
  [1000, 1100, 'square'],
  [1101, 1000, 'landscape'],
  [1000, 1101, 'portrait'],
  [0, 0, 'square'],
  [4000, 0, 'square'],
])('%i by %i is %s', (width, height, orientation) => {
  expect(orientationOf({ width, height })).toBe(orientation);
});
