import { intersection, once } from 'es-toolkit';

import type { Reader, Transaction } from '@/db/query';
import { readListedPhotos } from '@/features/photos/api/photos.api';
import { visibleOnHome } from '@/features/photos/api/visibility.sql';
import { anniversariesOf } from '@/features/photos/engine/anniversaries';
import { assetIdsOf, inOrderOf, isDated, type DatedPhoto } from '@/features/photos/engine/photo';
import { readSettings } from '@/features/preferences/api/settings.api';
import { resolveHemisphere } from '@/features/preferences/engine/hemisphere';
import type { Day } from '@/lib/days';
import { todayOn } from '@/lib/time';
import type { Title } from '@/lib/words';
import type { Uses } from '@/services/services';

import { readBestShots, readCensus } from './candidates.api';
import {
  discardCollection,
  isOutgrown,
  makeCollection,
  readCollection,
  type DailyCollection,
} from './collection.api';
import { redrawHero } from './hero.api';
import { makeSuggestions, readSuggestions } from './suggestions.api';
import { groupByYear, type YearGroup } from '../engine/onThisDay';
import { spread } from '../engine/reasons';
import { takenAt } from './suggestions/scout';

export interface Story {
  title: Title;
  reason: string;
  photos: DatedPhoto[];
}

export interface Suggestion extends Story {
  kind: string;
  /** One, or two to set side by side. */
  covers: DatedPhoto[];
}

/** A day's Home, without whatever has been marked, hidden or deleted since it was made. */
export interface Edition {
  date: Day;
  hero: DatedPhoto[];
  /** Changes with each new draw, and not when a photo leaves the hero. */
  heroKey: string;
  onThisDay: YearGroup[];
  collection: Story | null;
  suggestions: Suggestion[];
}

type TodayServices = Uses<'db' | 'clock' | 'locale' | 'random'>;

/** For a launch or a foreground: draws a new hero. */
export function startVisit(services: TodayServices): Promise<void> {
  return services.db.write(async (tx) => {
    await prepareToday(tx, services, { wantsNewHero: true });
  });
}

/** In one turn of the queue, so that Home waits for one batch of indexing at most. */
export function loadEdition(services: TodayServices): Promise<Edition> {
  return services.db.write(async (tx) =>
    readEdition(tx, await prepareToday(tx, services, { wantsNewHero: false })),
  );
}

/** Makes whatever today still lacks, and resolves to the date. */
async function prepareToday(
  tx: Transaction,
  { clock, locale, random }: TodayServices,
  { wantsNewHero }: { wantsNewHero: boolean },
): Promise<Day> {
  const today = todayOn(clock);
  const settings = await readSettings(tx);
  const hemisphere = resolveHemisphere(settings.hemisphere, locale.region());
  const occasion = { today, hemisphere, random };
  const getCensus = once(() => readCensus(tx, today));
  const basisOf = (isFinal: boolean): string =>
    `${hemisphere} ${isFinal ? 'final' : 'provisional'}`;

  const collectionBasis = basisOf(settings.firstIndex !== 'running');
  let collection = await readVisibleCollection(tx, today);
  const needsCollection =
    collection?.basis !== collectionBasis || (await isOutgrown(tx, collection, today));
  if (needsCollection) {
    await discardCollection(tx, today);
    await makeCollection(tx, await getCensus(), occasion, collectionBasis);
    collection = await readVisibleCollection(tx, today);
  }
  if (!collection) return today;

  const hasHero = intersection(collection.heroIds, assetIdsOf(collection.photos)).length > 0;
  if (wantsNewHero || !hasHero) await redrawHero(tx, collection, occasion);

  // Suggestions lean on trips and place names, so they stay provisional for longer.
  const basis = basisOf(settings.firstIndex === 'done');
  if (needsCollection || (await readSuggestions(tx, today))?.basis !== basis) {
    await makeSuggestions(tx, { census: await getCensus(), collection }, occasion, basis);
  }
  return today;
}

async function readEdition(reader: Reader, date: Day): Promise<Edition> {
  const collection = await readVisibleCollection(reader, date);
  const sameDate = await readBestShots(reader, date, { filter: { days: anniversariesOf(date) } });
  return {
    date,
    hero: collection ? inOrderOf(collection.heroIds, collection.photos) : [],
    heroKey: collection?.heroIds.join() ?? '',
    onThisDay: groupByYear(sameDate),
    collection,
    suggestions: await readVisibleSuggestions(reader, date),
  };
}

async function readVisibleCollection(
  reader: Reader,
  date: Day,
): Promise<(DailyCollection & Story) | null> {
  const collection = await readCollection(reader, date);
  if (!collection) return null;
  const photos = await readVisible(reader, date, collection.assetIds);
  if (photos.length === 0) return null;
  const isWhole = photos.length === collection.assetIds.length;
  return {
    ...collection,
    photos,
    reason: isWhole ? collection.reason : spread(photos, { today: date }),
  };
}

async function readVisibleSuggestions(reader: Reader, date: Day): Promise<Suggestion[]> {
  const stored = (await readSuggestions(reader, date))?.suggestions ?? [];
  const visible = await readVisible(
    reader,
    date,
    stored.flatMap(({ assetIds }) => assetIds),
  );

  return stored.flatMap(({ assetIds, coverIds, ...text }) => {
    const photos = inOrderOf(assetIds, visible);
    const [spareCover] = takenAt(text.place, photos);
    // With half of its photos gone, what a card says may no longer be true.
    if (!spareCover || photos.length <= assetIds.length / 2) return [];
    const covers = inOrderOf(coverIds, visible);
    return { ...text, photos, covers: covers.length > 0 ? covers : [spareCover] };
  });
}

async function readVisible(reader: Reader, date: Day, assetIds: string[]): Promise<DatedPhoto[]> {
  return (await readListedPhotos(reader, assetIds, visibleOnHome(date))).filter(isDated);
}
