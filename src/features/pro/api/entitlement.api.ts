import { attempt } from 'es-toolkit';

import { inTime } from '@/lib/async';
import { SECOND } from '@/lib/time';
import type { Uses } from '@/services/services';

import { newEntitlement, type Entitlement } from '../engine/entitlement';

export const ENTITLEMENT_KEY = 'entitlement';
const STORAGE_PATIENCE = 5 * SECOND;

/** Starts the trial when nothing is stored. Throws when the secure store can't be read. */
export async function loadEntitlement({
  secureStorage,
  clock,
}: Uses<'secureStorage' | 'clock'>): Promise<Entitlement> {
  const json = await inTime(secureStorage.read(ENTITLEMENT_KEY), STORAGE_PATIENCE);
  if (json === null) return newEntitlement(clock.now());
  // A damaged record is no first launch either, but a purchase must be able to replace it.
  const [, stored] = attempt(() => JSON.parse(json) as Partial<Entitlement>);
  return { ...newEntitlement(0), ...stored };
}

export function saveEntitlement(
  { secureStorage }: Uses<'secureStorage'>,
  entitlement: Entitlement,
): Promise<void> {
  return inTime(
    secureStorage.write(ENTITLEMENT_KEY, JSON.stringify(entitlement)),
    STORAGE_PATIENCE,
  );
}
