import { PermissionStatus } from 'expo';
import {
  getPermissionsAsync,
  type PermissionResponse,
  requestPermissionsAsync,
} from 'expo-media-library';

import type { LibraryAccess } from '@/services/photoLibrary';

export async function getAccess(): Promise<LibraryAccess> {
  return accessOf(await getPermissionsAsync(false, ['photo']));
}

export async function requestAccess(): Promise<LibraryAccess> {
  return accessOf(await requestPermissionsAsync(false, ['photo']));
}

function accessOf(permission: PermissionResponse): LibraryAccess {
  const canAsk = permission.canAskAgain;
  if (permission.granted) {
    return { level: permission.accessPrivileges === 'limited' ? 'limited' : 'full', canAsk };
  }
  // Android also says "undetermined" when it has refused only some of the permissions asked for.
  return {
    level: permission.status === PermissionStatus.UNDETERMINED && canAsk ? 'unasked' : 'denied',
    canAsk,
  };
}
