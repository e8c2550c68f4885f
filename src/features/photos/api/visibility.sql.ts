import sql, { raw, type Sql } from 'sql-template-tag';

import type { Day } from '@/lib/days';
import type { PhotoFilter } from '@/lib/photoFilter';

import { matches } from './filter.sql';

// Each level may appear wherever the levels below it may. The numbers are stored.
const NOWHERE = raw('0');
const HIDDEN = raw('1');
const SAVED_CARD = raw('2');
const SCREENSHOT = raw('3');
const UNDATED = raw('4');
const ANYWHERE = raw('5');

/** About 15 km. */
const HIDDEN_PLACE_DEGREES = 15 / 111;

const IS_IN_EXCLUDED_ALBUM = sql`EXISTS (
  SELECT 1 FROM AlbumPhoto
  WHERE photoId = p.id AND albumId IN (
    SELECT album.value FROM Settings, json_each(Settings.value) album
    WHERE Settings.key = 'excludedAlbumIds'))`;

const DEGREES_NORTH = sql`(p.lat - Hidden.lat)`;
const DEGREES_EAST = sql`(180 - abs(180 - abs(p.lon - Hidden.lon))) * Hidden.lonScale`;

/** Until its location is read, a photo may be from any place. */
export const MAY_BE_AT_HIDDEN_PLACE = sql`EXISTS (
  SELECT 1 FROM Hidden
  WHERE kind = 'place' AND coalesce(
    ${DEGREES_NORTH} * ${DEGREES_NORTH} + ${DEGREES_EAST} * ${DEGREES_EAST}
      <= ${HIDDEN_PLACE_DEGREES ** 2},
    NOT p.isLocationRead))`;

export const SHOT_KEY = sql`p.filename || ' ' || nullif(p.createdAt, 0)`;

const IS_HIDDEN = sql`
  p.assetId IN (SELECT value FROM Hidden, json_each(assetIds))
  OR ${SHOT_KEY} IN (SELECT value FROM Hidden, json_each(shots))
  OR EXISTS (SELECT 1 FROM Hidden WHERE kind = 'days' AND p.day BETWEEN firstDay AND lastDay)
  OR ${MAY_BE_AT_HIDDEN_PLACE}`;

/** The one rule for where `PhotoIndex p` may appear. Its result is kept in `p.visibility`. */
export const VISIBILITY_RULE = sql`CASE
  WHEN p.isOutOfReach OR p.awaits IS NOT NULL OR ${IS_IN_EXCLUDED_ALBUM} THEN ${NOWHERE}
  WHEN ${IS_HIDDEN} THEN ${HIDDEN}
  WHEN p.assetId IN (SELECT exportedAssetId FROM MemoryCard) THEN ${SAVED_CARD}
  WHEN p.isScreenshot THEN ${SCREENSHOT}
  WHEN p.day = '' THEN ${UNDATED}
  ELSE ${ANYWHERE}
END`;

/** What each surface takes, before marks for deletion are left out. */
export const SUITS = {
  home: sql`p.visibility = ${ANYWHERE}`,
  drift: sql`p.visibility >= ${UNDATED}`,
  screenshotDeck: sql`p.visibility = ${SCREENSHOT}`,
  widget: sql`p.visibility >= ${SAVED_CARD}`,
  search: sql`p.visibility >= ${HIDDEN}`,
};

export type Surface = keyof typeof SUITS;

/** A condition on `PhotoIndex p`: the photos of a filter that may appear on a surface. */
export function visibleOn(surface: Surface, filter: PhotoFilter = {}): Sql {
  return sql`${SUITS[surface]} AND NOT p.isMarked AND ${matches(filter)}`;
}

/** A photo dated in the future stays off Home until its day has come. */
export function visibleOnHome(today: Day, filter: PhotoFilter = {}): Sql {
  // The plus keeps SQLite from taking this wide range for a reason to use the index by day.
  return sql`${visibleOn('home', filter)} AND +p.day <= ${today}`;
}

export const IN_REACH = sql`NOT p.isOutOfReach`;

/** The photos that wait in Review, which is the only place where a marked photo appears. */
export const IN_REVIEW = sql`p.isMarked AND ${IN_REACH}`;

export const HIDDEN_NOW = sql`p.visibility = ${HIDDEN}`;
