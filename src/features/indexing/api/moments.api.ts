import { sortBy } from 'es-toolkit';
import sql from 'sql-template-tag';

import { tableOf, type Transaction } from '@/db/query';
import { withIds } from '@/features/photos/api/filter.sql';
import { refreshStanding } from '@/features/photos/api/standing.api';
import { splitWhere } from '@/lib/runs';
import { MINUTE } from '@/lib/time';

import { LONGEST_GAP, splitAtPauses, splitIntoMoments } from '../engine/moments';

/** How far to read around a change, so that the runs that it touches are seen whole. */
const MARGIN = 30 * MINUTE;

export interface ChangedRow {
  id: number;
  createdAt: number;
}

interface NearbyShot extends ChangedRow {
  burstId: number | null;
  isBesideChange: number;
}

/** Brings moments and standing up to date around rows that were added, changed or removed. */
export async function settleRows(tx: Transaction, changed: ChangedRow[]): Promise<void> {
  const moments = splitAtPauses(await readShotsAround(tx, changed))
    .filter((run) => run.items.some((shot) => shot.isBesideChange))
    .flatMap((run) => splitIntoMoments(run.items));

  const regrouped = moments.flatMap(({ items, first }) => {
    const burstId = items.length > 1 ? first.id : null;
    return items.filter((shot) => shot.burstId !== burstId).map(({ id }) => ({ id, burstId }));
  });
  await tx.run(sql`
    UPDATE PhotoIndex SET burstId = shot.burstId, isBestShot = shot.burstId IS NULL
    FROM ${tableOf(regrouped, ['id', 'burstId'])} shot WHERE shot.id = PhotoIndex.id`);

  const touched = [...changed, ...moments.flatMap((moment) => moment.items)];
  await refreshStanding(tx, withIds([...new Set(touched.map((row) => row.id))]));
}

function readShotsAround(tx: Transaction, changed: ChangedRow[]): Promise<NearbyShot[]> {
  const spans = splitWhere(
    sortBy(changed, ['createdAt']),
    (row, { last }) => row.createdAt - last.createdAt > 2 * MARGIN,
  ).map(({ first, last }) => ({ since: first.createdAt, until: last.createdAt }));

  return tx.all(sql`
    WITH span AS MATERIALIZED ${tableOf(spans, ['since', 'until'])}
    SELECT id, createdAt, burstId,
      createdAt BETWEEN since - ${LONGEST_GAP} AND until + ${LONGEST_GAP} AS isBesideChange
    FROM span
    CROSS JOIN PhotoIndex ON createdAt BETWEEN since - ${MARGIN} AND until + ${MARGIN}
    WHERE NOT standsAlone AND NOT isOutOfReach
    ORDER BY createdAt, id`);
}
