import { expect, test } from '@jest/globals';

import { photoOnShow } from './rotation';

test.each([
  ['hourly', '2027-01-07', 59, 'first'],
  ['hourly', '2027-01-07', 60, 'second'],
  ['daily', '2027-01-07', 1439, 'second'],
  ['daily', '2027-01-08', 0, 'first'],
])(
  '%s, on %s at minute %i, the %s of two photos is on show',
  (interval, day, minuteOfDay, shown) => {
    expect(photoOnShow(['first', 'second'], interval, { day, minuteOfDay })).toBe(shown);
  },
);
