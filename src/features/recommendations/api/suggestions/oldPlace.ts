import { sumBy } from 'es-toolkit';

import { yearOf } from '@/lib/days';
import { weightedOrder } from '@/lib/random';

import { FEWEST_PHOTOS, firstThatWorks, type SuggestionKind } from './scout';
import { groupTallies } from '../../engine/census';

const YEARS_AWAY = 3;

/** A city that has not been photographed for years. */
export const suggestOldPlace: SuggestionKind = (scout) => {
  const ideas = groupTallies(scout.census, (tally) => tally.placeId).flatMap(
    ({ sample, tallies }) => {
      const lastYear = Math.max(...tallies.map((tally) => tally.year));
      const moments = sumBy(tallies, (tally) => tally.moments);
      const isLongAgo = yearOf(scout.today) - lastYear >= YEARS_AWAY;
      if (!sample.city || sample.placeId === null || !isLongAgo || moments < FEWEST_PHOTOS)
        return [];
      return {
        title: { lead: 'Back to', accent: sample.city },
        filter: { placeIds: [sample.placeId] },
        reason: () => `Last photographed in ${lastYear}`,
        moments,
      };
    },
  );
  return firstThatWorks(
    scout,
    weightedOrder(ideas, ({ moments }) => Math.sqrt(moments), scout.random),
  );
};
