import sql from 'sql-template-tag';

import { listOf, readColumn, type Reader } from '@/db/query';
import { readTrips } from '@/features/indexing/api/trips.api';
import type { Trip } from '@/features/indexing/engine/trips';
import { matches } from '@/features/photos/api/filter.sql';
import { MOMENT_ID, randomOrder, readPhotos, readYears } from '@/features/photos/api/photos.api';
import { SUITS, visibleOn } from '@/features/photos/api/visibility.sql';
import type { Photo } from '@/features/photos/engine/photo';
import type { Day } from '@/lib/days';
import { DAY, todayOn } from '@/lib/time';
import type { LibraryAlbum } from '@/services/photoLibrary';
import type { Uses } from '@/services/services';

import { dealHand, HAND_SIZE } from '../engine/dealing';
import { deckContents, type Deck } from '../engine/decks';

const CANDIDATES = 4 * HAND_SIZE;
/** Thirty whole days, whatever the hour of the skip. */
const SKIP_REST = 31 * DAY;

export interface DeckSources {
  trips: Trip[];
  years: number[];
  albums: LibraryAlbum[];
}

interface DealRequest {
  deck: Deck;
  /** Cards that are out already, in the order in which they were dealt. */
  dealt: Photo[];
  /** Photos skipped up to this time come back without their rest. */
  replaySkipsUntil: number;
}

export interface DeckProgress {
  total: number;
  sorted: number;
  coverId: string | null;
}

export async function dealCards(
  { db, clock, random }: Uses<'db' | 'clock' | 'random'>,
  { deck, dealt, replaySkipsUntil }: DealRequest,
): Promise<Photo[]> {
  const today = todayOn(clock);
  const { surface, filter } = deckContents(deck, today);
  const restedSince = Math.max(clock.now() - SKIP_REST, replaySkipsUntil);
  const candidates = await readPhotos(db, {
    where: sql`NOT p.isSorted AND ${visibleOn(surface, filter)}
      AND coalesce(p.skippedAt, 0) <= ${restedSince}
      AND ${MOMENT_ID} NOT IN ${listOf(dealt.map((photo) => photo.momentId))}`,
    orderBy: sql`p.isBestShot DESC, p.surfacedOn, ${randomOrder(random)}`,
    limit: CANDIDATES,
  });
  return dealHand(candidates, { today, random, previous: dealt.at(-1) });
}

/** Marked photos count as sorted, so that marking moves the bar and doesn't shrink the deck. */
export async function readProgress(reader: Reader, deck: Deck, today: Day): Promise<DeckProgress> {
  const { surface, filter } = deckContents(deck, today);
  const [progress] = await reader.all<DeckProgress>(sql`
    SELECT total, sorted, (SELECT assetId FROM PhotoIndex WHERE id = coverRow) AS coverId
    FROM (
      SELECT count(*) AS total, count(*) FILTER (WHERE isSorted) AS sorted,
        min(id) FILTER (WHERE NOT isMarked) AS coverRow
      FROM PhotoIndex p WHERE ${SUITS[surface]} AND ${matches(filter)})`);
  return progress ?? { total: 0, sorted: 0, coverId: null };
}

/** The trips, years and albums that have something for Drift. */
export async function readDeckSources(reader: Reader): Promise<DeckSources> {
  // A trip to a hidden place has no located photo left, and its name must not come up.
  const openTrips = await readColumn<Day>(
    reader,
    sql`SELECT firstDay FROM Trip WHERE EXISTS (
      SELECT 1 FROM PhotoIndex p WHERE day BETWEEN firstDay AND lastDay AND ${SUITS.drift}
        AND cellId IN (SELECT CAST(key AS INTEGER) FROM json_each(photosByCell)))`,
  );
  return {
    trips: (await readTrips(reader)).filter((trip) => openTrips.includes(trip.firstDay)),
    years: await readYears(reader, SUITS.drift),
    albums: await reader.all(sql`
      SELECT albumId, title FROM Album WHERE EXISTS (
        SELECT 1 FROM AlbumPhoto JOIN PhotoIndex p ON p.id = photoId
        WHERE albumId = Album.albumId AND ${SUITS.drift})
      ORDER BY title COLLATE NOCASE`),
  };
}
