import { groupBy, minBy, range, sortBy, sumBy, uniq } from 'es-toolkit';

import { isLoved, shapeOf, type Photo } from '@/features/photos/engine/photo';
import { shuffled, type Random } from '@/lib/random';

const HERO_SIZE = 8;
const ORDERS_TO_TRY = 100;
const SAME_DAY_COST = 10;
const SAME_SHAPE_COST = 1;

export interface HeroHistory {
  /** The photos that have led today, since the last time that all had. */
  leadIds: string[];
  /** Today's or an earlier day's. */
  lastLeadId: string | null;
}

/** A lead that has not led today, and the least shown of the rest in a new order. */
export function drawHero(
  collection: Photo[],
  history: HeroHistory,
  random: Random,
): { heroIds: string[]; leadIds: string[] } {
  const photos = shuffled(collection, random);
  const haveAllLed = photos.every((photo) => history.leadIds.includes(photo.assetId));
  const leadIds = haveAllLed ? [] : history.leadIds;

  const [lead] = sortBy(photos, [
    (photo) => leadIds.includes(photo.assetId),
    (photo) => photo.assetId === history.lastLeadId,
    (photo) => photo.shownCount,
    (photo) => !(isLoved(photo) || photo.placeId !== null),
  ]);
  if (!lead) return { heroIds: [], leadIds };

  // Among equals, each day gives one photo before any gives two.
  const byDay = groupBy(
    uniq([lead, ...sortBy(photos, ['shownCount'])]),
    (photo) => photo.day ?? '',
  );
  const followers = sortBy(
    photos.filter((photo) => photo !== lead),
    ['shownCount', (photo) => byDay[photo.day ?? '']?.indexOf(photo)],
  ).slice(0, HERO_SIZE - 1);

  const orders = range(ORDERS_TO_TRY).map(() => [lead, ...shuffled(followers, random)]);
  return {
    heroIds: (minBy(orders, sameness) ?? []).map((photo) => photo.assetId),
    leadIds: [...leadIds, lead.assetId],
  };
}

function sameness(order: Photo[]): number {
  return sumBy(order, (photo, index) => {
    const next = order[index + 1];
    if (!next) return 0;
    return (
      (next.day === photo.day ? SAME_DAY_COST : 0) +
      (shapeOf(next) === shapeOf(photo) ? SAME_SHAPE_COST : 0)
    );
  });
}
