import sql from 'sql-template-tag';

import type { Reader, Transaction } from '@/db/query';

import { matches } from './filter.sql';
import { countPhotos, readPhotos } from './photos.api';
import { refreshStanding } from './standing.api';
import { visibleOn } from './visibility.sql';
import type { Photo } from '../engine/photo';

export const WIDGET_LIMIT = 20;

/** The favorites that are chosen for the widget and may appear on it. */
const IN_WIDGET = sql`
  p.assetId IN (SELECT assetId FROM Favorite WHERE inWidget)
  AND p.isFavorite AND ${visibleOn('widget')}`;

const ADDED_AT = sql`(SELECT addedAt FROM Favorite WHERE assetId = p.assetId)`;

async function hasWidgetRoom(reader: Reader): Promise<boolean> {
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

/** Joining also makes the photo a favorite. Says why when it can't join. */
export async function setInWidget(
  tx: Transaction,
  assetId: string,
  { at, isWanted }: { at: number; isWanted: boolean },
): Promise<'done' | 'full' | 'outOfSight'> {
  if (isWanted) {
    if ((await countPhotos(tx, visibleOn('widget', { assetIds: [assetId] }))) === 0)
      return 'outOfSight';
    if (!(await hasWidgetRoom(tx))) return 'full';
    await addFavorite(tx, assetId, { at, mayJoinWidget: true });
  }
  await tx.run(sql`UPDATE Favorite SET inWidget = ${Number(isWanted)} WHERE assetId = ${assetId}`);
  return 'done';
}

/** Oldest choice first. Photos that come back from hiding can pass the limit, and wait their turn. */
export function readWidgetPhotos(reader: Reader): Promise<Photo[]> {
  return readPhotos(reader, {
    where: IN_WIDGET,
    orderBy: sql`${ADDED_AT}, p.id`,
    limit: WIDGET_LIMIT,
  });
}

/** The favorites that the widget could show, newest first. */
export function readWidgetCandidates(reader: Reader): Promise<Photo[]> {
  return readPhotos(reader, {
    where: visibleOn('widget', { kinds: ['favorite'] }),
    orderBy: sql`${ADDED_AT} DESC, p.id`,
  });
}
