import { compact, countBy, maxBy, range, uniq } from 'es-toolkit';

import type { DatedPhoto } from '@/features/photos/engine/photo';
import { shortPlace } from '@/features/photos/engine/photoLabels';
import { yearOf, type Day } from '@/lib/days';
import { splitWhere } from '@/lib/runs';

import { merit } from './picking';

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
      photos: acrossTheDay(items),
      hasMore: items.length > MOST_A_YEAR,
    }))
    .reverse();
}

/** The best of each tenth of the day, so that a long day is told from morning to night. */
function acrossTheDay(photos: DatedPhoto[]): DatedPhoto[] {
  const startOf = (part: number): number => Math.floor((part * photos.length) / MOST_A_YEAR);
  return compact(
    range(MOST_A_YEAR).map((part) => maxBy(photos.slice(startOf(part), startOf(part + 1)), merit)),
  );
}

function commonestPlace(photos: DatedPhoto[]): string | null {
  const counts = countBy(compact(photos.map(shortPlace)), (place) => place);
  return maxBy(Object.entries(counts), ([, count]) => count)?.[0] ?? null;
}
