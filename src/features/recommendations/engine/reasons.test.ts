import { expect, test } from '@jest/globals';

import { seededRandom } from '@/lib/random';

import { reasonFor } from './reasons';

const seen = (day, facts) => ({
  day,
  lat: null,
  country: null,
  surfacedOn: '2026-01-01',
  ...facts,
});

test.each([
  ['This season, 6 years ago', [seen('2020-12-20'), seen('2021-02-01')]],
  ['Around this time, 6 years ago', [seen('2021-01-20', { lat: -34 })]],
  ['This time of year, 2019 to 2023', [seen('2019-01-20'), seen('2021-02-01'), seen('2023-12-01')]],
  [
    'Taken in two countries, 5 years ago',
    [seen('2021-06-01', { country: 'Italy' }), seen('2021-07-01', { country: 'Greece' })],
  ],
  ['From 2 different days, 2016 to 2021', [seen('2016-06-01'), seen('2021-07-01')]],
  ['From one day, 10 years ago', [seen('2016-06-01')]],
  [
    '2 you haven’t seen here yet',
    [
      seen('2020-06-01'),
      seen('2027-01-07', { surfacedOn: null }),
      seen('2027-01-07', { surfacedOn: null }),
    ],
  ],
])('"%s" is among the reasons given when it is true', (reason, photos) => {
  const occasion = { today: '2027-01-07', hemisphere: 'north', random: seededRandom() };
  expect(Array.from({ length: 20 }, () => reasonFor(photos, occasion))).toContain(reason);
});
