import { clamp } from 'es-toolkit';

import type { Photo } from '@/features/photos/engine/photo';
import { placeTitle, shortPlace } from '@/features/photos/engine/photoLabels';
import type { Day } from '@/lib/days';
import { aspectOf, MAX_CROP, type Size } from '@/lib/geometry';
import { titleText } from '@/lib/words';

/** Every measure of a card is in pixels of the exported image. */
export const CARD_WIDTH = 1080;
/** iOS captures a much taller view as blank. */
const TALLEST_WINDOW = 1800;

export const CARD_STYLE_NAMES = ['polaroid', 'film', 'minimal', 'postcard'] as const;
export type CardStyleName = (typeof CARD_STYLE_NAMES)[number];

export interface CardDraft {
  assetId: string;
  style: CardStyleName;
  caption: string;
  showMeta: boolean;
}

/** All that a style gets to see, so that none can print a date or a place that was turned off. */
export interface CardContent {
  picture: Size & { assetId: string };
  caption: string;
  day: Day | null;
  /** "Sintra" */
  place: string | null;
  /** "Sintra, Portugal" */
  fullPlace: string | null;
  country: string | null;
}

export function cardContent(photo: Photo, { caption, showMeta }: CardDraft): CardContent {
  const { assetId, width, height, day, country } = photo;
  const always = { picture: { assetId, width, height }, caption: caption.trim() };
  if (!showMeta) return { ...always, day: null, place: null, fullPlace: null, country: null };
  const title = placeTitle(photo);
  return {
    ...always,
    day,
    place: shortPlace(photo),
    fullPlace: title && titleText(title),
    country,
  };
}

/** A style's photo window, made taller or lower where it would crop more than 20%. */
export function windowFor(picture: Size, designed: Size): Size {
  const uncropped = designed.width / aspectOf(picture);
  const height = clamp(
    designed.height,
    Math.ceil(uncropped * (1 - MAX_CROP)),
    Math.floor(uncropped / (1 - MAX_CROP)),
  );
  if (height <= TALLEST_WINDOW) return { width: designed.width, height };
  return { width: Math.floor((designed.width * TALLEST_WINDOW) / height), height: TALLEST_WINDOW };
}
