import { expect, test } from '@jest/globals';

import { ageLabel, spanLabel } from './dayLabels';

test.each([
  ['2024-01-07', '3 years ago'],
  ['2024-01-08', '2 years ago'],
  ['2026-11-30', '1 month ago'],
  ['2027-01-05', '2 days ago'],
  ['2027-01-07', 'Today'],
  ['2027-01-08', null],
])('on January 7, 2027, the age of %s is %s', (day, label) => {
  expect(ageLabel(day, '2027-01-07')).toBe(label);
});

test.each([
  ['2019-01-05', '2019-01-10', 'January 5–10, 2019'],
  ['2019-01-30', '2019-02-02', 'January 30 – February 2, 2019'],
  ['2018-12-30', '2019-01-02', 'December 30, 2018 – January 2, 2019'],
])('%s to %s reads %s', (firstDay, lastDay, label) => {
  expect(spanLabel({ firstDay, lastDay })).toBe(label);
});
