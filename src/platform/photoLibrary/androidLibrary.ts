import { PermissionsAndroid } from 'react-native';

import { listAlbumAssetIds, listAlbums } from './albums';
import type { SystemLibrary } from './systemLibrary';
import { systemTrash } from '../../../modules/system-trash';

/** Android has no flag for a screenshot, so the name of its file or folder has to tell. */
const SCREENSHOT_NAME = /screenshot/i;

export const androidLibrary: SystemLibrary = {
  listAlbums,

  async findScreenshots() {
    const folders = (await listAlbums()).filter(({ title }) => SCREENSHOT_NAME.test(title));
    const contents = await Promise.all(folders.map(({ albumId }) => listAlbumAssetIds(albumId)));
    const ids = new Set(contents.flat());
    return ({ assetId, filename }) => ids.has(assetId) || SCREENSHOT_NAME.test(filename);
  },

  canReadLocations: () => PermissionsAndroid.check('android.permission.ACCESS_MEDIA_LOCATION'),

  // A trashed photo leaves every list, but still answers to its id.
  isInTrash: (assetId) => systemTrash().isTrashed(assetId),

  // Never `Asset.delete`: on Android it deletes for good.
  async moveToTrash(assetIds) {
    return (await systemTrash().requestTrash(assetIds)) ? 'confirmed' : 'cancelled';
  },

  // From Android 11 an app may add its own pictures without asking.
  requestSaveAccess: async () => true,
};
