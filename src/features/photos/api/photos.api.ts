import { intersection } from 'es-toolkit';
import sql, { empty, raw, type Sql } from 'sql-template-tag';

import { readColumn, readNumber, type Reader } from '@/db/query';
import type { Random } from '@/lib/random';

import { matches } from './filter.sql';
import { HIDDEN_NOW, IN_REVIEW, SUITS, visibleOn, type Surface } from './visibility.sql';
import { inOrderOf, type Photo } from '../engine/photo';

const FLAGS = [
  'isFavorite',
  'isSystemFavorite',
  'isKept',
  'isMarked',
  'isHidden',
  'isBestShot',
  'isSecondhand',
] as const;

const LARGE_PRIME = 2_147_483_647;

export const MOMENT_ID = raw('coalesce(p.burstId, p.id)');
export const OLDEST_FIRST = raw('p.day, p.createdAt, p.id');
export const NEWEST_FIRST = raw('p.day DESC, p.createdAt DESC, p.id DESC');

/** Its parts speak of `PhotoIndex p`. */
interface PhotoQuery {
  where: Sql;
  orderBy?: Sql;
  limit?: number;
}

export async function readPhotos(reader: Reader, query: PhotoQuery): Promise<Photo[]> {
  const { where, orderBy = OLDEST_FIRST, limit } = query;
  const cut = limit === undefined ? empty : sql`ORDER BY ${orderBy} LIMIT ${limit}`;
  // Choosing the ids first keeps the joins away from the rows that the limit drops.
  const photos = await reader.all<Photo>(sql`
    SELECT p.id, p.assetId, ${MOMENT_ID} AS momentId, p.createdAt, nullif(p.day, '') AS day,
      p.minuteOfDay, p.width, p.height, p.orientation, p.lat, p.lon, cell.placeId,
      nullif(Place.city, '') AS city, nullif(Place.country, '') AS country,
      p.shownCount, p.surfacedOn, p.isFavorite, p.isSystemFavorite, p.isKept, p.isMarked,
      p.isBestShot, ${HIDDEN_NOW} AS isHidden,
      EXISTS (
        SELECT 1 FROM AlbumPhoto JOIN Album USING (albumId) WHERE photoId = p.id AND isSecondhand
      ) AS isSecondhand
    FROM PhotoIndex p NOT INDEXED
    LEFT JOIN ReverseGeoCache cell ON cell.id = p.cellId
    LEFT JOIN Place ON Place.id = cell.placeId
    WHERE p.id IN (SELECT p.id FROM PhotoIndex p WHERE ${where} ${cut})
    ORDER BY ${orderBy}`);

  // SQLite gives 0 and 1.
  for (const photo of photos) for (const flag of FLAGS) photo[flag] = Boolean(photo[flag]);
  return photos;
}

/** The listed photos that exist and meet the condition, in the order of the list. */
export async function readListedPhotos(
  reader: Reader,
  assetIds: string[],
  condition: Sql = raw('TRUE'),
): Promise<Photo[]> {
  const photos = await readPhotos(reader, {
    where: sql`${matches({ assetIds })} AND ${condition}`,
  });
  return inOrderOf(assetIds, photos);
}

/** Null for a photo that is deleted, out of reach or excluded. */
export async function readPhoto(reader: Reader, assetId: string): Promise<Photo | null> {
  const [photo] = await readListedPhotos(reader, [assetId], sql`(${SUITS.search} OR ${IN_REVIEW})`);
  return photo ?? null;
}

/** Like `readListedPhotos`, for a list so long that only the ids are worth reading. */
export async function keepListedIds(
  reader: Reader,
  assetIds: string[],
  condition: Sql,
): Promise<string[]> {
  const query = sql`SELECT assetId FROM PhotoIndex p WHERE ${matches({ assetIds })} AND ${condition}`;
  return intersection(assetIds, await readColumn<string>(reader, query));
}

/** The shots of a photo's moment that may appear on a surface. Empty when it stands alone. */
export function readBurst(reader: Reader, photo: Photo, surface: Surface): Promise<Photo[]> {
  return readPhotos(reader, {
    where: sql`p.burstId = ${photo.momentId} AND ${visibleOn(surface)}`,
  });
}

export function readRowIds(reader: Reader, where: Sql): Promise<number[]> {
  return readColumn(reader, sql`SELECT id FROM PhotoIndex p WHERE ${where}`);
}

export function countPhotos(reader: Reader, where: Sql): Promise<number> {
  return readNumber(reader, sql`SELECT count(*) FROM PhotoIndex p WHERE ${where}`);
}

/** A random order that, unlike SQLite's `random()`, follows the source that was handed in. */
export function randomOrder(random: Random): Sql {
  const draw = (): Sql => raw(String(1 + Math.floor(random() * (LARGE_PRIME - 1))));
  return sql`(p.id * ${draw()} + ${draw()}) % ${raw(String(LARGE_PRIME))}`;
}

/** Newest first. It hops from year to year in the index, where DISTINCT would read all of it. */
export function readYears(reader: Reader, where: Sql): Promise<number[]> {
  return readColumn(
    reader,
    sql`WITH RECURSIVE later (year) AS (
        VALUES (9999)
        UNION ALL
        SELECT (
          SELECT p.year FROM PhotoIndex p
          WHERE p.day < CAST(later.year AS TEXT) AND ${where} ORDER BY p.day DESC LIMIT 1)
        FROM later WHERE later.year IS NOT NULL)
      SELECT year FROM later WHERE year < 9999`,
  );
}
