import sql, { empty } from 'sql-template-tag';

import type { Reader } from '@/db/query';
import type { PhotoFilter } from '@/lib/photoFilter';

import { NEWEST_FIRST, OLDEST_FIRST, readPhotos } from './photos.api';
import { visibleOn, type Surface } from './visibility.sql';
import type { Photo } from '../engine/photo';

export const PAGE_SIZE = 120;

/** What a grid shows: years from the newest back, or days from the oldest on. */
export interface Listing {
  surface: Surface;
  filter: PhotoFilter;
  groupBy: 'year' | 'day';
}

/** Photo counts by `groupKeyOf`. */
export type GroupCounts = Record<string, number>;

/** "2019" or "2019-01-05". Undated photos have ''. */
export function groupKeyOf(photo: Photo, groupBy: Listing['groupBy']): string {
  return (groupBy === 'year' ? photo.day?.slice(0, 4) : photo.day) ?? '';
}

export async function countGroups(reader: Reader, listing: Listing): Promise<GroupCounts> {
  const photos = sql`PhotoIndex p WHERE ${visibleOn(listing.surface, listing.filter)}`;
  // Counting months first follows the order of their index, and spares a sort of every photo.
  const byYear = sql`
    SELECT coalesce(year, '') AS key, sum(count) AS count
    FROM (SELECT year, count(*) AS count FROM ${photos} GROUP BY month, year) GROUP BY year`;
  const byDay = sql`SELECT day AS key, count(*) AS count FROM ${photos} GROUP BY day`;

  const rows = await reader.all<{ key: string; count: number }>(
    listing.groupBy === 'year' ? byYear : byDay,
  );
  return Object.fromEntries(rows.map(({ key, count }) => [key, count]));
}

/** A page starts after the last photo of the one before, so a deep page costs what the first does. */
export function readPage(reader: Reader, listing: Listing, after: Photo | null): Promise<Photo[]> {
  const isNewestFirst = listing.groupBy === 'year';
  const isFurtherOn = after
    ? sql`AND (p.day, p.createdAt, p.id) ${isNewestFirst ? sql`<` : sql`>`}
        (${after.day ?? ''}, ${after.createdAt}, ${after.id})`
    : empty;
  return readPhotos(reader, {
    where: sql`${visibleOn(listing.surface, listing.filter)} ${isFurtherOn}`,
    orderBy: isNewestFirst ? NEWEST_FIRST : OLDEST_FIRST,
    limit: PAGE_SIZE,
  });
}
