import sql from 'sql-template-tag';

import { readColumn, type Transaction } from '@/db/query';
import type { Photo } from '@/features/photos/engine/photo';

import { drawHero } from '../engine/heroOrder';
import type { Occasion } from '../engine/occasion';

/** Draws the hero afresh from the visible photos of today's collection, and stores it. */
export async function redrawHero(
  tx: Transaction,
  collection: { photos: Photo[]; leadIds: string[] },
  { today, random }: Occasion,
): Promise<void> {
  const [lastLeadId = null] = await readColumn<string>(
    tx,
    sql`SELECT heroIds ->> 0 FROM DailyCollection
      WHERE date <= ${today} AND heroIds != '[]' ORDER BY date DESC LIMIT 1`,
  );
  const hero = drawHero(collection.photos, { leadIds: collection.leadIds, lastLeadId }, random);
  await tx.run(sql`
    UPDATE DailyCollection
    SET heroIds = ${JSON.stringify(hero.heroIds)}, leadIds = ${JSON.stringify(hero.leadIds)}
    WHERE date = ${today}`);
}
