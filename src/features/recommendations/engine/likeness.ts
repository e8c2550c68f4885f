import { orderBy, uniqBy } from 'es-toolkit';

import type { DatedPhoto, Photo } from '@/features/photos/engine/photo';
import { monthOf } from '@/lib/days';
import { seasonMonths } from '@/lib/seasons';

import { merit } from './picking';

const MOST_ALIKE = 12;
const POINTS = { place: 4, album: 3, season: 2, hour: 1 };
const SAME_HOUR_MINUTES = 60;

export interface Lookalikes {
  samePlace: DatedPhoto[];
  sameAlbum: DatedPhoto[];
  sameTime: DatedPhoto[];
}

/** The candidates that share the most with a photo, one from each day before a second from any. */
export function mostAlike(photo: Photo, candidates: Lookalikes): DatedPhoto[] {
  const { samePlace, sameAlbum, sameTime } = candidates;
  const months = photo.day ? seasonMonths(monthOf(photo.day)) : [];

  const pointsOf = (other: DatedPhoto): number => {
    const minutesApart = Math.abs((other.minuteOfDay ?? NaN) - (photo.minuteOfDay ?? NaN));
    return (
      merit(other) +
      (samePlace.some(({ id }) => id === other.id) ? POINTS.place : 0) +
      (sameAlbum.some(({ id }) => id === other.id) ? POINTS.album : 0) +
      (months.includes(monthOf(other.day)) ? POINTS.season : 0) +
      (minutesApart <= SAME_HOUR_MINUTES ? POINTS.hour : 0)
    );
  };

  const ranked = orderBy([...samePlace, ...sameAlbum, ...sameTime], [pointsOf], ['desc']);
  const onePerDay = uniqBy(ranked, (other) => other.day);
  return uniqBy([...onePerDay, ...ranked], (other) => other.id).slice(0, MOST_ALIKE);
}
