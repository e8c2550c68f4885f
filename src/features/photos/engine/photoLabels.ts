import { ageLabel, fullDate, monthAndYear } from '@/lib/dayLabels';
import type { Day } from '@/lib/days';
import { accentLast, dotted, type Title } from '@/lib/words';

import type { Photo } from './photo';

/** "Kyoto", or the country where there is no city. */
export function shortPlace(photo: Photo): string | null {
  return photo.city ?? photo.country;
}

/** "Kyoto," "Japan". Null without a place. */
export function placeTitle({ city, country }: Photo): Title | null {
  if (city && country && city !== country) return { lead: `${city},`, accent: country };
  const name = city ?? country;
  return name ? { lead: name, accent: '' } : null;
}

/** Its place, else its month. */
export function photoTitle(photo: Photo): Title {
  return placeTitle(photo) ?? accentLast(photo.day ? monthAndYear(photo.day) : 'Undated photo');
}

export function dateOf(photo: Photo): string {
  return photo.day ? fullDate(photo.day) : 'No date';
}

/** "August 19, 2023 · 3 years ago" */
export function dateAndAge(photo: Photo, today: Day): string {
  return dotted(dateOf(photo), photo.day && ageLabel(photo.day, today));
}

/** What a screen reader says: "Photo, Kyoto, November 21, 2020". */
export function describePhoto(photo: Photo): string {
  return ['Photo', shortPlace(photo), dateOf(photo)].filter(Boolean).join(', ');
}
