import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radii, shade, spacing } from '@/lib/tokens';

import { actionToward, STAMP_START, type SwipeAction } from '../engine/swipe';

const STAMP_FULL = 96;

interface StampLook {
  action: SwipeAction;
  icon: IconName;
  iconColor: string;
  place: ViewStyle;
}

const STAMPS: StampLook[] = [
  {
    action: 'keep',
    icon: 'checkmark-circle',
    iconColor: colors.ink,
    place: { top: 20, left: 16, transform: [{ rotate: '-12deg' }] },
  },
  {
    action: 'skip',
    icon: 'play-skip-forward',
    iconColor: colors.ink,
    place: { top: 20, right: 16, transform: [{ rotate: '12deg' }] },
  },
  {
    action: 'favorite',
    icon: 'heart',
    iconColor: colors.heart,
    place: { bottom: 20, alignSelf: 'center' },
  },
];

interface Drag {
  x: SharedValue<number>;
  y: SharedValue<number>;
}

/** Says on the card what letting go would do. */
export function Stamps(drag: Drag): ReactNode {
  return STAMPS.map((stamp) => <Stamp key={stamp.action} {...stamp} {...drag} />);
}

function Stamp({ action, icon, iconColor, place, x, y }: StampLook & Drag): ReactNode {
  const ink = useAnimatedStyle(() => {
    const isMeant = actionToward(x.get(), y.get(), STAMP_START) === action;
    const distance = isMeant ? Math.max(Math.abs(x.get()), -y.get()) : 0;
    return { opacity: interpolate(distance, [STAMP_START, STAMP_FULL], [0, 1], 'clamp') };
  });
  return (
    <Animated.View aria-hidden style={[styles.stamp, place, ink]}>
      <Icon name={icon} size={24} color={iconColor} />
      <Text variant="title" color="inverse" allowFontScaling={false} style={styles.word}>
        {action}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
    backgroundColor: colors.white,
    boxShadow: `0 4px 12px ${shade(0.2)}`,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'none',
  },
  word: { letterSpacing: 2, textTransform: 'uppercase' },
});
