import { inTime } from '@/lib/async';
import type { PhotoLibrary } from '@/services/photoLibrary';

/** Only under full access does a photo or an album that can't be found no longer exist. */
export async function hasFullAccess(library: PhotoLibrary): Promise<boolean> {
  return (await inTime(library.getAccess())).level === 'full';
}
