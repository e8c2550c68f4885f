import sql, { type Sql } from 'sql-template-tag';

import { listOf, type Transaction } from '@/db/query';
import type { Day } from '@/lib/days';
import { todayOn } from '@/lib/time';
import type { Uses } from '@/services/services';

/** Call when a photo is really on screen, large. Thumbnails don't count. */
export function recordShown({ db, clock }: Uses<'db' | 'clock'>, assetId: string): Promise<void> {
  return db.write(async (tx) => {
    await tx.run(sql`
      UPDATE PhotoIndex SET shownCount = shownCount + 1, lastShownAt = ${clock.now()}
      WHERE assetId = ${assetId}`);
    await recordSurfaced(tx, [assetId], todayOn(clock));
  });
}

/** Starts the rest of these photos' whole moments. */
export async function recordSurfaced(tx: Transaction, assetIds: string[], day: Day): Promise<void> {
  await tx.run(sql`
    UPDATE PhotoIndex SET surfacedOn = ${day}
    WHERE id IN ${shotsOfMoments(assetIds)} AND coalesce(surfacedOn, '') < ${day}`);
}

/** Takes back `recordSurfaced` for photos that the user never got to see. */
export async function forgetSurfaced(tx: Transaction, assetIds: string[]): Promise<void> {
  await tx.run(sql`
    UPDATE PhotoIndex AS p SET surfacedOn = NULL
    WHERE id IN ${shotsOfMoments(assetIds)} AND shownCount = 0
      AND NOT EXISTS (SELECT 1 FROM PhotoIndex WHERE burstId = p.burstId AND shownCount > 0)`);
}

function shotsOfMoments(assetIds: string[]): Sql {
  return sql`(
    SELECT coalesce(shot.id, photo.id) FROM PhotoIndex photo
    LEFT JOIN PhotoIndex shot ON shot.burstId = photo.burstId
    WHERE photo.assetId IN ${listOf(assetIds)})`;
}
