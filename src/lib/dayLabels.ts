import dayjs from 'dayjs';
import { memoize } from 'es-toolkit';

import { monthOf, yearOf, type Day, type DaySpan } from './days';
import { countOf } from './words';

export const monthName = memoize((month: number): string =>
  dayjs(new Date(2000, month - 1)).format('MMMM'),
);

/** "August 19, 2023" */
export function fullDate(day: Day): string {
  return dayjs(day).format('MMMM D, YYYY');
}

/** "August 19" */
export function monthAndDate(day: Day): string {
  return dayjs(day).format('MMMM D');
}

/** "August 2023" */
export function monthAndYear(day: Day): string {
  return dayjs(day).format('MMMM YYYY');
}

export function weekdayName(day: Day): string {
  return dayjs(day).format('dddd');
}

/** "3:42 PM" */
export function clockTime(minuteOfDay: number): string {
  return dayjs(new Date(2000, 0, 1, 0, minuteOfDay)).format('h:mm A');
}

/** "January 5–10, 2019", repeating no more than it has to. */
export function spanLabel({ firstDay, lastDay }: DaySpan): string {
  if (firstDay === lastDay) return fullDate(firstDay);
  if (yearOf(firstDay) !== yearOf(lastDay)) return `${fullDate(firstDay)} – ${fullDate(lastDay)}`;
  if (monthOf(firstDay) !== monthOf(lastDay)) {
    return `${monthAndDate(firstDay)} – ${fullDate(lastDay)}`;
  }
  return `${monthAndDate(firstDay)}–${dayjs(lastDay).format('D, YYYY')}`;
}

/** "3 years ago", in the largest unit that has fully passed. Null for a day still to come. */
export function ageLabel(day: Day, today: Day): string | null {
  if (day > today) return null;
  for (const unit of ['year', 'month', 'day'] as const) {
    const passed = dayjs(today).diff(day, unit);
    if (passed > 0) return `${countOf(passed, unit)} ago`;
  }
  return 'Today';
}
