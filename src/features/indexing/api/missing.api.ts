import { inTime } from '@/lib/async';
import type { Uses } from '@/services/services';

import { hasFullAccess } from './access.api';
import { removeRows } from './photoRows.api';

/**
 * For a photo that failed to draw. Being in the cloud or outside a limited selection looks the
 * same, so it leaves the index only on the library's word, under full access.
 */
export async function forgetIfDeleted(
  { db, library }: Uses<'db' | 'library'>,
  assetId: string,
): Promise<boolean> {
  if (await inTime(library.getFingerprint(assetId))) return false;
  if (!(await hasFullAccess(library))) return false;
  await db.write((tx) => removeRows(tx, [assetId]));
  return true;
}
