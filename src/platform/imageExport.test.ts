import { afterEach, expect, jest, test } from '@jest/globals';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { imageExport } from './imageExport';

const CARD = {} as View;

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('./copyPhoto', () => ({}));

/** Each capture is named after the pixels that it would hold. */
function phoneWith(system: 'ios' | 'android', pixelRatio: number) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  jest
    .mocked(captureRef)
    .mockImplementation(async (_, { width = 0, height = 0, format } = {}) =>
      system === 'ios'
        ? `/tmp/${Math.ceil(width * pixelRatio)}x${Math.ceil(height * pixelRatio)}.${format}`
        : `file:///tmp/${width}x${height}.${format}`,
    );
}

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  { system: 'ios', pixelRatio: 2 },
  { system: 'ios', pixelRatio: 3 },
  { system: 'android', pixelRatio: 2.625 },
] as const)(
  'a capture on $system at $pixelRatio× is a JPEG file of exactly the asked pixels',
  async ({ system, pixelRatio }) => {
    phoneWith(system, pixelRatio);
    const file = await imageExport.captureView(CARD, { width: 1080, height: 1313 });
    expect(file).toBe('file:///tmp/1080x1313.jpg');
  },
);

test('a file is shared as a JPEG, so that photo apps are offered', async () => {
  await imageExport.share('file:///card.jpg');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///card.jpg',
    expect.objectContaining({ mimeType: 'image/jpeg' }),
  );
});
