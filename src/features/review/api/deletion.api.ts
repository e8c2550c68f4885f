import { chunk } from 'es-toolkit';
import { TimeoutError } from 'p-timeout';
import sql from 'sql-template-tag';

import { listOf } from '@/db/query';
import { hasFullAccess } from '@/features/indexing/api/access.api';
import { putOutOfReach, removeRows } from '@/features/indexing/api/photoRows.api';
import { dropMarks, updateMarks } from '@/features/photos/api/marks.api';
import { keepListedIds } from '@/features/photos/api/photos.api';
import { IN_REVIEW } from '@/features/photos/api/visibility.sql';
import { assetIdsOf } from '@/features/photos/engine/photo';
import { inTime, PROMPT_PATIENCE } from '@/lib/async';
import type { Fingerprint, PhotoLibrary } from '@/services/photoLibrary';
import type { Uses } from '@/services/services';

import { PENDING_ITEMS } from './review.api';
import type { DeleteOutcome } from '../engine/outcome';

/** Android refuses a request for much more. */
const BATCH_SIZE = 1000;

type DeleteServices = Uses<'db' | 'library' | 'lifecycle'>;

interface MarkedPhoto extends Fingerprint {
  id: number;
  assetId: string;
}

/** A photo that the library gave no answer about is in none of these. */
type Inspection = Record<'same' | 'changed' | 'gone', MarkedPhoto[]>;

/** Asks the system to trash marked photos, a batch at a time, until the user says no. */
export async function deleteMarked(
  services: DeleteServices,
  assetIds: string[],
): Promise<DeleteOutcome> {
  const { db, library, lifecycle } = services;
  const outcome: DeleteOutcome = { deleted: 0, alreadyGone: 0, changed: 0, failed: 0 };

  for (const batch of chunk(assetIds, BATCH_SIZE)) {
    const marked = await db.all<MarkedPhoto>(sql`
      SELECT p.id, assetId, item.filename, item.creationTime, item.width, item.height
      FROM ${PENDING_ITEMS} AND assetId IN ${listOf(batch)}`);

    const { same, changed, gone } = await inspect(library, marked);
    await db.write((tx) => dropMarks(tx, assetIdsOf(changed)));
    const alreadyGone = (await hasFullAccess(library)) ? gone : [];
    await recordDeleted(services, alreadyGone);
    outcome.changed += changed.length;
    outcome.alreadyGone += alreadyGone.length;
    outcome.failed += marked.length - same.length - changed.length - alreadyGone.length;

    // Inspecting takes a while, and Undo in Drift may have taken a mark back since.
    const sentIds = await keepListedIds(db, assetIdsOf(same), IN_REVIEW);
    if (sentIds.length === 0) continue;
    const answer = await lifecycle
      .duringPrompt(() => inTime(library.moveToTrash(sentIds), PROMPT_PATIENCE))
      .catch(() => 'failed');
    if (answer === 'cancelled') break;

    const sent = same.filter(({ assetId }) => sentIds.includes(assetId));
    const { gone: deleted } = await inspect(library, sent);
    await recordDeleted(services, deleted);
    outcome.deleted += deleted.length;
    outcome.failed += sent.length - deleted.length;
    if (answer === 'failed') break;
  }
  return outcome;
}

async function inspect(library: PhotoLibrary, photos: MarkedPhoto[]): Promise<Inspection> {
  const inspection: Inspection = { same: [], changed: [], gone: [] };
  for (const photo of photos) {
    try {
      const current = await inTime(library.getFingerprint(photo.assetId));
      if (!current) inspection.gone.push(photo);
      else inspection[isSamePhoto(photo, current) ? 'same' : 'changed'].push(photo);
    } catch (error) {
      if (error instanceof TimeoutError) break;
    }
  }
  return inspection;
}

function isSamePhoto(marked: Fingerprint, current: Fingerprint): boolean {
  return (
    marked.filename === current.filename &&
    marked.creationTime === current.creationTime &&
    marked.width === current.width &&
    marked.height === current.height
  );
}

async function recordDeleted(
  { db, library }: DeleteServices,
  photos: MarkedPhoto[],
): Promise<void> {
  if (photos.length === 0) return;
  const mayRemoveRows = await hasFullAccess(library);
  await db.write(async (tx) => {
    await updateMarks(tx, assetIdsOf(photos), { state: 'deleted' });
    if (mayRemoveRows) await removeRows(tx, assetIdsOf(photos));
    else
      await putOutOfReach(
        tx,
        photos.map((photo) => photo.id),
      );
  });
}
