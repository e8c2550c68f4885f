import type { View } from 'react-native';

import type { Size } from '@/lib/geometry';

/** Every file is a temporary JPEG encoded from pixels, so it carries no GPS or other metadata. */
export interface ImageExport {
  /** Shrinks the photo to at most `longSide` pixels, and never enlarges it. */
  copyPhoto(assetId: string, longSide: number): Promise<string>;
  captureView(view: View, pixels: Size): Promise<string>;
  /** Resolves when the share sheet closes, whether or not anything was sent. */
  share(fileUri: string): Promise<void>;
}
