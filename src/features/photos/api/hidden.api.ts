import sql, { type Sql } from 'sql-template-tag';

import { readColumn, readNumber, type Reader } from '@/db/query';
import type { DaySpan } from '@/lib/days';
import type { Coordinates } from '@/lib/geo';
import type { Uses } from '@/services/services';

import { matches, withIds } from './filter.sql';
import { refreshStanding } from './standing.api';
import { HIDDEN_NOW, IS_AT_HIDDEN_PLACE } from './visibility.sql';

export type ThingToHide = { label: string } & (
  | { kind: 'photo'; assetIds: string[] }
  | ({ kind: 'days' } & DaySpan)
  | ({ kind: 'place' } & Coordinates)
);

export interface HiddenItem {
  id: number;
  kind: ThingToHide['kind'];
  label: string;
  /** The photo itself, for the kind 'photo'. */
  assetId: string | null;
}

/** Resolves to the id that `unhide` takes. */
export function hide({ db, clock }: Uses<'db' | 'clock'>, thing: ThingToHide): Promise<number> {
  const { columns, values, scope } = storedForm(thing);
  return db.write(async (tx) => {
    const id = await readNumber(
      tx,
      sql`INSERT INTO Hidden (kind, label, hiddenAt, ${columns})
        VALUES (${thing.kind}, ${thing.label}, ${clock.now()}, ${values}) RETURNING id`,
    );
    await refreshStanding(tx, scope);
    return id;
  });
}

export function unhide({ db }: Uses<'db'>, id: number): Promise<void> {
  return db.write(async (tx) => {
    await tx.run(sql`DELETE FROM Hidden WHERE id = ${id}`);
    const ids = await readColumn<number>(tx, sql`SELECT id FROM PhotoIndex p WHERE ${HIDDEN_NOW}`);
    await refreshStanding(tx, withIds(ids));
  });
}

export function readHiddenItems(reader: Reader): Promise<HiddenItem[]> {
  return reader.all(sql`
    SELECT id, kind, label, assetIds ->> 0 AS assetId FROM Hidden ORDER BY id DESC`);
}

/** `scope` only has to hold every photo that the visibility rule might now hide. */
function storedForm(thing: ThingToHide): { columns: Sql; values: Sql; scope: Sql } {
  switch (thing.kind) {
    case 'photo':
      return {
        columns: sql`assetIds`,
        values: sql`${JSON.stringify(thing.assetIds)}`,
        scope: matches({ assetIds: thing.assetIds }),
      };
    case 'days':
      return {
        columns: sql`firstDay, lastDay`,
        values: sql`${thing.firstDay}, ${thing.lastDay}`,
        scope: matches({ spans: [thing] }),
      };
    case 'place':
      return {
        columns: sql`lat, lon, lonScale`,
        values: sql`${thing.lat}, ${thing.lon}, ${Math.cos((thing.lat * Math.PI) / 180)}`,
        scope: sql`
          p.cellId IN (SELECT id FROM ReverseGeoCache WHERE abs(lat - ${thing.lat}) < 1)
          AND ${IS_AT_HIDDEN_PLACE}`,
      };
  }
}
