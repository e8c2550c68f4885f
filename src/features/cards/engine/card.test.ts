import { expect, test } from '@jest/globals';
import { LANDSCAPE, PANORAMA, PORTRAIT, SQUARE } from '@test/builders';

import { cropShare } from '@/lib/geometry';

import { windowFor } from './card';

const FILM_WINDOW = { width: 960, height: 640 };

test.each([PORTRAIT, LANDSCAPE, SQUARE, PANORAMA, { width: 500, height: 5000 }])(
  'a card crops %j by 20% at most',
  (size) => {
    expect(cropShare(size, windowFor(size, FILM_WINDOW))).toBeLessThanOrEqual(0.2);
  },
);

test('a window that crops little keeps its designed size', () => {
  expect(windowFor(LANDSCAPE, FILM_WINDOW)).toEqual(FILM_WINDOW);
});
