import { maxBy } from 'es-toolkit';
import sql from 'sql-template-tag';

import { listOf, type Reader } from '@/db/query';
import { MOMENT_ID } from '@/features/photos/api/photos.api';
import type { DatedPhoto, Photo } from '@/features/photos/engine/photo';
import type { PhotoFilter } from '@/lib/photoFilter';
import { shuffled } from '@/lib/random';
import { titleText, type Title } from '@/lib/words';

import type { Tally } from '../../engine/census';
import type { Occasion } from '../../engine/occasion';
import { merit, pickPhotos } from '../../engine/picking';
import { readBestShots, unseenFirst } from '../candidates.api';

export const FEWEST_PHOTOS = 4;
const MOST_PHOTOS = 28;
const CANDIDATES_A_PICK = 3;
const IDEAS_TO_TRY = 3;

/** What a kind of suggestion has to work with. */
export interface Scout extends Occasion {
  reader: Reader;
  census: Tally[];
  /** Titles in use today or resting. A card is known by its title. */
  takenTitles: string[];
  /** Photos of today's collection and of the cards found so far. */
  takenPhotos: Photo[];
}

export interface Find {
  title: Title;
  place?: Idea['place'];
  reason: string;
  photos: DatedPhoto[];
  covers: DatedPhoto[];
}

export type SuggestionKind = (scout: Scout) => Promise<Find | null>;

export interface Idea {
  title: Title;
  filter: PhotoFilter;
  /** The place in its title, when its filter also lets in photos from elsewhere. */
  place?: string | null;
  /** Null drops the idea, for when nothing true can be said of the photos found. */
  reason(photos: DatedPhoto[]): string | null;
}

/** A card needs one of these for its cover, so a hidden place's name can't come back on it. */
export function takenAt(place: Idea['place'], photos: DatedPhoto[]): DatedPhoto[] {
  return place ? photos.filter(({ city, country }) => city === place || country === place) : photos;
}

export function isFree(scout: Scout, title: Title): boolean {
  return !scout.takenTitles.includes(titleText(title));
}

export async function gather(
  scout: Scout,
  filter: PhotoFilter,
  size: number,
): Promise<DatedPhoto[]> {
  const takenMoments = scout.takenPhotos.map((photo) => photo.momentId);
  const candidates = await readBestShots(scout.reader, scout.today, {
    filter,
    where: sql`${MOMENT_ID} NOT IN ${listOf(takenMoments)}`,
    orderBy: unseenFirst(scout.random),
    limit: size * CANDIDATES_A_PICK,
  });
  return pickPhotos(candidates, size, scout);
}

/** The first idea, in the order given, that is free and has enough photos. */
export async function firstThatWorks(scout: Scout, ideas: Idea[]): Promise<Find | null> {
  for (const idea of ideas.filter(({ title }) => isFree(scout, title)).slice(0, IDEAS_TO_TRY)) {
    const photos = await gather(scout, idea.filter, MOST_PHOTOS);
    const reason = photos.length >= FEWEST_PHOTOS && idea.reason(photos);
    const cover = maxBy(shuffled(takenAt(idea.place, photos), scout.random), merit);
    if (reason && cover)
      return { title: idea.title, place: idea.place, reason, photos, covers: [cover] };
  }
  return null;
}
