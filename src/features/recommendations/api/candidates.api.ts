import sql, { raw, type Sql } from 'sql-template-tag';

import type { Reader } from '@/db/query';
import { randomOrder, readPhotos } from '@/features/photos/api/photos.api';
import { visibleOn, visibleOnHome } from '@/features/photos/api/visibility.sql';
import { isDated, type DatedPhoto } from '@/features/photos/engine/photo';
import { addDays, monthOf, yearOf, type Day } from '@/lib/days';
import type { PhotoFilter } from '@/lib/photoFilter';
import type { Random } from '@/lib/random';
import { TROPIC_LATITUDE } from '@/lib/seasons';

import type { Tally } from '../engine/census';

const MOMENT_REST_DAYS = 14;
const TITLE_REST_DAYS = 30;

interface Search {
  filter?: PhotoFilter;
  where?: Sql;
  orderBy?: Sql;
  limit?: number;
}

/** The best shot of each moment that may appear on Home. */
export async function readBestShots(
  reader: Reader,
  today: Day,
  { filter, where = raw('TRUE'), ...cut }: Search,
): Promise<DatedPhoto[]> {
  const photos = await readPhotos(reader, {
    where: sql`p.isBestShot AND ${visibleOnHome(today, filter)} AND ${where}`,
    ...cut,
  });
  return photos.filter(isDated);
}

/** The 14-day rule. */
export function isFreshOn(today: Day): Sql {
  return sql`coalesce(p.surfacedOn, '') < ${addDays(today, -MOMENT_REST_DAYS)}`;
}

/** The other dates whose titles are resting today. Later ones exist after a clock was set back. */
export function isWithinTitleRest(today: Day): Sql {
  return sql`date != ${today}
    AND date BETWEEN ${addDays(today, -TITLE_REST_DAYS)} AND ${addDays(today, TITLE_REST_DAYS)}`;
}

export function unseenFirst(random: Random): Sql {
  return sql`p.surfacedOn IS NOT NULL, ${randomOrder(random)}`;
}

/** The whole library in a few hundred rows, read from one index. */
export function readCensus(reader: Reader, today: Day): Promise<Tally[]> {
  return reader.all(sql`
    SELECT year, month, placeId, nullif(city, '') AS city, nullif(country, '') AS country, lat,
      sum(moments) AS moments, sum(fresh) AS fresh, sum(unseen) AS unseen
    FROM (
      SELECT month, year, cellId, count(*) AS moments, sum(${isFreshOn(today)}) AS fresh,
        sum(p.surfacedOn IS NULL) AS unseen
      FROM PhotoIndex p WHERE p.isBestShot AND ${visibleOn('home')}
      GROUP BY month, year, cellId
    )
    LEFT JOIN ReverseGeoCache cell ON cell.id = cellId
    LEFT JOIN Place ON Place.id = placeId
    WHERE (year, month) <= (${yearOf(today)}, ${monthOf(today)})
    GROUP BY year, month, placeId, lat > ${TROPIC_LATITUDE}, lat < ${-TROPIC_LATITUDE}`);
}
