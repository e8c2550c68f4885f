import sql from 'sql-template-tag';

import { matches } from '@/features/photos/api/filter.sql';
import { refreshStanding } from '@/features/photos/api/standing.api';
import type { Uses } from '@/services/services';

import type { CardDraft } from '../engine/card';

/** The exported id is what keeps a saved card from coming back as a memory. */
export function storeCard(
  { db, clock, newId }: Uses<'db' | 'clock' | 'newId'>,
  draft: CardDraft,
  exportedAssetId: string | null,
): Promise<void> {
  return db.write(async (tx) => {
    await tx.run(sql`
      INSERT INTO MemoryCard (id, assetId, style, caption, showMeta, createdAt, exportedAssetId)
      VALUES (${newId()}, ${draft.assetId}, ${draft.style}, ${draft.caption.trim()},
        ${Number(draft.showMeta)}, ${clock.now()}, ${exportedAssetId})`);
    if (exportedAssetId) await refreshStanding(tx, matches({ assetIds: [exportedAssetId] }));
  });
}
