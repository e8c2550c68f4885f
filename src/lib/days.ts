import dayjs from 'dayjs';

/** A calendar date as YYYY-MM-DD. Days compare and sort as text. */
export type Day = string;

/** Both ends count. */
export interface DaySpan {
  firstDay: Day;
  lastDay: Day;
}

const MILLISECONDS_A_DAY = 86_400_000;
const ISO_DAY = 'YYYY-MM-DD';

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

/** January is 1. */
export function monthOf(day: Day): number {
  return Number(day.slice(5, 7));
}

/** Days since 1970. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / MILLISECONDS_A_DAY;
}

export function daysBetween(earlier: Day, later: Day): number {
  return dayNumber(later) - dayNumber(earlier);
}

export function addDays(day: Day, count: number): Day {
  return dayjs(day).add(count, 'day').format(ISO_DAY);
}

/** February 29 becomes the 28th in a year without one. */
export function sameDateIn(year: number, day: Day): Day {
  return dayjs(day).year(year).format(ISO_DAY);
}

export function isRealDay(day: string): boolean {
  return dayjs(day).format(ISO_DAY) === day;
}

export function spanOfDay(day: Day): DaySpan {
  return { firstDay: day, lastDay: day };
}

export function spanOfMonths(year: number, firstMonth: number, count = 1): DaySpan {
  const start = dayjs(new Date(year, firstMonth - 1));
  return {
    firstDay: start.format(ISO_DAY),
    lastDay: start.add(count, 'month').subtract(1, 'day').format(ISO_DAY),
  };
}

/** A running count of months, for telling how far apart two are. */
export function monthNumber(year: number, month: number): number {
  return year * 12 + month;
}

export function spanOfYear(year: number): DaySpan {
  return { firstDay: `${year}-01-01`, lastDay: `${year}-12-31` };
}
