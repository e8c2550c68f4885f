import type { PhotoFilter } from '@/lib/photoFilter';
import type { Title } from '@/lib/words';

import type { Tally } from '../census';
import type { Occasion } from '../occasion';

/** Something that a collection could be about. Its title is true of every photo in its filter. */
export interface Subject {
  title: Title;
  filter: PhotoFilter;
  tallies: Tally[];
}

export type Theme = (census: Tally[], occasion: Occasion) => Subject[];
