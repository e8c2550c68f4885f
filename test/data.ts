import sql, { raw } from 'sql-template-tag';

import { addFavorite } from '@/features/photos/api/favorites.api';
import { markForDeletion } from '@/features/photos/api/marks.api';
import { readListedPhotos, readPhotos } from '@/features/photos/api/photos.api';
import { visibleOn, type Surface } from '@/features/photos/api/visibility.sql';
import { assetIdsOf } from '@/features/photos/engine/photo';
import { loadEdition, startVisit } from '@/features/recommendations/api/today.api';
import type { PhotoFilter } from '@/lib/photoFilter';
import { DAY } from '@/lib/time';

import type { Phone } from './phone';

/** Oldest first. */
export async function idsOn(phone: Phone, surface: Surface, filter?: PhotoFilter) {
  return assetIdsOf(await readPhotos(phone.db, { where: visibleOn(surface, filter) }));
}

export async function stored(phone: Phone, assetId: string) {
  const [photo] = await readListedPhotos(phone.db, [assetId]);
  return photo;
}

export function rowsOf(phone: Phone, table: string) {
  return phone.db.all<Record<string, unknown>>(sql`SELECT * FROM ${raw(table)} ORDER BY 1`);
}

export function favorite({ db, clock }: Phone, ...assetIds: string[]) {
  return db.write(async (tx) => {
    for (const assetId of assetIds)
      await addFavorite(tx, assetId, { at: clock.now(), mayJoinWidget: true });
  });
}

export function mark({ db, clock }: Phone, ...assetIds: string[]) {
  return db.write((tx) => markForDeletion(tx, assetIds, clock.now()));
}

export async function openHome(phone: Phone) {
  await startVisit(phone);
  return loadEdition(phone);
}

/** Home on each of the next days, starting today. */
export async function openHomeDaily(phone: Phone, days: number) {
  const editions = [];
  for (let day = 0; day < days; day += 1) {
    editions.push(await openHome(phone));
    phone.clock.advance(DAY);
  }
  return editions;
}
