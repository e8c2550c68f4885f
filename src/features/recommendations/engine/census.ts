/** How many moments Home may draw from one month at one place. */
export interface Tally {
  year: number;
  month: number;
  placeId: number | null;
  city: string | null;
  country: string | null;
  lat: number | null;
  moments: number;
  /** Not resting under the 14-day rule. */
  fresh: number;
  /** Never shown and never in a collection. */
  unseen: number;
}

export interface TallyGroup {
  /** Any one of the group, for reading what they all share. */
  sample: Tally;
  tallies: Tally[];
}

export function groupTallies(
  census: Tally[],
  keyOf: (tally: Tally) => string | number | null,
): TallyGroup[] {
  const groups = new Map<string | number, TallyGroup>();
  for (const tally of census) {
    const key = keyOf(tally);
    if (key === null) continue;
    const group = groups.get(key) ?? { sample: tally, tallies: [] };
    group.tallies.push(tally);
    groups.set(key, group);
  }
  return [...groups.values()];
}
