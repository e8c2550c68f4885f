import { expect, test } from '@jest/globals';

import { resolveHemisphere } from './hemisphere';

test.each([
  ['auto', 'AU', 'south'],
  ['auto', 'PT', 'north'],
  ['auto', null, 'north'],
  ['north', 'AU', 'north'],
])('%s in the region %s is %s', (choice, region, hemisphere) => {
  expect(resolveHemisphere(choice, region)).toBe(hemisphere);
});
