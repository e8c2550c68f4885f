import { compact, countBy, maxBy, uniq } from 'es-toolkit';

import type { DatedPhoto } from '@/features/photos/engine/photo';
import { shortPlace } from '@/features/photos/engine/photoLabels';
import { yearOf, type Day } from '@/lib/days';
import { splitWhere } from '@/lib/runs';

import { bestOfEachPart } from './picking';

const MOST_A_YEAR = 10;

export interface YearGroup {
  year: number;
  /** Two where February 28 and 29 meet. */
  days: Day[];
  place: string | null;
  photos: DatedPhoto[];
  hasMore: boolean;
}

/** Takes best shots, oldest first. Gives the newest year first. */
export function groupByYear(photos: DatedPhoto[]): YearGroup[] {
  return splitWhere(photos, (photo, { first }) => yearOf(photo.day) !== yearOf(first.day))
    .map(({ items, first }) => ({
      year: yearOf(first.day),
      days: uniq(items.map((photo) => photo.day)),
      place: commonestPlace(items),
      photos: bestOfEachPart(items, MOST_A_YEAR),
      hasMore: items.length > MOST_A_YEAR,
    }))
    .reverse();
}

function commonestPlace(photos: DatedPhoto[]): string | null {
  const counts = countBy(compact(photos.map(shortPlace)), (place) => place);
  return maxBy(Object.entries(counts), ([, count]) => count)?.[0] ?? null;
}
