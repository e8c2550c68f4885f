import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';

import { fitWithin, type Size } from '@/lib/geometry';
import { MINUTE } from '@/lib/time';

import { copyPhoto } from './copyPhoto';

type Picture = Size & { isAnimated?: boolean };

const PHOTOS: Record<string, Picture> = {
  wide: { width: 4000, height: 3000 },
  tall: { width: 3000, height: 4000 },
  small: { width: 320, height: 240 },
  animation: { width: 1200, height: 1200, isAnimated: true },
};

const held = new Set<object>();
let manipulated: (string | Picture)[];

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(mockLoad) } }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn(mockManipulate) },
}));

function hold<Fields extends object>(fields: Fields) {
  held.add(fields);
  return { ...fields, release: () => held.delete(fields) };
}

function decode(source: string | Picture): Promise<Picture> {
  if (source === 'stalled') return new Promise(() => {});
  const picture = typeof source === 'string' ? PHOTOS[source] : !source.isAnimated && source;
  return picture ? Promise.resolve(picture) : Promise.reject(new Error('Could not load'));
}

function mockLoad(uri: string, { maxWidth, maxHeight }: { maxWidth: number; maxHeight: number }) {
  return decode(uri).then((photo) => {
    const frame = { width: Math.min(maxWidth, photo.width), height: maxHeight };
    return hold({ ...photo, ...fitWithin(photo, frame) });
  });
}

/** Each saved file is named after the pixels that it would hold. */
function mockManipulate(source: string | Picture) {
  manipulated.push(source);
  let frame: Size | undefined;
  return hold({
    resize: (side: Partial<Size>) => (frame = { width: Infinity, height: Infinity, ...side }),
    async renderAsync() {
      const original = await decode(source);
      const { width, height } = frame ? fitWithin(original, frame) : original;
      return hold({ width, height, saveAsync: async () => ({ uri: `${width}x${height}.jpg` }) });
    },
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  held.clear();
  manipulated = [];
});

afterEach(async () => {
  await jest.runAllTimersAsync();
  jest.restoreAllMocks();
});

test('a landscape photo is shrunk by its width', async () => {
  expect(await copyPhoto('wide', 600)).toBe('600x450.jpg');
});

test('a portrait photo is shrunk by its height', async () => {
  expect(await copyPhoto('tall', 600)).toBe('450x600.jpg');
});

test('a small photo is not enlarged', async () => {
  expect(await copyPhoto('small', 600)).toBe('320x240.jpg');
});

test('an animation is copied as a still', async () => {
  expect(await copyPhoto('animation', 600)).toBe('600x600.jpg');
});

test('Android shrinks a photo before the manipulator gets it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await copyPhoto('wide', 600);
  expect(manipulated).toMatchObject([{ width: 600, height: 450 }]);
});

test('a finished copy holds no memory', async () => {
  await copyPhoto('wide', 600);
  expect(held.size).toBe(0);
});

test('a failed copy holds no memory', async () => {
  await expect(copyPhoto('deleted', 600)).rejects.toThrow('Could not load');
  expect(held.size).toBe(0);
});

test('a copy waits for the one before it', async () => {
  const onCopied = jest.fn();
  void Promise.allSettled([copyPhoto('stalled', 600), copyPhoto('wide', 600).then(onCopied)]);
  await jest.advanceTimersByTimeAsync(MINUTE / 2);
  expect(onCopied).not.toHaveBeenCalled();
});

test('a stalled download gives way after a minute', async () => {
  const copies = Promise.allSettled([copyPhoto('stalled', 600), copyPhoto('wide', 600)]);
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(await copies).toMatchObject([{ status: 'rejected' }, { value: '600x450.jpg' }]);
});
