import sql, { raw, type Sql } from 'sql-template-tag';

import type { Reader } from '@/db/query';
import { readAlbums } from '@/features/photos/api/albums.api';
import { readYears } from '@/features/photos/api/photos.api';
import { SUITS, visibleOn } from '@/features/photos/api/visibility.sql';
import type { PhotoFilter } from '@/lib/photoFilter';
import type { Hemisphere } from '@/lib/seasons';

import type { PlaceCount } from '../engine/places';
import { buildVocabulary, type Vocabulary } from '../engine/vocabulary';

const COVER_ID = sql`(SELECT assetId FROM PhotoIndex WHERE id = coverRow) AS coverId`;

interface Shelf {
  count: number;
  coverId: string | null;
}

export interface Shelves {
  places: PlaceCount[];
  years: (Shelf & { year: number })[];
  favorites: Shelf | null;
}

export async function readVocabulary(reader: Reader, hemisphere: Hemisphere): Promise<Vocabulary> {
  return buildVocabulary(
    {
      places: await reader.all(sql`SELECT id, city, country FROM Place`),
      albums: await readAlbums(reader),
      years: await readYears(reader, SUITS.search),
    },
    hemisphere,
  );
}

/** What Search offers before any typing. */
export async function readShelves(reader: Reader): Promise<Shelves> {
  const places = await reader.all<PlaceCount>(sql`
    SELECT Place.*, count, ${COVER_ID} FROM (
      SELECT placeId, sum(count) AS count, min(coverRow) AS coverRow
      FROM (${countedBy('cellId', { kinds: ['located'] })}) JOIN ReverseGeoCache cell ON cell.id = cellId
      GROUP BY placeId)
    JOIN Place ON Place.id = placeId`);
  const years = await reader.all<Shelf & { year: number }>(sql`
    SELECT year, count, ${COVER_ID} FROM (
      SELECT year, sum(count) AS count, min(coverRow) AS coverRow
      FROM (${countedBy('month, year')}) WHERE year IS NOT NULL GROUP BY year)
    ORDER BY year DESC`);
  const [favorites = null] = await reader.all<Shelf>(sql`
    SELECT count, ${COVER_ID} FROM (${countedBy('isFavorite', { kinds: ['favorite'] })})`);
  return { places, years, favorites };
}

/** Search finds hidden photos, but a cover is shown unasked and so keeps to Home's rule. */
function countedBy(columns: string, filter: PhotoFilter = {}): Sql {
  return sql`
    SELECT ${raw(columns)}, count(*) AS count, min(p.id) FILTER (WHERE ${SUITS.home}) AS coverRow
    FROM PhotoIndex p WHERE ${visibleOn('search', filter)} GROUP BY ${raw(columns)}`;
}
