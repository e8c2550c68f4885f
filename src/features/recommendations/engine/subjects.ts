import { clamp, partition, sumBy } from 'es-toolkit';

import { dayNumber, monthNumber, monthOf, yearOf } from '@/lib/days';
import { weightedOrder } from '@/lib/random';
import { titleText } from '@/lib/words';

import type { Tally } from './census';
import { isInSeason, type Occasion } from './occasion';
import { cityTheme } from './themes/city';
import { monthTheme } from './themes/month';
import { seasonTheme } from './themes/season';
import type { Subject, Theme } from './themes/subject';
import { yearTheme } from './themes/year';

export const SMALLEST_COLLECTION = 12;
const LARGEST_COLLECTION = 30;
/** A library is spread over this many collections, so that a small one lasts. */
const COLLECTIONS_A_LIBRARY = 60;

const IN_SEASON_WEIGHT = 20;
const RECENT_MONTHS = 3;
const RECENT_WEIGHT = 0.02;

/** In the order in which they take turns. */
const THEMES: Record<string, Theme> = {
  city: cityTheme,
  season: seasonTheme,
  month: monthTheme,
  year: yearTheme,
};

export function collectionSize(census: Tally[]): number {
  const share = Math.round(sumBy(census, (tally) => tally.moments) / COLLECTIONS_A_LIBRARY);
  return clamp(share, SMALLEST_COLLECTION, LARGEST_COLLECTION);
}

/**
 * Every subject with enough fresh moments, in the order to try them: today's theme, then the
 * next themes, and last of all the subjects whose title is still resting.
 */
export function rankSubjects(
  census: Tally[],
  restingTitles: string[],
  occasion: Occasion,
): (Subject & { theme: string })[] {
  const size = collectionSize(census);
  const themes = Object.entries(THEMES);
  const turn = dayNumber(occasion.today) % themes.length;

  const subjects = [...themes.slice(turn), ...themes.slice(0, turn)].flatMap(([theme, list]) => {
    const stocked = list(census, occasion).filter(
      ({ tallies }) => sumBy(tallies, (tally) => tally.fresh) >= SMALLEST_COLLECTION,
    );
    const weightOf = (subject: Subject): number => subjectWeight(subject, size, occasion);
    return weightedOrder(stocked, weightOf, occasion.random).map((subject) => ({
      ...subject,
      theme,
    }));
  });
  return partition(subjects, ({ title }) => !restingTitles.includes(titleText(title))).flat();
}

/** High when unseen photos can fill the collection, and when they are in season and long past. */
function subjectWeight({ tallies }: Subject, size: number, occasion: Occasion): number {
  const unseen = 1 + sumBy(tallies, (tally) => tally.unseen);
  const fill = Math.min(1, unseen / size);
  const timeliness =
    sumBy(tallies, (tally) => tally.fresh * monthWeight(tally, occasion)) /
    sumBy(tallies, (tally) => tally.fresh);
  return Math.sqrt(unseen) * fill ** 4 * timeliness;
}

function monthWeight({ year, month }: Tally, occasion: Occasion): number {
  const { today } = occasion;
  const monthsAgo = monthNumber(yearOf(today), monthOf(today)) - monthNumber(year, month);
  if (monthsAgo < RECENT_MONTHS) return RECENT_WEIGHT;
  return isInSeason(month, occasion) ? IN_SEASON_WEIGHT : 1;
}
