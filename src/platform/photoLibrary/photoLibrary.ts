import { addListener, Asset, presentPermissionsPicker } from 'expo-media-library';
import { getAssetsAsync } from 'expo-media-library/legacy';

import type { Coordinates } from '@/lib/geo';
import { createSignal } from '@/lib/signal';
import { type Fingerprint, hasAccess, type PhotoLibrary } from '@/services/photoLibrary';

import { getAccess, requestAccess } from './access';
import { listAlbumAssetIds } from './albums';
import { createAssetLister } from './assetPages';
import type { SystemLibrary } from './systemLibrary';

export function createPhotoLibrary(system: SystemLibrary): PhotoLibrary {
  const selectionChange = createSignal();

  return {
    getAccess,
    requestAccess,

    async manageSelection() {
      await presentPermissionsPicker(['photo']);
      // Android sends no change event for a new selection. iOS does, once the user has picked.
      selectionChange.emit();
    },

    subscribe(onChange) {
      const subscription = addListener(() => onChange());
      const unsubscribe = selectionChange.subscribe(onChange);
      return () => {
        subscription.remove();
        unsubscribe();
      };
    },

    // A Query can't count.
    countAssets: async () => (await getAssetsAsync({ mediaType: 'photo', first: 1 })).totalCount,
    listAssets: createAssetLister(system.findScreenshots),
    listAlbums: system.listAlbums,
    listAlbumAssetIds,
    canReadLocations: system.canReadLocations,
    getLocation,

    async getFingerprint(assetId) {
      try {
        return (await system.isInTrash(assetId)) ? null : await readFingerprint(assetId);
      } catch (error) {
        if (await meansNoSuchPhoto(error)) return null;
        throw error;
      }
    },

    // Ids are ph:// and content:// URIs.
    uriOf: (assetId) => assetId,

    async moveToTrash(assetIds) {
      return assetIds.length === 0 ? 'confirmed' : system.moveToTrash(assetIds);
    },

    async saveImage(fileUri) {
      if (!(await system.requestSaveAccess())) return { status: 'denied' };
      const saved = await Asset.create(fileUri);
      return { status: 'saved', assetId: saved.id };
    },
  };
}

async function getLocation(assetId: string): Promise<Coordinates | null> {
  const location = await new Asset(assetId).getLocation();
  return location ? { lat: location.latitude, lon: location.longitude } : null;
}

/** Not `getInfo`, which on iOS downloads the original from iCloud. */
async function readFingerprint(assetId: string): Promise<Fingerprint> {
  // A new Asset each time: on iOS one remembers its photo even after that is deleted.
  const asset = new Asset(assetId);
  // First, since on Android it alone tells a missing photo from a missing value.
  const shape = await asset.getShape();
  const [filename, creationTime] = await Promise.all([
    asset.getFilename(),
    asset.getCreationTime(),
  ]);
  return { filename, creationTime, width: shape?.width ?? 0, height: shape?.height ?? 0 };
}

/** Without access the library finds no photo at all, which says nothing about this one. */
async function meansNoSuchPhoto(error: unknown): Promise<boolean> {
  const isNotFound =
    error instanceof Error && 'code' in error && error.code === 'ERR_ASSET_NOT_FOUND';
  return isNotFound && hasAccess(await getAccess());
}
