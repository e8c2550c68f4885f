import sql from 'sql-template-tag';

import { listOf, tableOf, type Reader, type Transaction } from '@/db/query';
import { addFavorite, removeFavorite } from '@/features/photos/api/favorites.api';
import { matches } from '@/features/photos/api/filter.sql';
import {
  dropMarks,
  markForDeletion,
  updateMarks,
  type Mark,
} from '@/features/photos/api/marks.api';
import { readListedPhotos } from '@/features/photos/api/photos.api';
import { refreshStanding } from '@/features/photos/api/standing.api';
import { SUITS } from '@/features/photos/api/visibility.sql';
import { assetIdsOf, type Photo } from '@/features/photos/engine/photo';
import type { Day } from '@/lib/days';
import { todayOn } from '@/lib/time';
import type { Uses } from '@/services/services';

import { ROUND_SIZE, type Decision } from '../engine/actions';

export const SUITS_ANY_DECK = sql`(${SUITS.drift} OR ${SUITS.screenshotDeck})`;

/** Undo passes over photos that have since been deleted, put out of sight or marked elsewhere. */
const CAN_BE_UNDONE = sql`EXISTS (
  SELECT 1 FROM PhotoIndex p
  WHERE p.assetId = DriftAction.assetId AND ${SUITS_ANY_DECK}
    AND (action = 'markDelete' OR NOT p.isMarked))`;

export interface DayTally {
  sorted: number;
  steps: number;
  undoable: number;
}

export interface Round {
  decisions: Decision[];
  photos: Photo[];
}

/** What a photo had before an action, as DriftAction.before stores it. */
interface Before {
  wasFavorite: number;
  mark: Mark | null;
}

interface StoredAction extends Decision {
  id: string;
  before: string;
  /** Whether the favorite or the mark is still the one that this action made. */
  ownsFavorite: number;
  ownsMark: number;
}

/** Stores decisions as one step. The first is about the photo on the card. */
export function recordStep(
  { db, clock, newId }: Uses<'db' | 'clock' | 'newId'>,
  decisions: Decision[],
): Promise<DayTally> {
  return db.write(async (tx) => {
    const at = clock.now();
    const day = todayOn(clock);
    const rows = decisions.map((decision) => ({ ...decision, id: newId() }));
    await tx.run(sql`
      INSERT INTO DriftAction (id, assetId, filename, creationTime, action, at, day, step, before)
      SELECT decision.id, assetId, filename, creationTime, action, ${at}, ${day},
        (SELECT coalesce(max(step), 0) + 1 FROM DriftAction WHERE day = ${day}),
        json_object('wasFavorite', p.isFavorite, 'mark', json((
          SELECT json_object('state', state, 'markedAt', markedAt)
          FROM ReviewItem WHERE assetId = p.assetId)))
      FROM ${tableOf(rows, ['id', 'assetId', 'action'])} decision
      CROSS JOIN PhotoIndex p USING (assetId)
      WHERE NOT (p.isSorted AND action = 'keep')`);

    for (const { assetId, action } of decisions) {
      // Drift is only open while access is active, so a new favorite may join the widget.
      if (action === 'favorite') await addFavorite(tx, assetId, { at, mayJoinWidget: true });
    }
    const marked = decisions.filter(({ action }) => action === 'markDelete');
    if (marked.length > 0) await markForDeletion(tx, assetIdsOf(marked), at);
    await refreshStanding(tx, matches({ assetIds: assetIdsOf(decisions) }));
    return readTally(tx, day);
  });
}

/** Takes back today's last step. Resolves to its decisions, the card's first. */
export function undoStep({ db, clock }: Uses<'db' | 'clock'>): Promise<Decision[]> {
  return db.write(async (tx) => {
    const undoable = sql`DriftAction WHERE day = ${todayOn(clock)} AND ${CAN_BE_UNDONE}`;
    const actions = await tx.all<StoredAction>(sql`
      SELECT id, assetId, action, before,
        at IS (SELECT addedAt FROM Favorite WHERE assetId = DriftAction.assetId)
          AS ownsFavorite,
        at IS (SELECT markedAt FROM ReviewItem WHERE assetId = DriftAction.assetId)
          AS ownsMark
      FROM ${undoable} AND step = (SELECT max(step) FROM ${undoable}) ORDER BY rowid`);

    for (const action of actions) await putBack(tx, action);
    await tx.run(sql`DELETE FROM DriftAction WHERE id IN ${listOf(actions.map(({ id }) => id))}`);
    await refreshStanding(tx, matches({ assetIds: assetIdsOf(actions) }));
    return actions.map(({ assetId, action }) => ({ assetId, action }));
  });
}

async function putBack(tx: Transaction, stored: StoredAction): Promise<void> {
  const { assetId, action, ownsFavorite, ownsMark } = stored;
  const { wasFavorite, mark } = JSON.parse(stored.before) as Before;
  if (action === 'favorite' && ownsFavorite && !wasFavorite) await removeFavorite(tx, assetId);
  if (action === 'markDelete' && ownsMark) {
    await (mark ? updateMarks(tx, [assetId], mark) : dropMarks(tx, [assetId]));
  }
}

export async function readTally(reader: Reader, day: Day): Promise<DayTally> {
  const [tally] = await reader.all<DayTally>(sql`
    SELECT count(DISTINCT assetId) FILTER (WHERE action != 'skip') AS sorted,
      count(DISTINCT step) AS steps, count(*) FILTER (WHERE ${CAN_BE_UNDONE}) AS undoable
    FROM DriftAction WHERE day = ${day}`);
  return tally ?? { sorted: 0, steps: 0, undoable: 0 };
}

/** The decisions of the day's last twenty steps, and those of their photos that may be shown. */
export async function readRound(reader: Reader, day: Day): Promise<Round> {
  const decisions = await reader.all<Decision>(sql`
    SELECT assetId, action FROM DriftAction WHERE day = ${day} AND step IN (
      SELECT DISTINCT step FROM DriftAction WHERE day = ${day} ORDER BY step DESC LIMIT ${ROUND_SIZE})`);
  return {
    decisions,
    photos: await readListedPhotos(reader, assetIdsOf(decisions), SUITS_ANY_DECK),
  };
}
