import { expect, test } from '@jest/globals';

import { actionOnRelease } from './swipe';

test.each([
  ['a long drag right keeps', { translationX: 121 }, 'keep'],
  ['a long drag left skips', { translationX: -121 }, 'skip'],
  ['a long drag up favorites', { translationY: -121, translationX: 60 }, 'favorite'],
  ['a short drag springs back', { translationX: 119 }, null],
  ['a drag down does nothing', { translationY: 300 }, null],
  ['a short fling commits', { translationX: 40, velocityX: 901 }, 'keep'],
  ['a fling back takes a long drag back', { translationX: 150, velocityX: -1200 }, null],
])('%s', (_, release, action) => {
  expect(
    actionOnRelease({ translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, ...release }),
  ).toBe(action);
});
