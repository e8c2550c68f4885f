import { isEqual } from 'es-toolkit';

import { anniversariesOf } from '@/features/photos/engine/anniversaries';
import type { Day } from '@/lib/days';
import type { PhotoFilter } from '@/lib/photoFilter';

interface StandardDeck {
  title: string;
  filterOn(today: Day): PhotoFilter;
}

const STANDARD_DECKS = {
  everything: { title: 'Everything', filterOn: () => ({}) },
  onThisDay: { title: 'On this day', filterOn: (today) => ({ days: anniversariesOf(today) }) },
  similar: { title: 'Similar shots', filterOn: () => ({ kinds: ['burst'] }) },
  screenshots: { title: 'Screenshots', filterOn: () => ({ kinds: ['screenshot'] }) },
} satisfies Record<string, StandardDeck>;

export type StandardDeckName = keyof typeof STANDARD_DECKS;

/** Stored in Settings. A standard deck goes by name, so that On this day moves with the date. */
export type Deck = { name: StandardDeckName } | { title: string; filter: PhotoFilter };

export const STANDARD_DECK_NAMES = Object.keys(STANDARD_DECKS) as StandardDeckName[];

export const DEFAULT_DECK: Deck = { name: 'everything' };

export function deckTitle(deck: Deck): string {
  return 'name' in deck ? STANDARD_DECKS[deck.name].title : deck.title;
}

export function deckContents(
  deck: Deck,
  today: Day,
): { surface: 'drift' | 'screenshotDeck'; filter: PhotoFilter } {
  const filter: PhotoFilter =
    'name' in deck ? STANDARD_DECKS[deck.name].filterOn(today) : deck.filter;
  return { surface: asksForScreenshots(filter) ? 'screenshotDeck' : 'drift', filter };
}

function asksForScreenshots({ kinds, allOf = [] }: PhotoFilter): boolean {
  return isEqual(kinds, ['screenshot']) || allOf.some(asksForScreenshots);
}
