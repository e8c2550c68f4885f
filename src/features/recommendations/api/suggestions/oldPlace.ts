import { sumBy } from 'es-toolkit';

import { yearOf } from '@/lib/days';
import { weightedOrder } from '@/lib/random';

import { FEWEST_PHOTOS, firstThatWorks, type SuggestionKind } from './scout';
import { groupTallies, type Tally } from '../../engine/census';

const YEARS_AWAY = 3;

/** A city that has not been photographed for years, and that Home isn't already about today. */
export const suggestOldPlace: SuggestionKind = (scout) => {
  const places = weightedOrder(
    groupTallies(scout.census, (tally) => tally.placeId),
    ({ tallies }) => Math.sqrt(momentsIn(tallies)),
    scout.random,
  );
  const ideas = places.flatMap(({ sample: { city, placeId }, tallies }) => {
    const lastYear = Math.max(...tallies.map((tally) => tally.year));
    if (!city || placeId === null || yearOf(scout.today) - lastYear < YEARS_AWAY) return [];
    const taken = scout.takenPhotos.filter((photo) => photo.placeId === placeId).length;
    if (taken >= FEWEST_PHOTOS || momentsIn(tallies) - taken < FEWEST_PHOTOS) return [];
    return {
      title: { lead: 'Back to', accent: city },
      filter: { placeIds: [placeId] },
      reason: () => `Last photographed in ${lastYear}`,
    };
  });
  return firstThatWorks(scout, ideas);
};

function momentsIn(tallies: Tally[]): number {
  return sumBy(tallies, (tally) => tally.moments);
}
