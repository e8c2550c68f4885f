import * as fc from 'fast-check';

import { DAY, SECOND } from '@/lib/time';

import { KYOTO, LANDSCAPE, LISBON, photo, PORTO, PORTRAIT, SQUARE, SYDNEY } from './builders';

const START = Date.parse('2019-11-01T09:10:00Z');

const anyShot = fc.record({
  // Few distinct days and seconds, so that bursts happen.
  time: fc.option(
    fc
      .tuple(fc.nat(40), fc.nat(60))
      .map(([day, second]) => START + day * 11 * DAY + second * SECOND),
    { freq: 12 },
  ),
  size: fc.constantFrom(PORTRAIT, LANDSCAPE, SQUARE),
  location: fc.constantFrom(LISBON, PORTO, KYOTO, SYDNEY, null),
  albums: fc.subarray(['Dogs', 'Summer house']),
  isScreenshot: fc.nat(9).map((roll) => roll === 5),
});

export function anyLibrary(maxLength: number) {
  return fc
    .array(anyShot, { minLength: 1, maxLength, size: 'max' })
    .map((shots) =>
      shots.map(({ time, size, ...facts }, index) =>
        photo(`p${index}`, null, { creationTime: time, ...size, ...facts }),
      ),
    );
}

/** Seeded, so that a failure can be run again. */
export const SEEDED = { seed: 2027, numRuns: 25 };
