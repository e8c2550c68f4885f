import sql from 'sql-template-tag';

import { readColumn } from '@/db/query';
import { randomOrder } from '@/features/photos/api/photos.api';
import type { DatedPhoto, Photo } from '@/features/photos/engine/photo';
import { monthOf } from '@/lib/days';
import type { PhotoFilter } from '@/lib/photoFilter';
import { seededRandom } from '@/lib/random';
import { seasonMonths } from '@/lib/seasons';
import { todayOn } from '@/lib/time';
import type { Uses } from '@/services/services';

import { readBestShots } from './candidates.api';
import { mostAlike } from '../engine/likeness';

const CANDIDATES = 40;
/** About 10 km, so that a place needs no name. */
const NEARBY_DEGREES = 0.1;
/** Sharing an album as large as Android's Camera folder says nothing. */
const LARGEST_TELLING_ALBUM = 2000;

/** Photos from other days that share a photo's place, album, season or hour. */
export async function findMoreLikeThis(
  { db, clock }: Uses<'db' | 'clock'>,
  photo: Photo,
): Promise<DatedPhoto[]> {
  // Seeded by the photo, so that the strip stays put when it is read again.
  const random = seededRandom(photo.id);
  const sample = (filter: PhotoFilter): Promise<DatedPhoto[]> =>
    readBestShots(db, todayOn(clock), {
      filter,
      where: sql`p.day IS NOT ${photo.day}`,
      orderBy: randomOrder(random),
      limit: CANDIDATES,
    });

  const cellIds = await readColumn<number>(
    db,
    sql`SELECT id FROM ReverseGeoCache
      WHERE max(abs(lat - ${photo.lat}), abs(lon - ${photo.lon})) <= ${NEARBY_DEGREES}`,
  );
  const albumIds = await readColumn<string>(
    db,
    sql`SELECT albumId FROM AlbumPhoto own WHERE photoId = ${photo.id} AND NOT EXISTS (
      SELECT 1 FROM AlbumPhoto WHERE albumId = own.albumId LIMIT 1 OFFSET ${LARGEST_TELLING_ALBUM})`,
  );
  const hours = photo.minuteOfDay === null ? undefined : [Math.floor(photo.minuteOfDay / 60)];

  return mostAlike(photo, {
    samePlace: cellIds.length > 0 ? await sample({ cellIds }) : [],
    sameAlbum: albumIds.length > 0 ? await sample({ albumIds }) : [],
    sameTime: photo.day ? await sample({ months: seasonMonths(monthOf(photo.day)), hours }) : [],
  });
}
