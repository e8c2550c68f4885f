import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const ENTRANCE = { duration: 300, easing: Easing.out(Easing.cubic) };

interface Props extends ViewProps {
  delay?: number;
  /** How far below its place the view starts. Negative is above. */
  rise?: number;
}

export function FadeIn({ delay = 0, rise = 0, style, ...props }: Props): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withDelay(delay, withTiming(1, ENTRANCE))), [delay, progress]);
  const entrance = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * rise }],
  }));
  return <Animated.View style={[style, entrance]} {...props} />;
}
