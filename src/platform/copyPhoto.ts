import { Mutex } from 'async-mutex';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { inTime } from '@/lib/async';
import type { Size } from '@/lib/geometry';
import { MINUTE } from '@/lib/time';

const QUALITY = 0.9;

/** A stalled iCloud download never fails by itself, and would hold up every later copy. */
const TIME_LIMIT = MINUTE;

/** A decoded 48-megapixel photo takes about 190 MB. */
const decoding = new Mutex();

export function copyPhoto(assetId: string, longSide: number): Promise<string> {
  const copy = Platform.OS === 'android' ? decodeSmallAndEncode : encode;
  return decoding.runExclusive(() => inTime(copy(assetId, longSide), TIME_LIMIT));
}

/** The manipulator decodes at full size. Only on Android can expo-image shrink while it reads. */
async function decodeSmallAndEncode(uri: string, longSide: number): Promise<string> {
  const image = await Image.loadAsync(uri, { maxWidth: longSide, maxHeight: longSide });
  try {
    // The manipulator refuses a loaded animation, but reads its first frame from the URI.
    return await encode(image.isAnimated ? uri : image, longSide);
  } finally {
    image.release();
  }
}

async function encode(source: string | ImageRef, longSide: number): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  try {
    const { width, height } = await measure(context);
    if (Math.max(width, height) > longSide) {
      context.resize(width >= height ? { width: longSide } : { height: longSide });
    }
    return await save(context);
  } finally {
    context.release();
  }
}

async function measure(context: ImageManipulatorContext): Promise<Size> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

async function save(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  try {
    const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
    return file.uri;
  } finally {
    image.release();
  }
}
