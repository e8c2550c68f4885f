import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { haptics } from '@/lib/haptics';

import type { Action } from '../engine/actions';
import {
  actionOnRelease,
  actionToward,
  COMMIT_DISTANCE,
  STAMP_START,
  type SwipeAction,
} from '../engine/swipe';

export const CARD_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const SPRING_BACK = { damping: 24, stiffness: 260, mass: 0.8 };
const LONGEST_TAP_TRAVEL = 10;

const AT_REST = { x: 0, y: 0 };
const EXITS: Record<Action, { x: number; y: number }> = {
  keep: { x: 560, y: 0 },
  skip: { x: -560, y: 0 },
  favorite: { x: 0, y: -800 },
  // Toward the trash button.
  markDelete: { x: -160, y: 420 },
};

export interface CardControl {
  isTop: boolean;
  /** Set once the card has been decided. */
  leftBy?: Action;
  /** Set on a card that Undo brought back. */
  returnsFrom?: Action;
  /** Set to the action that the drag leans toward. */
  lean: SharedValue<SwipeAction | null>;
  onSwipe(action: SwipeAction): void;
  onTap(): void;
}

interface CardMotion {
  x: SharedValue<number>;
  y: SharedValue<number>;
  /** 1 on the stack, 0 when it has flown. */
  presence: SharedValue<number>;
  gesture: ComposedGesture;
}

export function useCardMotion(assetId: string, control: CardControl): CardMotion {
  const { isTop, leftBy, returnsFrom, lean, onSwipe, onTap } = control;
  const startsAway = leftBy ?? returnsFrom;
  const start = startsAway ? EXITS[startsAway] : AT_REST;
  const x = useSharedValue(start.x);
  const y = useSharedValue(start.y);
  const presence = useSharedValue(startsAway ? 0 : 1);
  const tick = haptics.select;

  useEffect(() => {
    const goal = leftBy ? EXITS[leftBy] : AT_REST;
    x.set(withTiming(goal.x, CARD_TIMING));
    y.set(withTiming(goal.y, CARD_TIMING));
    presence.set(withTiming(leftBy ? 0 : 1, CARD_TIMING));
  }, [leftBy, presence, x, y]);

  const pan = Gesture.Pan()
    .withTestId(`swipe ${assetId}`)
    .enabled(isTop)
    .onUpdate(({ translationX, translationY }) => {
      'worklet';
      const armed = actionToward(translationX, translationY, COMMIT_DISTANCE);
      if (armed && armed !== actionToward(x.get(), y.get(), COMMIT_DISTANCE)) scheduleOnRN(tick);
      x.set(translationX);
      y.set(translationY);
      lean.set(actionToward(translationX, translationY, STAMP_START));
    })
    .onEnd((release, wasReleased) => {
      'worklet';
      lean.set(null);
      const action = wasReleased && actionOnRelease(release);
      if (action) return scheduleOnRN(onSwipe, action);
      x.set(withSpring(0, SPRING_BACK));
      y.set(withSpring(0, SPRING_BACK));
    });

  const tap = Gesture.Tap()
    .enabled(isTop)
    .maxDistance(LONGEST_TAP_TRAVEL)
    .onStart(() => {
      'worklet';
      scheduleOnRN(onTap);
    });

  return { x, y, presence, gesture: Gesture.Race(pan, tap) };
}
