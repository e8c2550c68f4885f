import { seasonMonths, sharesSeasons, timeOfYear } from '@/lib/seasons';
import { withPlace } from '@/lib/words';

import { groupTallies, type Tally } from '../census';
import type { Theme } from './subject';

/** "Kyoto", "Autumn in Kyoto" and, where the user's seasons don't hold, "January in Sydney". */
export const cityTheme: Theme = (census, { hemisphere }) =>
  groupTallies(census, (tally) => tally.placeId).flatMap(({ sample: place, tallies }) => {
    const name = place.city ?? place.country;
    if (!name || place.placeId === null) return [];

    const placeIds = [place.placeId];
    const timeOf = ({ month, lat }: Tally): string => timeOfYear(month, lat, hemisphere);
    const narrower = groupTallies(tallies, timeOf).map(({ sample, tallies: someTallies }) => ({
      title: withPlace(`${timeOf(sample)} in`, name),
      filter: sharesSeasons(sample.lat, hemisphere)
        ? { placeIds, months: seasonMonths(sample.month), seasonsOf: hemisphere }
        : { placeIds, months: [sample.month] },
      tallies: someTallies,
    }));
    return [{ title: { lead: '', accent: name }, filter: { placeIds }, tallies }, ...narrower];
  });
