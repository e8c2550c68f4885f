import type { View } from 'react-native';

import type { Size } from '@/lib/geometry';
import type { ImageExport } from '@/services/imageExport';

/** Makes no pixels: each file's name tells what it would hold. */
export class FakeImageExport implements ImageExport {
  unreadableIds = new Set<string>();
  shared: string[] = [];

  async copyPhoto(assetId: string, longSide: number): Promise<string> {
    if (this.unreadableIds.has(assetId)) throw new Error(`Cannot read ${assetId}`);
    return `file:///copy-of-${assetId}-${longSide}.jpg`;
  }

  async captureView(_view: View, { width, height }: Size): Promise<string> {
    return `file:///capture-${width}x${height}.jpg`;
  }

  async share(fileUri: string): Promise<void> {
    this.shared.push(fileUri);
  }
}
