import type { Day, DaySpan } from './days';
import type { Hemisphere } from './seasons';

export type PhotoKind =
  | 'portrait'
  | 'landscape'
  | 'square'
  | 'panorama'
  | 'favorite'
  | 'screenshot'
  | 'located'
  | 'unlocated'
  | 'burst'
  | 'bestShot';

/**
 * Describes photos as plain data, so that it can be stored and passed between screens. A photo
 * must meet every field that is present, and meets a list by matching any of its items.
 */
export interface PhotoFilter {
  assetIds?: string[];
  days?: Day[];
  spans?: DaySpan[];
  years?: number[];
  months?: number[];
  hours?: number[];
  placeIds?: number[];
  cellIds?: number[];
  albumIds?: string[];
  kinds?: PhotoKind[];
  /** Only where this hemisphere's seasons are true. */
  seasonsOf?: Hemisphere;
  allOf?: PhotoFilter[];
  anyOf?: PhotoFilter[];
}

export function mentionsKind(filter: PhotoFilter, kind: PhotoKind): boolean {
  const { kinds = [], allOf = [], anyOf = [] } = filter;
  return kinds.includes(kind) || [...allOf, ...anyOf].some((part) => mentionsKind(part, kind));
}
