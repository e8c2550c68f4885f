import { Asset, AssetField, type AssetMetadata, MediaType, Query } from 'expo-media-library';

import type { Size } from '@/lib/geometry';
import type { LibraryAsset, PhotoLibrary } from '@/services/photoLibrary';

import type { ScreenshotTest } from './systemLibrary';

/** Screenshots are looked for once a scan, at its first page, since that reads the whole library. */
export function createAssetLister(
  findScreenshots: () => Promise<ScreenshotTest>,
): PhotoLibrary['listAssets'] {
  let screenshotTest: ScreenshotTest | undefined;

  return async ({ offset, limit }) => {
    const page = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
      // Ids can't be sorted on. This keeps undated photos from trading places between pages.
      .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: false })
      .offset(offset)
      .limit(limit)
      .exeForMetadata();
    if (offset === 0 || !screenshotTest) screenshotTest = await findScreenshots();
    return assetsOf(page, screenshotTest);
  };
}

async function assetsOf(page: AssetMetadata[], isScreenshot: ScreenshotTest) {
  const assets: LibraryAsset[] = [];
  for (const { id: assetId, width, height, ...metadata } of page) {
    const filename = metadata.filename ?? '';
    const size = width && height ? { width, height } : await measure(assetId);
    assets.push({
      assetId,
      filename,
      ...size,
      creationTime: metadata.creationTime,
      modificationTime: metadata.modificationTime,
      isSystemFavorite: metadata.isFavorite,
      isScreenshot: isScreenshot({ assetId, filename }),
    });
  }
  return assets;
}

/** Opens the file, for the few photos listed without a size. A damaged one must not end a scan. */
async function measure(assetId: string): Promise<Size> {
  const shape = await new Asset(assetId).getShape().catch(() => null);
  return shape ?? { width: 0, height: 0 };
}
