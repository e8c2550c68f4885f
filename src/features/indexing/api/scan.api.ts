import { chunk, difference, range } from 'es-toolkit';
import sql from 'sql-template-tag';

import { readNumber } from '@/db/query';
import { assetIdsOf } from '@/features/photos/engine/photo';
import { inTime } from '@/lib/async';
import { hasAccess, type LibraryAsset } from '@/services/photoLibrary';
import type { Uses } from '@/services/services';

import { putOutOfReach, writeRows } from './photoRows.api';
import type { Job } from '../engine/job';

export const BATCH_SIZE = 500;

type ScanServices = Uses<'db' | 'library' | 'clock'>;

interface StoredRow {
  id: number;
  creationTime: number | null;
  modificationTime: number | null;
  filename: string;
  width: number;
  height: number;
  isSystemFavorite: number;
  isScreenshot: number;
  isOutOfReach: number;
}

/**
 * Lists the whole library and writes what differs from the index. Asking only for newer photos
 * would miss imports and deletions.
 */
export async function scanPhotos(
  services: ScanServices,
  job: Job,
  isFirstIndex: boolean,
): Promise<void> {
  const { db, library } = services;
  const lastId = await readNumber(db, sql`SELECT max(id) FROM PhotoIndex`);
  const access = await inTime(library.getAccess());
  const listedIds = hasAccess(access) ? await listAll(services, job, isFirstIndex) : new Set();
  if (!listedIds) return;

  const unlistedIds = range(1, lastId + 1).filter((id) => !listedIds.has(id));
  for (const ids of chunk(unlistedIds, BATCH_SIZE)) {
    if (await db.write((tx) => putOutOfReach(tx, ids))) job.announceChange();
  }
}

/** The row ids of every photo in the library. Null when the listing may have skipped some. */
async function listAll(
  services: ScanServices,
  job: Job,
  isFirstIndex: boolean,
): Promise<Set<number> | null> {
  const { library } = services;
  const total = await inTime(library.countAssets());
  const listedIds = new Set<number>();

  for (let offset = 0; offset < total && !job.isStopped(); offset += BATCH_SIZE) {
    job.report({ step: 'photos', done: offset, total });
    const assets = await inTime(library.listAssets({ offset, limit: BATCH_SIZE }));
    const { ids, hasChanges } = await indexBatch(services, assets, isFirstIndex);
    for (const id of ids) listedIds.add(id);
    if (hasChanges) job.announceChange();
  }

  const isComplete = listedIds.size === total && total === (await inTime(library.countAssets()));
  return isComplete ? listedIds : null;
}

async function indexBatch(
  { db, clock }: ScanServices,
  assets: LibraryAsset[],
  isFirstIndex: boolean,
): Promise<{ ids: number[]; hasChanges: boolean }> {
  const rows = await db.all<StoredRow & { position: number }>(sql`
    SELECT listed.key AS position, p.id, creationTime, modificationTime, filename, width, height,
      isSystemFavorite, isScreenshot, isOutOfReach
    FROM json_each(${JSON.stringify(assetIdsOf(assets))}) listed
    JOIN PhotoIndex p ON p.assetId = listed.value`);
  const ids = rows.map((row) => row.id);

  const outdated = rows.filter((row) => !isUpToDate(row, assets[row.position]));
  if (rows.length === assets.length && outdated.length === 0) return { ids, hasChanges: false };

  const upToDate = new Set(difference(rows, outdated).map((row) => row.position));
  const batch = {
    assets: assets.filter((_, position) => !upToDate.has(position)),
    replaced: outdated.map(({ id, creationTime }) => ({ id, createdAt: creationTime ?? 0 })),
    isFirstIndex,
  };
  const writtenIds = await db.write((tx) => writeRows(tx, clock, batch));
  return { ids: [...ids, ...writtenIds], hasChanges: true };
}

function isUpToDate(row: StoredRow, asset: LibraryAsset | undefined): boolean {
  return (
    !row.isOutOfReach &&
    row.filename === asset?.filename &&
    row.creationTime === asset.creationTime &&
    row.modificationTime === asset.modificationTime &&
    row.width === asset.width &&
    row.height === asset.height &&
    Boolean(row.isSystemFavorite) === asset.isSystemFavorite &&
    Boolean(row.isScreenshot) === asset.isScreenshot
  );
}
