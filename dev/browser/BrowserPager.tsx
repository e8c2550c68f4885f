import type { PagerProps } from '@/services/pager';
import { clamp } from 'es-toolkit';
import { useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const SLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
/** A release counts as if the finger had gone on for this many seconds. */
const COAST = 0.2;

/** Stands in for react-native-pager-view, which has no browser build. */
export function BrowserPager({
  ref,
  children,
  initialPage,
  position,
  scrollEnabled = true,
  onPageChange,
  onMovingChange,
  style,
  testID,
}: PagerProps): ReactNode {
  const { width } = useSafeAreaFrame();
  const page = useSharedValue(initialPage);
  const offset = useSharedValue(initialPage);
  const lastPage = children.length - 1;

  useAnimatedReaction(
    () => offset.get(),
    (value) => position?.set(value),
  );

  useImperativeHandle(ref, () => ({
    jumpTo(target) {
      page.set(target);
      offset.set(target);
      onPageChange(target);
    },
  }));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(scrollEnabled)
    .maxPointers(1)
    .activeOffsetX([-10, 10])
    .failOffsetY([-15, 15])
    .onStart(() => onMovingChange?.(true))
    .onUpdate(({ translationX }) =>
      offset.set(clamp(page.get() - translationX / width, 0, lastPage)),
    )
    .onEnd(({ translationX, velocityX }) => {
      const turn = clamp(Math.round(-(translationX + velocityX * COAST) / width), -1, 1);
      const target = clamp(page.get() + turn, 0, lastPage);
      if (target !== page.get()) onPageChange(target);
      page.set(target);
      offset.set(withTiming(target, SLIDE));
      setTimeout(() => onMovingChange?.(false), SLIDE.duration);
    });

  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: -offset.get() * width }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <View testID={testID} style={[styles.window, style]}>
        <Animated.View style={[styles.pages, slide]}>
          {children.map((child) => (
            <View key={child.key} style={{ width }}>
              {child}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  pages: { flex: 1, flexDirection: 'row' },
});
