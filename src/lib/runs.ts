export interface Run<Item> {
  items: Item[];
  first: Item;
  last: Item;
}

/** Cuts a list into runs, starting a new one at each item that doesn't belong to the one before. */
export function splitWhere<Item>(
  items: readonly Item[],
  startsNewRun: (item: Item, run: Run<Item>) => boolean,
): Run<Item>[] {
  const runs: Run<Item>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && !startsNewRun(item, run)) {
      run.items.push(item);
      run.last = item;
    } else {
      runs.push({ items: [item], first: item, last: item });
    }
  }
  return runs;
}
