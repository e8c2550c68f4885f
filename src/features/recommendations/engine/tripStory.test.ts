import { expect, test } from '@jest/globals';

import { titleText } from '@/lib/words';

import { tripReason, tripTitle } from './tripStory';

const NEW_YEAR = { firstDay: '2018-12-29', lastDay: '2019-01-02', place: 'Rome' };

test.each([
  ['2026-12-25', 'December 2018 · 7 years ago'],
  ['2026-12-26', '8 years ago this week'],
  ['2027-01-05', '8 years ago this week'],
  ['2027-01-06', 'December 2018 · 8 years ago'],
])('on %s, a trip over New Year was "%s"', (today, reason) => {
  expect(tripReason(NEW_YEAR, today)).toBe(reason);
});

test('a trip without a place goes by its dates', () => {
  expect(titleText(tripTitle({ firstDay: '2019-01-05', lastDay: '2019-01-10', place: null }))).toBe(
    'January 5–10, 2019',
  );
});
