import sql, { raw, type Sql } from 'sql-template-tag';

import type { Transaction } from '@/db/query';

import { VISIBILITY_RULE } from './visibility.sql';

/**
 * After a phone transfer an id can name another photo. A crop, a rename or a corrected date
 * changes only one of these, and leaves a decision standing.
 */
const IS_ABOUT_THIS_PHOTO = sql`
  decision.assetId = p.assetId
  AND (decision.filename = p.filename OR decision.creationTime = nullif(p.creationTime, 0))`;

const STANDING_COLUMNS = raw('(visibility, isMarked, isFavorite, isKept, isSorted, skippedAt)');

const STANDING = sql`(
  ${VISIBILITY_RULE},
  EXISTS (SELECT 1 FROM ReviewItem decision WHERE ${IS_ABOUT_THIS_PHOTO} AND state = 'pending'),
  EXISTS (SELECT 1 FROM Favorite decision WHERE ${IS_ABOUT_THIS_PHOTO}),
  EXISTS (SELECT 1 FROM DriftAction decision WHERE ${IS_ABOUT_THIS_PHOTO} AND action = 'keep'),
  EXISTS (SELECT 1 FROM DriftAction decision WHERE ${IS_ABOUT_THIS_PHOTO} AND action != 'skip')
    OR EXISTS (SELECT 1 FROM ReviewItem decision WHERE ${IS_ABOUT_THIS_PHOTO}),
  (SELECT max(at) FROM DriftAction decision WHERE ${IS_ABOUT_THIS_PHOTO} AND action = 'skip'))`;

/**
 * Copies what follows from the user's decisions onto the index rows in `scope`, so that no read
 * has to join six tables. Call it in the transaction that changes a decision or a photo.
 */
export async function refreshStanding(tx: Transaction, scope: Sql): Promise<void> {
  await tx.run(sql`
    UPDATE PhotoIndex AS p SET ${STANDING_COLUMNS} = ${STANDING}
    WHERE (${scope}) AND ${STANDING_COLUMNS} IS NOT ${STANDING}`);

  await tx.run(sql`
    UPDATE PhotoIndex SET isBestShot = shot.isBest, surfacedOn = shot.lastSurfacedOn
    FROM (
      SELECT id, row_number() OVER moment = 1 AS isBest, max(surfacedOn) OVER moment AS lastSurfacedOn
      FROM PhotoIndex
      WHERE burstId IN (SELECT burstId FROM PhotoIndex p WHERE ${scope})
      WINDOW moment AS (
        PARTITION BY burstId
        ORDER BY isMarked, visibility DESC, isFavorite OR isSystemFavorite DESC, isKept DESC,
          createdAt DESC, id
        ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING)
    ) shot
    WHERE shot.id = PhotoIndex.id
      AND (isBestShot, surfacedOn) IS NOT (shot.isBest, shot.lastSurfacedOn)`);
}
