import sql from 'sql-template-tag';

import { listOf, type Transaction } from '@/db/query';

import { matches } from './filter.sql';
import { refreshStanding } from './standing.api';

export interface Mark {
  state: 'pending' | 'restored' | 'deleted';
  markedAt: number;
}

export async function markForDeletion(
  tx: Transaction,
  assetIds: string[],
  at: number,
): Promise<void> {
  await tx.run(sql`
    REPLACE INTO ReviewItem (assetId, markedAt, state, filename, creationTime, width, height)
    SELECT assetId, ${at}, 'pending', filename, creationTime, width, height
    FROM PhotoIndex WHERE assetId IN ${listOf(assetIds)}`);
  await refreshStanding(tx, matches({ assetIds }));
}

export async function updateMarks(
  tx: Transaction,
  assetIds: string[],
  { state, markedAt }: Pick<Mark, 'state'> & Partial<Mark>,
): Promise<void> {
  await tx.run(sql`
    UPDATE ReviewItem SET state = ${state}, markedAt = coalesce(${markedAt ?? null}, markedAt)
    WHERE assetId IN ${listOf(assetIds)}`);
  await refreshStanding(tx, matches({ assetIds }));
}

/** Leaves no trace, where a restored mark leaves its photo sorted. */
export async function dropMarks(tx: Transaction, assetIds: string[]): Promise<void> {
  await tx.run(sql`DELETE FROM ReviewItem WHERE assetId IN ${listOf(assetIds)}`);
  await refreshStanding(tx, matches({ assetIds }));
}
