import { capitalize } from 'es-toolkit';

import { monthName } from './dayLabels';
import { monthNumber, spanOfMonths, yearOf, type DaySpan } from './days';
import type { Title } from './words';

export type Hemisphere = 'north' | 'south';

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** Nearer the equator than this, the four seasons mean nothing. */
export const TROPIC_LATITUDE = 23.44;

export function seasonOf(month: number, hemisphere: Hemisphere): Season {
  const northernMonth = hemisphere === 'north' ? month : ((month + 5) % 12) + 1;
  if (northernMonth <= 2 || northernMonth === 12) return 'winter';
  if (northernMonth <= 5) return 'spring';
  return northernMonth <= 8 ? 'summer' : 'autumn';
}

export function monthsOf(season: Season, hemisphere: Hemisphere): number[] {
  return MONTHS.filter((month) => seasonOf(month, hemisphere) === season);
}

/** The three months that share a season with this one, whatever a hemisphere calls it. */
export function seasonMonths(month: number): number[] {
  return monthsOf(seasonOf(month, 'north'), 'north');
}

/** The season around a month. January 2023 lies in December 2022 to February 2023. */
export function seasonSpan(year: number, month: number): DaySpan {
  return spanOfMonths(year, month - (month % 3), 3);
}

/** "Summer of 2021", or across New Year "Winter 2022–23". */
export function seasonTitle(year: number, month: number, hemisphere: Hemisphere): Title {
  const name = capitalize(seasonOf(month, hemisphere));
  const { firstDay, lastDay } = seasonSpan(year, month);
  if (yearOf(firstDay) === yearOf(lastDay)) return { lead: `${name} of`, accent: String(year) };
  return { lead: name, accent: `${yearOf(firstDay)}–${lastDay.slice(2, 4)}` };
}

/** Whether the user's seasons are true at a latitude. An unknown one is taken to be near home. */
export function sharesSeasons(lat: number | null, hemisphere: Hemisphere): boolean {
  if (lat === null) return true;
  return hemisphere === 'north' ? lat > TROPIC_LATITUDE : lat < -TROPIC_LATITUDE;
}

/** A running count of seasons, four to a year. December has the number of the January after it. */
export function seasonNumber(year: number, month: number): number {
  return Math.floor(monthNumber(year, month) / 3);
}

/** "Winter" where the user's seasons are true, and "January" everywhere else. */
export function timeOfYear(month: number, lat: number | null, hemisphere: Hemisphere): string {
  return sharesSeasons(lat, hemisphere)
    ? capitalize(seasonOf(month, hemisphere))
    : monthName(month);
}
