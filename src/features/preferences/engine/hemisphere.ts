import type { Hemisphere } from '@/lib/seasons';

/** Regions where most people live south of the equator. */
const SOUTHERN_REGIONS = (
  'AO AQ AR AS AU BI BO BR BW CC CD CG CK CL CX EC FJ FK GS ID KE KM LS MG MU MW MZ NA NC NF NR ' +
  'NU NZ PE PF PG PN PY RE RW SB SC SH SZ TF TK TL TO TV TZ UY VU WF WS YT ZA ZM ZW'
).split(' ');

export type HemisphereChoice = Hemisphere | 'auto';

export function resolveHemisphere(choice: HemisphereChoice, region: string | null): Hemisphere {
  if (choice !== 'auto') return choice;
  return region && SOUTHERN_REGIONS.includes(region.toUpperCase()) ? 'south' : 'north';
}
