import { splitWhere, type Run } from '@/lib/runs';
import { MINUTE, SECOND } from '@/lib/time';

export const LONGEST_GAP = 15 * SECOND;
const LONGEST_MOMENT = 2 * MINUTE;
const QUARTER_HOUR = 15 * MINUTE;

interface Shot {
  createdAt: number;
}

/**
 * Scanners and imports stamp whole batches with one round time, which says nothing about the
 * scene. A photo with no time at all has 0, which is round too.
 */
export function standsAlone(createdAt: number, isScreenshot: boolean): boolean {
  return isScreenshot || createdAt % QUARTER_HOUR === 0;
}

/** Splits shots, oldest first, at every pause. No change in one run can affect another. */
export function splitAtPauses<Item extends Shot>(shots: Item[]): Run<Item>[] {
  return splitWhere(shots, (shot, { last }) => shot.createdAt - last.createdAt > LONGEST_GAP);
}

/** Splits a run without pauses into its moments. */
export function splitIntoMoments<Item extends Shot>(run: Item[]): Run<Item>[] {
  return splitWhere(run, (shot, { first }) => shot.createdAt - first.createdAt > LONGEST_MOMENT);
}
