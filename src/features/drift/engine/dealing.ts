import { pull, sortBy, uniqBy } from 'es-toolkit';

import type { Photo } from '@/features/photos/engine/photo';
import { daysBetween, type Day } from '@/lib/days';
import { weightedOrder, type Random } from '@/lib/random';

export const HAND_SIZE = 30;
const UNSEEN_WEIGHT = 10;
/** A photo this many days old is twice as likely as one from today. */
const DAYS_TO_DOUBLE = 1000;

interface Table {
  today: Day;
  random: Random;
  /** The card that the hand will follow. */
  previous: Photo | undefined;
}

/** One card a moment, weighted toward older and never seen, and not two in a row from one day. */
export function dealHand(candidates: Photo[], { today, random, previous }: Table): Photo[] {
  const shuffled = weightedOrder(candidates, (photo) => weightOf(photo, today), random);
  const frontFirst = sortBy(shuffled, [
    (photo) => !photo.isBestShot,
    (photo) => photo.surfacedOn === today,
  ]);
  const waiting = uniqBy(frontFirst, (photo) => photo.momentId);

  const hand: Photo[] = [];
  while (hand.length < HAND_SIZE) {
    const lastDay = (hand.at(-1) ?? previous)?.day;
    const next = waiting.find((photo) => !photo.day || photo.day !== lastDay) ?? waiting[0];
    if (!next) break;
    hand.push(next);
    pull(waiting, [next]);
  }
  return hand;
}

function weightOf(photo: Photo, today: Day): number {
  const age = photo.day ? Math.max(0, daysBetween(photo.day, today)) : 0;
  return (1 + age / DAYS_TO_DOUBLE) * (photo.surfacedOn ? 1 : UNSEEN_WEIGHT);
}
