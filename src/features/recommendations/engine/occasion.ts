import { monthOf, type Day } from '@/lib/days';
import type { Random } from '@/lib/random';
import { seasonOf, type Hemisphere } from '@/lib/seasons';

/** What every rule may go by, besides the photos. */
export interface Occasion {
  today: Day;
  hemisphere: Hemisphere;
  random: Random;
}

export function isInSeason(month: number, { today, hemisphere }: Occasion): boolean {
  return seasonOf(month, hemisphere) === seasonOf(monthOf(today), hemisphere);
}
