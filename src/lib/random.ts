import { sortBy } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A number from 0 up to, but never, 1. */
export type Random = () => number;

export function seededRandom(seed = 1): Random {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** A random order in which an item's chance to come first is its share of the weight. */
export function weightedOrder<Item>(
  items: readonly Item[],
  weightOf: (item: Item) => number,
  random: Random,
): Item[] {
  const runners = items.map((item) => ({ item, time: -Math.log(1 - random()) / weightOf(item) }));
  return sortBy(runners, ['time']).map(({ item }) => item);
}

export function shuffled<Item>(items: readonly Item[], random: Random): Item[] {
  return weightedOrder(items, () => 1, random);
}
