import { seasonNumber, seasonSpan, seasonTitle, sharesSeasons } from '@/lib/seasons';

import { groupTallies } from '../census';
import type { Theme } from './subject';

/** "Summer of 2021", "Winter 2022–23". */
export const seasonTheme: Theme = (census, { hemisphere }) =>
  groupTallies(census, ({ year, month, lat }) =>
    sharesSeasons(lat, hemisphere) ? seasonNumber(year, month) : null,
  ).map(({ sample: { year, month }, tallies }) => ({
    title: seasonTitle(year, month, hemisphere),
    filter: { spans: [seasonSpan(year, month)], seasonsOf: hemisphere },
    tallies,
  }));
