import { memoize } from 'es-toolkit';

import type { Clock } from '@/services/device';

import type { Day } from './days';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface WallTime {
  day: Day;
  minuteOfDay: number;
}

// Making a formatter costs about a hundred times as much as using one.
const formatterFor = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

/** What a calendar and a clock on the wall showed in that zone at that instant. */
export function wallTime(instant: number, timeZone: string): WallTime {
  const [month, date, year, hour, minute] = formatterFor(timeZone).format(instant).split(/\D+/);
  return { day: `${year}-${month}-${date}`, minuteOfDay: Number(hour) * 60 + Number(minute) };
}

export function todayOn(clock: Clock): Day {
  return wallTime(clock.now(), clock.timeZone()).day;
}
