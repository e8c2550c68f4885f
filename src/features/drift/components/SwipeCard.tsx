import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { HeartBadge } from '@/features/photos/components/HeartBadge';
import { LargePhoto } from '@/features/photos/components/LargePhoto';
import type { Photo } from '@/features/photos/engine/photo';
import { describePhoto } from '@/features/photos/engine/photoLabels';
import type { Size } from '@/lib/geometry';
import { spokenActions, type SpokenAction } from '@/lib/spokenActions';
import { colors, radii } from '@/lib/tokens';

import { Stamps } from './Stamps';
import { CARD_TIMING, useCardMotion, type CardControl } from '../hooks/useCardMotion';

/** How far each card behind shows above the one before it. */
export const PEEK = 10;
const SHRINK_A_STEP = 0.09;
const POINTS_A_DEGREE = 13;
const MOST_TILT = 12;

interface Props extends CardControl {
  photo: Photo;
  /** 0 is the top of the stack. */
  depth: number;
  /** The photo's own shape. */
  size: Size;
  /** The shape that it has now: cards behind borrow the top card's. */
  frame: Size;
  actions: SpokenAction[];
  children?: ReactNode;
}

export function SwipeCard({
  photo,
  depth,
  size,
  frame,
  actions,
  children,
  ...control
}: Props): ReactNode {
  const { x, y, presence, gesture } = useCardMotion(photo.assetId, control);
  const behind = useDerivedValue(() => withTiming(depth, CARD_TIMING));
  const width = useDerivedValue(() => withTiming(frame.width, CARD_TIMING));
  const height = useDerivedValue(() => withTiming(frame.height, CARD_TIMING));

  const shape = useAnimatedStyle(() => ({ width: width.get(), height: height.get() }));
  const placing = useAnimatedStyle(() => {
    const shrink = behind.get() * SHRINK_A_STEP;
    const lift = behind.get() * PEEK + (height.get() * shrink) / 2;
    return {
      opacity: Math.min(1, presence.get() * 2),
      transform: [
        { translateX: x.get() },
        { translateY: y.get() - lift },
        { rotate: `${clamp(x.get() / POINTS_A_DEGREE, -MOST_TILT, MOST_TILT)}deg` },
        { scale: 1 - shrink },
      ],
    };
  });
  // The photo is scaled to fill its frame, because a resized image is loaded again.
  const filling = useAnimatedStyle(() => ({
    transform: [{ scale: Math.max(width.get() / size.width, height.get() / size.height) }],
  }));
  const dimming = useAnimatedStyle(() => ({
    opacity: interpolate(behind.get(), [0, 1, 2], [0, 0.35, 0.55]),
  }));

  const { isTop } = control;
  return (
    <Animated.View
      aria-hidden={!isTop}
      style={[styles.card, { pointerEvents: isTop ? 'auto' : 'none' }, shape, placing]}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={describePhoto(photo)}
          collapsable={false}
          style={styles.window}
          {...spokenActions(actions)}
        >
          <Animated.View style={filling}>
            <LargePhoto assetId={photo.assetId} isCurrent={isTop} style={size} />
          </Animated.View>
          {photo.isFavorite && <HeartBadge side="right" />}
          <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, dimming]} />
        </View>
      </GestureDetector>
      {children}
      <Stamps x={x} y={y} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute' },
  window: {
    flex: 1,
    borderRadius: radii.lg,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  scrim: { backgroundColor: colors.black },
});
