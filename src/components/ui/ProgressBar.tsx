import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '@/lib/tokens';

import { usePalette } from './tone';

/** Its figures are always written beside it, so screen readers pass it over. */
export function ProgressBar({ done, total }: { done: number; total: number }): ReactNode {
  const palette = usePalette();
  const share = total > 0 ? Math.min(1, done / total) : 0;
  const fill = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(share, { duration: 250 }) }],
  }));
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.track }]}>
      <Animated.View style={[styles.fill, { backgroundColor: palette.text }, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 3, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
