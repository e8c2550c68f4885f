import { expect, test } from '@jest/globals';

import { wallTime } from './time';

test.each([
  ['midnight is minute 0', '2027-01-07T05:00:00Z', '2027-01-07', 0],
  ['the hour that daylight saving skips', '2027-03-14T07:00:00Z', '2027-03-14', 180],
  ['the end of the 25-hour day', '2027-11-08T04:59:00Z', '2027-11-07', 1439],
])('New York’s wall clock: %s', (_, instant, day, minuteOfDay) => {
  expect(wallTime(Date.parse(instant), 'America/New_York')).toEqual({ day, minuteOfDay });
});
