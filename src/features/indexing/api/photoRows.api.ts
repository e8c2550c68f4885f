import sql, { raw } from 'sql-template-tag';

import { listOf, tableOf, type Transaction } from '@/db/query';
import { orientationOf } from '@/features/photos/engine/photo';
import { writeSettings } from '@/features/preferences/api/settings.api';
import type { Clock } from '@/services/device';
import type { LibraryAsset } from '@/services/photoLibrary';

import { settleRows, type ChangedRow } from './moments.api';
import { standsAlone } from '../engine/moments';
import { DATE_COLUMNS, dateInZone } from '../engine/photoDate';

const FACT_COLUMNS = [
  'filename',
  'creationTime',
  'modificationTime',
  'width',
  'height',
  'orientation',
  'isScreenshot',
  'isSystemFavorite',
  'standsAlone',
] as const;
const COLUMNS = ['assetId', ...FACT_COLUMNS, ...DATE_COLUMNS] as const;

// An edit keeps the stored date, which may come from a zone that the device has since left.
const IS_SAME_SHOT = '(creationTime, filename) IS (excluded.creationTime, excluded.filename)';
const UPDATES = [
  ...FACT_COLUMNS.map((column) => `${column} = excluded.${column}`),
  ...[...DATE_COLUMNS, 'awaits'].map(
    (column) => `${column} = iif(${IS_SAME_SHOT}, ${column}, excluded.${column})`,
  ),
  `isLocationRead = isLocationRead AND ${IS_SAME_SHOT}
    AND modificationTime IS excluded.modificationTime`,
  'isOutOfReach = 0',
  'burstId = NULL',
  'isBestShot = 1',
];

interface Batch {
  assets: LibraryAsset[];
  /** The rows that some of the assets had until now. */
  replaced: ChangedRow[];
  isFirstIndex: boolean;
}

/** Adds new photos and rewrites changed ones, leaving their shown counts alone. */
export async function writeRows(tx: Transaction, clock: Clock, batch: Batch): Promise<number[]> {
  const timeZone = clock.timeZone();
  const rows = batch.assets.map((asset) => {
    const date = dateInZone(asset, timeZone);
    return {
      ...asset,
      ...date,
      orientation: orientationOf(asset),
      standsAlone: standsAlone(date.createdAt, asset.isScreenshot),
    };
  });

  const written = await tx.all<ChangedRow>(sql`
    INSERT INTO PhotoIndex (${raw(COLUMNS.join())}, indexedAt, awaits)
    SELECT *, ${clock.now()}, ${batch.isFirstIndex ? null : 'albums'}
    FROM ${tableOf(rows, COLUMNS)} WHERE TRUE
    ON CONFLICT (assetId) DO UPDATE SET ${raw(UPDATES.join())}
    RETURNING id, createdAt`);
  await settleRows(tx, [...written, ...batch.replaced]);
  return written.map((row) => row.id);
}

export async function putOutOfReach(tx: Transaction, rowIds: number[]): Promise<boolean> {
  const changed = await tx.all<ChangedRow>(sql`
    UPDATE PhotoIndex SET isOutOfReach = 1, burstId = NULL
    WHERE id IN ${listOf(rowIds)} AND NOT isOutOfReach
    RETURNING id, createdAt`);
  await settleAfterLoss(tx, changed);
  return changed.length > 0;
}

/** Only for photos that the library says no longer exist. The user's decisions stay. */
export async function removeRows(tx: Transaction, assetIds: string[]): Promise<void> {
  const removed = await tx.all<ChangedRow>(sql`
    DELETE FROM PhotoIndex WHERE assetId IN ${listOf(assetIds)} RETURNING id, createdAt`);
  await settleAfterLoss(tx, removed);
}

async function settleAfterLoss(tx: Transaction, lost: ChangedRow[]): Promise<void> {
  if (lost.length === 0) return;
  await settleRows(tx, lost);
  await writeSettings(tx, { areTripsStale: true });
}
