import { randomOrder } from '@/features/photos/api/photos.api';
import { fullDate } from '@/lib/dayLabels';

import { readBestShots } from '../candidates.api';
import { firstThatWorks, type SuggestionKind } from './scout';

const FAVORITES_TO_CHOOSE_FROM = 20;

/** More from a day on which the user favorited something. */
export const suggestFavoriteDay: SuggestionKind = async (scout) => {
  const favorites = await readBestShots(scout.reader, scout.today, {
    filter: { kinds: ['favorite'] },
    orderBy: randomOrder(scout.random),
    limit: FAVORITES_TO_CHOOSE_FROM,
  });
  const ideas = favorites.map(({ day, city }) => ({
    title: { lead: 'More from', accent: fullDate(day) },
    filter: { days: [day] },
    reason: () => (city ? `The day of a favorite in ${city}` : 'The day of a favorite'),
  }));
  return firstThatWorks(scout, ideas);
};
