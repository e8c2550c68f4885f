import { compact, uniq } from 'es-toolkit';

import type { DatedPhoto } from '@/features/photos/engine/photo';
import { ageLabel } from '@/lib/dayLabels';
import { monthOf, yearOf, type Day } from '@/lib/days';
import { shuffled } from '@/lib/random';
import { seasonNumber, sharesSeasons } from '@/lib/seasons';
import { countOf, spelledOut } from '@/lib/words';

import { isInSeason, type Occasion } from './occasion';

/** Says something about the photos, or nothing when it would not be true of them all. */
type Reason = (photos: DatedPhoto[], occasion: Occasion) => string | null;

export const thisSeasonOnce: Reason = (photos, { today, hemisphere }) => {
  const season = theOnly(photos.map((photo) => seasonNumberOf(photo.day)));
  const years = season === null ? 0 : (seasonNumberOf(today) - season) / 4;
  if (years < 1 || !Number.isInteger(years)) return null;
  const isSeasonTrue = photos.every((photo) => sharesSeasons(photo.lat, hemisphere));
  return `${isSeasonTrue ? 'This season' : 'Around this time'}, ${countOf(years, 'year')} ago`;
};

const thisSeasonOften: Reason = (photos, occasion) => {
  const seasons = uniq(photos.map((photo) => seasonNumberOf(photo.day)));
  const areInSeason = photos.every((photo) => isInSeason(monthOf(photo.day), occasion));
  return areInSeason && seasons.length > 2 ? `This time of year, ${yearsOf(photos)}` : null;
};

const manyCountries: Reason = (photos, { today }) => {
  const countries = uniq(compact(photos.map((photo) => photo.country)));
  const areAllNamed = photos.every((photo) => photo.lat === null || photo.country);
  if (countries.length < 2 || !areAllNamed) return null;
  return dated(`Taken in ${spelledOut(countries.length).toLowerCase()} countries`, photos, today);
};

const unseenCount: Reason = (photos) => {
  const unseen = photos.filter((photo) => !photo.surfacedOn).length;
  if (unseen > 1 && unseen === photos.length) return 'None of these has come up here yet';
  return unseen > 1 ? `${unseen} you haven’t seen here yet` : null;
};

/** True of any photos at all. */
export const spread = (photos: DatedPhoto[], { today }: Pick<Occasion, 'today'>): string => {
  const days = uniq(photos.map((photo) => photo.day)).length;
  return dated(days === 1 ? 'From one day' : `From ${days} different days`, photos, today);
};

/** Why these photos are here today: something particular if there is any, else a plain fact. */
export function reasonFor(photos: DatedPhoto[], occasion: Occasion): string {
  const reasons = [
    thisSeasonOnce,
    thisSeasonOften,
    ...shuffled([unseenCount, manyCountries, spread], occasion.random),
  ];
  return reasons.map((say) => say(photos, occasion)).find(Boolean) ?? '';
}

/** "2015 to 2026", or "2015" alone. */
export function yearsOf(photos: DatedPhoto[]): string {
  const years = photos.map((photo) => yearOf(photo.day));
  return uniq([Math.min(...years), Math.max(...years)]).join(' to ');
}

function seasonNumberOf(day: Day): number {
  return seasonNumber(yearOf(day), monthOf(day));
}

/** Adds the age that the photos share, or else their years. */
function dated(fact: string, photos: DatedPhoto[], today: Day): string {
  const age = theOnly(photos.map((photo) => ageLabel(photo.day, today)));
  if (age) return `${fact}, ${age.toLowerCase()}`;
  const isOneYear = theOnly(photos.map((photo) => yearOf(photo.day))) !== null;
  return isOneYear ? fact : `${fact}, ${yearsOf(photos)}`;
}

function theOnly<Value>(values: Value[]): Value | null {
  const [first = null, ...others] = uniq(values);
  return others.length === 0 ? first : null;
}
