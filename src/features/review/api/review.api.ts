import sql from 'sql-template-tag';

import { readColumn, readNumber, type Reader } from '@/db/query';
import { IN_REVIEW } from '@/features/photos/api/visibility.sql';

export const PENDING_ITEMS = sql`
  ReviewItem item CROSS JOIN PhotoIndex p USING (assetId) WHERE state = 'pending' AND ${IN_REVIEW}`;

export function countPending(reader: Reader): Promise<number> {
  return readNumber(reader, sql`SELECT count(*) FROM ${PENDING_ITEMS}`);
}

/** The latest mark first. */
export function readPendingIds(reader: Reader): Promise<string[]> {
  return readColumn(reader, sql`SELECT assetId FROM ${PENDING_ITEMS} ORDER BY markedAt DESC`);
}
