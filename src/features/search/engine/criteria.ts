import { capitalize, compact, range, uniq } from 'es-toolkit';

import type { PhotoFilter } from '@/lib/photoFilter';
import type { SearchChips } from '@/lib/routes';
import { monthsOf, type Hemisphere } from '@/lib/seasons';

import { keywordFilter, type Vocabulary } from './vocabulary';
import { typedWords } from './words';

export const LONGEST_QUERY = 200;

export interface Criteria extends SearchChips {
  text: string;
}

/** The value that each chip shows. */
export function chipLabels(chips: SearchChips): Record<keyof SearchChips, string | undefined> {
  const { place, season, years, orientation } = chips;
  return {
    place: place?.name,
    season: season && capitalize(season),
    years: years && uniq([years.from, years.to]).join('–'),
    orientation: orientation && capitalize(orientation),
  };
}

export function describeCriteria(criteria: Criteria): string {
  return compact([criteria.text.trim(), ...Object.values(chipLabels(criteria))]).join(', ');
}

export function searchFilter(
  { text, place, season, years, orientation }: Criteria,
  vocabulary: Vocabulary,
  hemisphere: Hemisphere,
): PhotoFilter {
  return {
    ...keywordFilter(text, vocabulary),
    placeIds: place?.placeIds,
    months: season && monthsOf(season, hemisphere),
    years: years && range(years.from, years.to + 1),
    kinds: orientation && [orientation],
  };
}

/** Drift deals screenshots only when a deck asks for them outright, and a word may also be an album. */
export function deckFilter({ text }: Criteria, results: PhotoFilter): PhotoFilter {
  const wantsScreenshots = typedWords(text).some((word) => word.startsWith('screensh'));
  return wantsScreenshots ? { allOf: [results, { kinds: ['screenshot'] }] } : results;
}
