import sql from 'sql-template-tag';

import type { Reader, Transaction } from '@/db/query';

import { matches } from './filter.sql';
import { countPhotos } from './photos.api';
import { refreshStanding } from './standing.api';
import { visibleOn } from './visibility.sql';

export const WIDGET_LIMIT = 20;

/** The favorites that are chosen for the widget and may appear on it. */
export const IN_WIDGET = sql`
  p.assetId IN (SELECT assetId FROM Favorite WHERE inWidget)
  AND p.isFavorite AND ${visibleOn('widget')}`;

export async function hasWidgetRoom(reader: Reader): Promise<boolean> {
  return (await countPhotos(reader, IN_WIDGET)) < WIDGET_LIMIT;
}

/** Changes nothing about a photo that is a favorite already. */
export async function addFavorite(
  tx: Transaction,
  assetId: string,
  { at, mayJoinWidget }: { at: number; mayJoinWidget: boolean },
): Promise<void> {
  const inWidget = mayJoinWidget && (await hasWidgetRoom(tx));
  await tx.run(sql`
    REPLACE INTO Favorite (assetId, addedAt, inWidget, filename, creationTime, width, height)
    SELECT assetId, ${at}, ${Number(inWidget)}, filename, creationTime, width, height
    FROM PhotoIndex WHERE assetId = ${assetId} AND NOT isFavorite`);
  await refreshStanding(tx, matches({ assetIds: [assetId] }));
}

export async function removeFavorite(tx: Transaction, assetId: string): Promise<void> {
  await tx.run(sql`DELETE FROM Favorite WHERE assetId = ${assetId}`);
  await refreshStanding(tx, matches({ assetIds: [assetId] }));
}
