import { compact, maxBy, pull, range, sortBy } from 'es-toolkit';

import { isLoved, type DatedPhoto, type Photo } from '@/features/photos/engine/photo';
import { daysBetween, monthOf, yearOf } from '@/lib/days';

import { isInSeason, type Occasion } from './occasion';

const POINTS = {
  unseen: 4,
  inSeason: 2,
  /** Reached in full at two years old. */
  longPast: 2.5,
  favorite: 1.5,
  kept: 0.75,
  secondhand: -5,
  tiny: -5,
  luck: 1,
  /** For each photo already picked from the same day, month or year. */
  sameDay: -2.5,
  sameMonth: -0.3,
  sameYear: -0.2,
};
const LONG_PAST_DAYS = 730;
const TINY_LONG_SIDE = 800;

/** What speaks for or against a photo on any day. */
export function merit(photo: Photo): number {
  const longSide = Math.max(photo.width, photo.height);
  return (
    (isLoved(photo) ? POINTS.favorite : 0) +
    (photo.isKept ? POINTS.kept : 0) +
    (photo.isSecondhand ? POINTS.secondhand : 0) +
    (longSide > 0 && longSide < TINY_LONG_SIDE ? POINTS.tiny : 0)
  );
}

/** The best `size` of the candidates, spread over days and years, in time order. */
export function pickPhotos(
  candidates: DatedPhoto[],
  size: number,
  occasion: Occasion,
): DatedPhoto[] {
  const waiting = candidates.map((photo) => ({ photo, points: pointsToday(photo, occasion) }));
  const picked: DatedPhoto[] = [];

  while (picked.length < size) {
    const best = maxBy(waiting, (entry) => entry.points);
    if (!best) break;
    picked.push(best.photo);
    for (const entry of pull(waiting, [best])) {
      if (entry.photo.day === best.photo.day) entry.points += POINTS.sameDay;
      if (entry.photo.day.startsWith(best.photo.day.slice(0, 7))) entry.points += POINTS.sameMonth;
      if (yearOf(entry.photo.day) === yearOf(best.photo.day)) entry.points += POINTS.sameYear;
    }
  }
  return sortBy(picked, ['day', 'createdAt']);
}

/** Cuts the photos into equal parts and takes the best of each, so a few tell the whole. */
export function bestOfEachPart(photos: DatedPhoto[], parts: number): DatedPhoto[] {
  const startOf = (part: number): number => Math.floor((part * photos.length) / parts);
  return compact(
    range(parts).map((part) => maxBy(photos.slice(startOf(part), startOf(part + 1)), merit)),
  );
}

function pointsToday(photo: DatedPhoto, occasion: Occasion): number {
  const age = Math.min(1, daysBetween(photo.day, occasion.today) / LONG_PAST_DAYS);
  return (
    merit(photo) +
    (photo.surfacedOn ? 0 : POINTS.unseen) +
    (isInSeason(monthOf(photo.day), occasion) ? POINTS.inSeason : 0) +
    age * POINTS.longPast +
    occasion.random() * POINTS.luck
  );
}
