import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageExport } from '@/services/imageExport';

import { copyPhoto } from './copyPhoto';

/** High, because JPEG blurs the edges of text first. */
const CAPTURE_QUALITY = 0.95;

export const imageExport: ImageExport = {
  copyPhoto,

  async captureView(view, pixels) {
    // view-shot takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const file = await captureRef(view, {
      format: 'jpg',
      quality: CAPTURE_QUALITY,
      width: pixels.width / pixelsPerUnit,
      height: pixels.height / pixelsPerUnit,
    });
    // iOS answers with a bare path.
    return file.startsWith('file://') ? file : `file://${file}`;
  },

  share: (fileUri) => shareAsync(fileUri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
};
