import { spanOfYear, yearOf } from '@/lib/days';

import { groupTallies } from '../census';
import type { Theme } from './subject';

/** "Back to 2019", or for this year "2027 so far". */
export const yearTheme: Theme = (census, { today }) =>
  groupTallies(census, (tally) => tally.year).map(({ sample: { year }, tallies }) => ({
    title:
      year === yearOf(today)
        ? { lead: String(year), accent: 'so far' }
        : { lead: 'Back to', accent: String(year) },
    filter: { spans: [spanOfYear(year)] },
    tallies,
  }));
