import { sortBy } from 'es-toolkit';

/** A number from 0 up to, but never, 1. */
export type Random = () => number;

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
