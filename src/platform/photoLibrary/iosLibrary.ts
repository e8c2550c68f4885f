import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { getAssetsAsync } from 'expo-media-library/legacy';

import { hasAccess } from '@/services/photoLibrary';

import { getAccess } from './access';
import { listAlbums } from './albums';
import type { SystemLibrary } from './systemLibrary';

const SCREENSHOTS_PER_PAGE = 2000;

/** PHPhotosError.userCancelled. Expo passes it on only as part of the message. */
const USER_CANCELLED = /\b3072\b/;

export const iosLibrary: SystemLibrary = {
  async listAlbums() {
    const { level } = await getAccess();
    return level === 'full' ? listAlbums() : null;
  },

  async findScreenshots() {
    const ids = new Set(await listScreenshotIds());
    return ({ assetId }) => ids.has(assetId);
  },

  canReadLocations: async () => true,

  // To an app, a photo in Recently Deleted does not exist at all.
  isInTrash: async () => false,

  async moveToTrash(assetIds) {
    try {
      await Asset.delete(assetIds.map((assetId) => new Asset(assetId)));
      return 'confirmed';
    } catch (error) {
      if (USER_CANCELLED.test(String(error))) return 'cancelled';
      throw error;
    }
  },

  async requestSaveAccess() {
    if (hasAccess(await getAccess())) return true;
    const addOnly = await requestPermissionsAsync(true);
    return addOnly.granted;
  },
};

/** Only the legacy call can filter by subtype, and its ids lack the scheme. */
async function listScreenshotIds(after?: string): Promise<string[]> {
  const page = await getAssetsAsync({
    mediaSubtypes: ['screenshot'],
    first: SCREENSHOTS_PER_PAGE,
    after,
  });
  const ids = page.assets.map(({ id }) => `ph://${id}`);
  return page.hasNextPage ? ids.concat(await listScreenshotIds(page.endCursor)) : ids;
}
