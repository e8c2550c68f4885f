import { sortBy } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';

import type { Reader, Transaction } from '@/db/query';
import { assetIdsOf, type Photo } from '@/features/photos/engine/photo';
import type { Day } from '@/lib/days';
import { shuffled } from '@/lib/random';
import { titleText, type Title } from '@/lib/words';

import { isWithinTitleRest } from './candidates.api';
import type { Tally } from '../engine/census';
import type { Occasion } from '../engine/occasion';
import { suggestThisSeason, suggestThisWeek } from './suggestions/anotherYear';
import { suggestFavoriteDay } from './suggestions/favoriteDay';
import { suggestHourOrShape } from './suggestions/hourOrShape';
import { suggestOldPlace } from './suggestions/oldPlace';
import type { Scout, SuggestionKind } from './suggestions/scout';
import { suggestThenAndNow } from './suggestions/thenAndNow';
import { suggestTrip } from './suggestions/trip';

const MOST_SUGGESTIONS = 4;

const KINDS: Record<string, SuggestionKind> = {
  trip: suggestTrip,
  thisWeek: suggestThisWeek,
  thisSeason: suggestThisSeason,
  oldPlace: suggestOldPlace,
  thenAndNow: suggestThenAndNow,
  hourOrShape: suggestHourOrShape,
  favoriteDay: suggestFavoriteDay,
};

interface StoredSuggestion {
  kind: string;
  title: Title;
  reason: string;
  place?: string | null;
  assetIds: string[];
  coverIds: string[];
}

interface DailySuggestions {
  suggestions: StoredSuggestion[];
  basis: string;
}

export async function readSuggestions(reader: Reader, date: Day): Promise<DailySuggestions | null> {
  const [day] = await readDays(reader, sql`date = ${date}`);
  return day ?? null;
}

/** One card a kind, none sharing a moment or a title with the collection or with another. */
export async function makeSuggestions(
  tx: Transaction,
  { census, collection }: { census: Tally[]; collection: { title: Title; photos: Photo[] } },
  occasion: Occasion,
  basis: string,
): Promise<void> {
  const resting = (await readDays(tx, isWithinTitleRest(occasion.today))).flatMap(
    (day) => day.suggestions,
  );
  const scout: Scout = {
    ...occasion,
    reader: tx,
    census,
    takenTitles: [collection, ...resting].map(({ title }) => titleText(title)),
    takenPhotos: [...collection.photos],
  };

  const suggestions: StoredSuggestion[] = [];
  const kinds = sortBy(shuffled(Object.entries(KINDS), occasion.random), [
    ([kind]) => kind !== 'trip',
  ]);
  for (const [kind, suggest] of kinds) {
    const find = suggestions.length < MOST_SUGGESTIONS && (await suggest(scout));
    if (!find) continue;
    const { photos, covers, ...text } = find;
    suggestions.push({
      kind,
      ...text,
      assetIds: assetIdsOf(photos),
      coverIds: assetIdsOf(covers),
    });
    scout.takenTitles.push(titleText(text.title));
    scout.takenPhotos.push(...photos);
  }

  await tx.run(sql`
    REPLACE INTO DailySuggestions VALUES (${occasion.today}, ${JSON.stringify(suggestions)}, ${basis})`);
}

async function readDays(reader: Reader, where: Sql): Promise<DailySuggestions[]> {
  const rows = await reader.all<{ suggestions: string; basis: string }>(
    sql`SELECT suggestions, basis FROM DailySuggestions WHERE ${where}`,
  );
  return rows.map((row) => ({
    ...row,
    suggestions: JSON.parse(row.suggestions) as StoredSuggestion[],
  }));
}
