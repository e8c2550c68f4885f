import sql from 'sql-template-tag';

import { visibleOn } from '@/features/photos/api/visibility.sql';
import { spanOfYear, yearOf } from '@/lib/days';
import { shuffled } from '@/lib/random';

import { gather, isFree, type SuggestionKind } from './scout';

const TITLE = { lead: 'Then and', accent: 'now' };
const FEWEST_YEARS_APART = 3;
const SPOTS_TO_CHOOSE_FROM = 24;
const PHOTOS_A_SIDE = 4;

/** The same spot, to within a kilometer, years apart. */
export const suggestThenAndNow: SuggestionKind = async (scout) => {
  if (!isFree(scout, TITLE)) return null;
  const spots = await scout.reader.all<{ cellId: number; firstYear: number; lastYear: number }>(sql`
    SELECT cellId, min(year) AS firstYear, max(year) AS lastYear
    FROM (
      SELECT DISTINCT month, year, cellId FROM PhotoIndex p
      WHERE cellId IS NOT NULL AND year <= ${yearOf(scout.today)}
        AND p.isBestShot AND ${visibleOn('home')})
    GROUP BY cellId HAVING lastYear - firstYear >= ${FEWEST_YEARS_APART}
    ORDER BY lastYear - firstYear DESC LIMIT ${SPOTS_TO_CHOOSE_FROM}`);
  const [spot] = shuffled(spots, scout.random);
  if (!spot) return null;

  const cellIds = [spot.cellId];
  const earlier = await gather(
    scout,
    { cellIds, spans: [spanOfYear(spot.firstYear)] },
    PHOTOS_A_SIDE,
  );
  const later = await gather(scout, { cellIds, spans: [spanOfYear(spot.lastYear)] }, PHOTOS_A_SIDE);
  const then = earlier.at(0);
  const now = later.at(-1);
  if (!then || !now) return null;

  return {
    title: TITLE,
    reason: `${now.city ?? 'The same spot'}, ${spot.lastYear - spot.firstYear} years apart`,
    photos: [...earlier, ...later],
    covers: [then, now],
  };
};
