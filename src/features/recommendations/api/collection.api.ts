import sql from 'sql-template-tag';

import { readColumn, type Reader, type Transaction } from '@/db/query';
import { countPhotos, randomOrder } from '@/features/photos/api/photos.api';
import { forgetSurfaced, recordSurfaced } from '@/features/photos/api/shown.api';
import { IN_REACH } from '@/features/photos/api/visibility.sql';
import { assetIdsOf, type DatedPhoto } from '@/features/photos/engine/photo';
import type { Day } from '@/lib/days';
import type { PhotoFilter } from '@/lib/photoFilter';
import type { Title } from '@/lib/words';

import { isFreshOn, isWithinTitleRest, readBestShots, unseenFirst } from './candidates.api';
import type { Tally } from '../engine/census';
import type { Occasion } from '../engine/occasion';
import { pickPhotos } from '../engine/picking';
import { reasonFor } from '../engine/reasons';
import { collectionSize, rankSubjects, SMALLEST_COLLECTION } from '../engine/subjects';

const CANDIDATES = 300;
const FEW_UNLOCATED = 500;
const THEMES_BY_PLACE = ['city', 'season'];
const MIX = { theme: 'mix', title: { lead: 'From your', accent: 'library' } };

export interface DailyCollection {
  title: Title;
  reason: string;
  assetIds: string[];
  heroIds: string[];
  leadIds: string[];
  basis: string;
}

interface Choice {
  theme: string;
  title: Title;
  photos: DatedPhoto[];
}

export async function readCollection(reader: Reader, date: Day): Promise<DailyCollection | null> {
  const [json] = await readColumn<string>(
    reader,
    sql`SELECT json_object(
        'title', json_object('lead', titleLead, 'accent', titleAccent), 'reason', reason,
        'assetIds', json(assetIds), 'heroIds', json(heroIds), 'leadIds', json(leadIds),
        'basis', basis)
      FROM DailyCollection WHERE date = ${date}`,
  );
  return json ? (JSON.parse(json) as DailyCollection) : null;
}

/** A collection that fell short, as under limited access, while a whole one could now be made. */
export async function isOutgrown(
  reader: Reader,
  collection: DailyCollection,
  today: Day,
): Promise<boolean> {
  if (collection.assetIds.length >= SMALLEST_COLLECTION) return false;
  const fresh = await readBestShots(reader, today, {
    where: isFreshOn(today),
    limit: SMALLEST_COLLECTION,
  });
  return fresh.length === SMALLEST_COLLECTION;
}

/** Frees the photos that the user never saw, for the collection that takes its place. */
export async function discardCollection(tx: Transaction, date: Day): Promise<void> {
  const collection = await readCollection(tx, date);
  if (!collection) return;
  await forgetSurfaced(tx, collection.assetIds);
  await tx.run(sql`DELETE FROM DailyCollection WHERE date = ${date}`);
}

/** Stores nothing when no photo at all may appear on Home. */
export async function makeCollection(
  tx: Transaction,
  census: Tally[],
  occasion: Occasion,
  basis: string,
): Promise<void> {
  const { theme, title, photos } = await choosePhotos(tx, census, occasion);
  if (photos.length === 0) return;

  const assetIds = assetIdsOf(photos);
  await tx.run(sql`
    INSERT INTO DailyCollection (date, theme, titleLead, titleAccent, reason, assetIds, basis)
    VALUES (${occasion.today}, ${theme}, ${title.lead}, ${title.accent},
      ${reasonFor(photos, occasion)}, ${JSON.stringify(assetIds)}, ${basis})`);
  await recordSurfaced(tx, assetIds, occasion.today);
}

async function choosePhotos(reader: Reader, census: Tally[], occasion: Occasion): Promise<Choice> {
  const { today, random } = occasion;
  const size = collectionSize(census);

  async function pickFresh(filter: PhotoFilter): Promise<DatedPhoto[]> {
    const search = {
      filter,
      where: isFreshOn(today),
      orderBy: unseenFirst(random),
      limit: CANDIDATES,
    };
    return pickPhotos(await readBestShots(reader, today, search), size, occasion);
  }

  const restingTitles = await readColumn<string>(
    reader,
    sql`SELECT trim(titleLead || ' ' || titleAccent) FROM DailyCollection
      WHERE ${isWithinTitleRest(today)}`,
  );
  // Locations are read newest first, so until most are in, these themes would find only recent photos.
  const arePlacesKnown =
    (await countPhotos(reader, sql`NOT p.isLocationRead AND ${IN_REACH}`)) < FEW_UNLOCATED;
  for (const subject of rankSubjects(census, restingTitles, occasion)) {
    if (!arePlacesKnown && THEMES_BY_PLACE.includes(subject.theme)) continue;
    const photos = await pickFresh(subject.filter);
    if (photos.length >= SMALLEST_COLLECTION) return { ...subject, photos };
  }

  const fresh = await pickFresh({});
  if (fresh.length > 0) return { ...MIX, photos: fresh };

  const longestUnseen = sql`p.surfacedOn, p.lastShownAt, ${randomOrder(random)}`;
  const rested = await readBestShots(reader, today, { orderBy: longestUnseen, limit: size });
  return { ...MIX, photos: pickPhotos(rested, size, occasion) };
}
