import { shuffled } from '@/lib/random';

import { firstThatWorks, type Idea, type SuggestionKind } from './scout';
import { yearsOf } from '../../engine/reasons';

const IDEAS: Idea[] = [
  {
    title: { lead: 'Early', accent: 'mornings' },
    filter: { hours: [5, 6, 7] },
    reason: (photos) => `Taken before 8 AM, ${yearsOf(photos)}`,
  },
  {
    title: { lead: 'After', accent: 'dark' },
    filter: { hours: [22, 23, 0, 1, 2, 3] },
    reason: (photos) => `Taken late at night, ${yearsOf(photos)}`,
  },
  {
    title: { lead: 'The wide', accent: 'view' },
    filter: { kinds: ['panorama'] },
    reason: (photos) => `Your panoramas, ${yearsOf(photos)}`,
  },
];

export const suggestHourOrShape: SuggestionKind = (scout) =>
  firstThatWorks(scout, shuffled(IDEAS, scout.random));
