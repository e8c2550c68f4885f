import sql, { join, raw, type Sql } from 'sql-template-tag';

import { listOf } from '@/db/query';
import type { PhotoFilter, PhotoKind } from '@/lib/photoFilter';
import { TROPIC_LATITUDE } from '@/lib/seasons';

import { PANORAMA_ASPECT } from '../engine/photo';

const KINDS: Record<PhotoKind, Sql> = {
  portrait: sql`p.orientation = 'portrait'`,
  landscape: sql`p.orientation = 'landscape'`,
  square: sql`p.orientation = 'square'`,
  panorama: sql`p.height > 0 AND p.width >= p.height * ${PANORAMA_ASPECT}`,
  favorite: sql`p.id IN (SELECT id FROM Favorite CROSS JOIN PhotoIndex USING (assetId) WHERE isFavorite)`,
  screenshot: sql`p.isScreenshot`,
  located: sql`p.cellId IS NOT NULL`,
  unlocated: sql`p.cellId IS NULL`,
  burst: sql`p.burstId IS NOT NULL`,
  bestShot: sql`p.isBestShot`,
};

// Until its location is read, a photo could be from anywhere.
const HAS_NO_LOCATION = sql`(p.isLocationRead AND p.lat IS NULL)`;
const SEASON_ZONES = {
  north: sql`${HAS_NO_LOCATION} OR p.lat > ${TROPIC_LATITUDE}`,
  south: sql`${HAS_NO_LOCATION} OR p.lat < ${-TROPIC_LATITUDE}`,
};

/** The filter as a condition on `PhotoIndex p`. */
export function matches(filter: PhotoFilter): Sql {
  const { assetIds, days, spans, years, months, hours, placeIds, cellIds, albumIds, kinds } =
    filter;
  const conditions = [
    assetIds && sql`p.assetId IN ${listOf(assetIds)}`,
    days && sql`p.day IN ${listOf(days)}`,
    spans && anyOf(spans.map((span) => sql`p.day BETWEEN ${span.firstDay} AND ${span.lastDay}`)),
    kinds && anyOf(kinds.map((kind) => KINDS[kind])),
    months && sql`p.month IN ${listOf(months)}`,
    years && sql`p.year IN ${listOf(years)}`,
    hours && sql`p.minuteOfDay / 60 IN ${listOf(hours)} AND NOT p.standsAlone`,
    cellIds && sql`p.cellId IN ${listOf(cellIds)}`,
    placeIds &&
      sql`p.cellId IN (SELECT id FROM ReverseGeoCache WHERE placeId IN ${listOf(placeIds)})`,
    albumIds && sql`p.id IN (SELECT photoId FROM AlbumPhoto WHERE albumId IN ${listOf(albumIds)})`,
    filter.seasonsOf && SEASON_ZONES[filter.seasonsOf],
    filter.anyOf && anyOf(filter.anyOf.map(matches)),
    ...(filter.allOf ?? []).map(matches),
  ];
  return allOf(conditions.filter((condition) => condition !== undefined));
}

export function withIds(rowIds: number[]): Sql {
  return sql`p.id IN ${listOf(rowIds)}`;
}

function allOf(conditions: Sql[]): Sql {
  return conditions.length === 0 ? raw('TRUE') : join(conditions, ') AND (', '((', '))');
}

function anyOf(conditions: Sql[]): Sql {
  return conditions.length === 0 ? raw('FALSE') : join(conditions, ') OR (', '((', '))');
}
