import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusBarOver } from '@/components/ui/Screen';
import { ToneContext, usePalette } from '@/components/ui/tone';
import { Wordmark } from '@/components/ui/Wordmark';
import { radii, spacing, TOUCH_TARGET, type Tone } from '@/lib/tokens';

interface Props {
  tone: Tone;
  pageCount: number;
  position: SharedValue<number>;
}

export function HeroHeader({ tone, pageCount, position }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <ToneContext value={tone}>
      <StatusBarOver tone={tone} />
      <View style={[styles.header, { top }]}>
        <Wordmark />
        <View style={styles.dots}>
          {pageCount > 1 &&
            range(pageCount).map((page) => <Dot key={page} page={page} position={position} />)}
        </View>
      </View>
    </ToneContext>
  );
}

function Dot({ page, position }: { page: number; position: SharedValue<number> }): ReactNode {
  const palette = usePalette();
  const stretch = useAnimatedStyle(() => {
    const distance = Math.min(1, Math.abs(position.get() - page));
    return {
      width: interpolate(distance, [0, 1], [16, 5]),
      opacity: interpolate(distance, [0, 1], [1, 0.45]),
    };
  });
  return <Animated.View style={[styles.dot, { backgroundColor: palette.text }, stretch]} />;
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  dots: { flexDirection: 'row', gap: 5 },
  dot: { height: 5, borderRadius: radii.pill },
});
