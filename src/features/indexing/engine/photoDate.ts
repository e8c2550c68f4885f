import zoneAt from '@photostructure/tz-lookup';

import { isRealDay, monthOf, yearOf, type Day } from '@/lib/days';
import type { Coordinates } from '@/lib/geo';
import { DAY, wallTime } from '@/lib/time';
import type { Fingerprint } from '@/services/photoLibrary';

const FIRST_PHOTOGRAPH = Date.UTC(1826, 0);
const FAR_FUTURE = Date.UTC(2100, 0);

// IMG-20220121-WA0004, Screenshot_2022-01-21, 20220121153045. A date inside a longer run of
// digits or hex is more likely a counter or a hash.
const FILENAME_DATE =
  /(?:^|[^\da-f])((?:19[789]|20[0-3])\d)([-_.]?)(\d\d)\2(\d\d)(?:\d{6}|\d{9})?(?![\da-f])/i;

/** As PhotoIndex stores it. */
export interface PhotoDate {
  createdAt: number;
  /** '' when undated. */
  day: Day;
  year: number | null;
  month: number | null;
  minuteOfDay: number | null;
}

export const DATE_COLUMNS = ['createdAt', 'day', 'year', 'month', 'minuteOfDay'] as const;

type Dateable = Pick<Fingerprint, 'creationTime' | 'filename'>;

export function dateInZone({ creationTime, filename }: Dateable, timeZone: string): PhotoDate {
  if (!isCaptureTime(creationTime)) return storedDate(dayInFilename(filename), null, 0);
  const { day, minuteOfDay } = wallTime(creationTime, timeZone);
  return storedDate(day, minuteOfDay, Math.round(creationTime));
}

/** Null when the phone's zone table is too old to know the place's zone. */
export function dateAtPlace(photo: Dateable, { lat, lon }: Coordinates): PhotoDate | null {
  try {
    return dateInZone(photo, zoneAt(lat, lon));
  } catch {
    return null;
  }
}

/** A zero that has been through a time zone lands within a day of 1970. */
function isCaptureTime(time: number | null): time is number {
  return time !== null && Math.abs(time) > DAY && time > FIRST_PHOTOGRAPH && time < FAR_FUTURE;
}

function dayInFilename(filename: string): Day | null {
  const [, year, , month, date] = FILENAME_DATE.exec(filename) ?? [];
  const day = `${year}-${month}-${date}`;
  return year && isRealDay(day) ? day : null;
}

function storedDate(day: Day | null, minuteOfDay: number | null, createdAt: number): PhotoDate {
  if (!day) return { createdAt, day: '', year: null, month: null, minuteOfDay };
  return { createdAt, day, year: yearOf(day), month: monthOf(day), minuteOfDay };
}
