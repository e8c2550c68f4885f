import { range } from 'es-toolkit';

import { isRealDay, yearOf, type Day } from '@/lib/days';

const EARLIEST_YEAR = 1826;

/** Today's date in every earlier year. February 28 stands in for a 29th, in both directions. */
export function anniversariesOf(today: Day): Day[] {
  const date = today.slice(5);
  const hasLeapDay = (year: number): boolean => isRealDay(`${year}-02-29`);

  return range(EARLIEST_YEAR, yearOf(today)).flatMap((year) => {
    if (date === '02-29' && !hasLeapDay(year)) return [`${year}-02-28`];
    if (date === '02-28' && !hasLeapDay(yearOf(today)) && hasLeapDay(year)) {
      return [`${year}-02-28`, `${year}-02-29`];
    }
    return [`${year}-${date}`];
  });
}
