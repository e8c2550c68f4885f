import type { Action } from './actions';

export const STAMP_START = 24;
export const COMMIT_DISTANCE = 120;
const COMMIT_SPEED = 900;

export type SwipeAction = Exclude<Action, 'markDelete'>;

interface Release {
  translationX: number;
  translationY: number;
  velocityX: number;
  velocityY: number;
}

/** Right keeps, left skips and up favorites, once past `least`. Down means nothing. */
export function actionToward(x: number, y: number, least: number): SwipeAction | null {
  'worklet';
  if (Math.abs(y) > Math.abs(x)) return y < -least ? 'favorite' : null;
  if (Math.abs(x) <= least) return null;
  return x > 0 ? 'keep' : 'skip';
}

/** A long drag commits and so does a fling, but a fling back the other way takes the drag back. */
export function actionOnRelease({
  translationX,
  translationY,
  velocityX,
  velocityY,
}: Release): SwipeAction | null {
  'worklet';
  const flung = actionToward(velocityX, velocityY, COMMIT_SPEED);
  if (!flung) return actionToward(translationX, translationY, COMMIT_DISTANCE);
  return flung === actionToward(translationX, translationY, STAMP_START) ? flung : null;
}
