import { monthName } from '@/lib/dayLabels';

import { groupTallies } from '../census';
import type { Theme } from './subject';

/** "March 2019", and "March" once there is more than one. */
export const monthTheme: Theme = (census) =>
  groupTallies(census, (tally) => tally.month).flatMap(({ sample: { month }, tallies }) => {
    const inOneYear = groupTallies(tallies, (tally) => tally.year).map((group) => ({
      title: { lead: monthName(month), accent: String(group.sample.year) },
      filter: { months: [month], years: [group.sample.year] },
      tallies: group.tallies,
    }));
    const inAllYears = {
      title: { lead: '', accent: monthName(month) },
      filter: { months: [month] },
      tallies,
    };
    return inOneYear.length > 1 ? [inAllYears, ...inOneYear] : inOneYear;
  });
