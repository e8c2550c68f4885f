import sql from 'sql-template-tag';

import { readNumber, type Reader } from '@/db/query';
import type { DaySpan } from '@/lib/days';
import type { Coordinates } from '@/lib/geo';
import type { Uses } from '@/services/services';

import { matches, withIds } from './filter.sql';
import { readRowIds } from './photos.api';
import { refreshStanding } from './standing.api';
import { HIDDEN_NOW, MAY_BE_AT_HIDDEN_PLACE, SHOT_KEY } from './visibility.sql';

export type ThingToHide = {
  label: string;
  /** Hidden in any case, even if their date or place is corrected later. */
  assetIds?: string[];
} & ({ kind: 'photo' } | ({ kind: 'days' } & DaySpan) | ({ kind: 'place' } & Coordinates));

export interface HiddenItem {
  id: number;
  kind: ThingToHide['kind'];
  label: string;
  /** The photo that it was hidden from, if any. */
  assetId: string | null;
}

/** Resolves to the id that `unhide` takes. */
export function hide({ db, clock }: Uses<'db' | 'clock'>, thing: ThingToHide): Promise<number> {
  const { kind, label, assetIds = [] } = thing;
  const days = kind === 'days' ? thing : null;
  const place = kind === 'place' ? thing : null;
  const lonScale = place && Math.cos((place.lat * Math.PI) / 180);

  return db.write(async (tx) => {
    const id = await readNumber(
      tx,
      sql`INSERT INTO Hidden
          (kind, label, hiddenAt, assetIds, shots, firstDay, lastDay, lat, lon, lonScale)
        VALUES (${kind}, ${label}, ${clock.now()}, ${JSON.stringify(assetIds)},
          (SELECT json_group_array(${SHOT_KEY}) FROM PhotoIndex p WHERE ${matches({ assetIds })}),
          ${days && days.firstDay}, ${days && days.lastDay},
          ${place && place.lat}, ${place && place.lon}, ${lonScale})
        RETURNING id`,
    );
    await refreshStanding(tx, matches({ assetIds }));
    if (days) await refreshStanding(tx, matches({ spans: [days] }));
    if (place) await refreshStanding(tx, withIds(await readRowIds(tx, MAY_BE_AT_HIDDEN_PLACE)));
    return id;
  });
}

export function unhide({ db }: Uses<'db'>, id: number): Promise<void> {
  return db.write(async (tx) => {
    await tx.run(sql`DELETE FROM Hidden WHERE id = ${id}`);
    await refreshStanding(tx, withIds(await readRowIds(tx, HIDDEN_NOW)));
  });
}

export function readHiddenItems(reader: Reader): Promise<HiddenItem[]> {
  return reader.all(sql`
    SELECT id, kind, label, assetIds ->> 0 AS assetId FROM Hidden ORDER BY id DESC`);
}
