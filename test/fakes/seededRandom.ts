import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import type { Random } from '@/lib/random';

export function seededRandom(seed = 1): Random {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}
