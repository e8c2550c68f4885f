import type { Trip } from '@/features/indexing/engine/trips';
import { ageLabel, monthAndYear, spanLabel } from '@/lib/dayLabels';
import { addDays, daysBetween, sameDateIn, yearOf, type Day, type DaySpan } from '@/lib/days';
import { accentLast, countOf, dotted, spelledOut, withPlace, type Title } from '@/lib/words';

/** "This week" reaches this many days to either side of today. */
export const HALF_WEEK = 3;

interface Anniversary {
  years: number;
  /** Until its first day comes round. Negative once it has. */
  daysAhead: number;
  isThisWeek: boolean;
}

/** The anniversary that falls in this week, or else the one to come. */
export function nextAnniversary({ firstDay, lastDay }: DaySpan, today: Day): Anniversary {
  const weekStart = addDays(today, -HALF_WEEK);
  const hasPassed = lastDay.slice(5) < weekStart.slice(5);
  const years = yearOf(weekStart) - yearOf(lastDay) + (hasPassed ? 1 : 0);
  const daysAhead = daysBetween(today, sameDateIn(yearOf(firstDay) + years, firstDay));
  return { years, daysAhead, isThisWeek: daysAhead <= HALF_WEEK };
}

/** "Six days in Innsbruck", or without a name its dates. */
export function tripTitle(trip: Trip): Title {
  return trip.place ? withPlace(`${lengthOf(trip)} in`, trip.place) : accentLast(spanLabel(trip));
}

export function tripReason(trip: Trip, today: Day): string {
  const { years, isThisWeek } = nextAnniversary(trip, today);
  const age = isThisWeek
    ? `${countOf(years, 'year')} ago this week`
    : ageLabel(trip.lastDay, today);
  if (!trip.place) return dotted(`${lengthOf(trip)} away`, age);
  return dotted(!isThisWeek && monthAndYear(trip.firstDay), age);
}

function lengthOf({ firstDay, lastDay }: DaySpan): string {
  return `${spelledOut(daysBetween(firstDay, lastDay) + 1)} days`;
}
