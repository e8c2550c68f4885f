import sql from 'sql-template-tag';

import { randomOrder, readPhotos } from '@/features/photos/api/photos.api';
import { visibleOnHome } from '@/features/photos/api/visibility.sql';
import type { Photo } from '@/features/photos/engine/photo';
import { todayOn } from '@/lib/time';
import type { Uses } from '@/services/services';

/** The user's own photos for behind the Paywall: favorites, then ones that they have met here. */
export function readShowcase(
  { db, clock, random }: Uses<'db' | 'clock' | 'random'>,
  limit: number,
): Promise<Photo[]> {
  return readPhotos(db, {
    where: visibleOnHome(todayOn(clock), { kinds: ['bestShot'] }),
    orderBy: sql`p.isFavorite DESC, p.surfacedOn IS NULL, ${randomOrder(random)}`,
    limit,
  });
}
