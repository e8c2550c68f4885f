import type { Day } from '@/lib/days';
import { aspectOf, type Size } from '@/lib/geometry';

export const ORIENTATIONS = ['portrait', 'landscape', 'square'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

/** Width ÷ height from which a photo is a panorama. */
export const PANORAMA_ASPECT = 2;
const SQUARE_TOLERANCE = 1.1;

export interface Photo extends Size {
  /** The index's own row number. Whatever the user decides is stored by `assetId`. */
  id: number;
  assetId: string;
  /** Shared by the shots of one moment. */
  momentId: number;
  /** 0 when the time is unknown. */
  createdAt: number;
  day: Day | null;
  minuteOfDay: number | null;
  orientation: Orientation;
  lat: number | null;
  lon: number | null;
  placeId: number | null;
  city: string | null;
  country: string | null;
  shownCount: number;
  /** The last day on which its moment was shown or put in a collection. */
  surfacedOn: Day | null;
  isFavorite: boolean;
  isSystemFavorite: boolean;
  isKept: boolean;
  isMarked: boolean;
  isHidden: boolean;
  isBestShot: boolean;
  /** In a chat or download folder. */
  isSecondhand: boolean;
}

/** Every photo that may appear on Home is one of these. */
export interface DatedPhoto extends Photo {
  day: Day;
}

export function isDated(photo: Photo): photo is DatedPhoto {
  return photo.day !== null;
}

/** A favorite, here or in the system's library. */
export function isLoved(photo: Photo): boolean {
  return photo.isFavorite || photo.isSystemFavorite;
}

export function assetIdsOf(photos: readonly { assetId: string }[]): string[] {
  return photos.map((photo) => photo.assetId);
}

/** The photos that a list of ids names, in its order. */
export function inOrderOf<Item extends Photo>(assetIds: string[], photos: Item[]): Item[] {
  const photosById = new Map(photos.map((photo) => [photo.assetId, photo]));
  return assetIds.flatMap((assetId) => photosById.get(assetId) ?? []);
}

export function orientationOf(size: Size): Orientation {
  const long = Math.max(size.width, size.height);
  const short = Math.min(size.width, size.height);
  if (aspectOf({ width: long, height: short }) <= SQUARE_TOLERANCE) return 'square';
  return size.height > size.width ? 'portrait' : 'landscape';
}

export function shapeOf(photo: Photo): Orientation | 'panorama' {
  return aspectOf(photo) >= PANORAMA_ASPECT ? 'panorama' : photo.orientation;
}
