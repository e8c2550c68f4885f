import { expect, test } from '@jest/globals';

import { monthsOf, seasonTitle, timeOfYear } from './seasons';
import { titleText } from './words';

test.each([
  ['spring', 'north', [3, 4, 5]],
  ['summer', 'north', [6, 7, 8]],
  ['autumn', 'north', [9, 10, 11]],
  ['winter', 'north', [1, 2, 12]],
  ['summer', 'south', [1, 2, 12]],
  ['spring', 'south', [9, 10, 11]],
])('%s in the %s is the months %j', (season, hemisphere, months) => {
  expect(monthsOf(season, hemisphere)).toEqual(months);
});

test.each([
  [2022, 12, 'north', 'Winter 2022–23'],
  [2023, 2, 'north', 'Winter 2022–23'],
  [2021, 7, 'north', 'Summer of 2021'],
  [2000, 1, 'south', 'Summer 1999–00'],
])('%i-%i in the %s lies in %s', (year, month, hemisphere, title) => {
  expect(titleText(seasonTitle(year, month, hemisphere))).toBe(title);
});

test.each([
  [48, 'Winter'],
  [13, 'January'],
  [-34, 'January'],
])('to a northerner, January at latitude %i is called %s', (lat, name) => {
  expect(timeOfYear(1, lat, 'north')).toBe(name);
});
