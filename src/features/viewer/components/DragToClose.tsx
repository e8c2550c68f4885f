import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors } from '@/lib/tokens';

const DRAG_START = 15;
const CLOSING_DISTANCE = 120;
const CLOSING_SPEED = 900;
const SPRING_BACK = { damping: 30, stiffness: 300, mass: 0.6 };

interface Props {
  isEnabled: boolean;
  onClose(): void;
  children: ReactNode;
  /** These two stay in place over the photo, and fade as the drag begins. */
  header: ReactNode;
  footer: ReactNode;
}

/** The photo follows a downward drag and shrinks, while the screen behind shows through. */
export function DragToClose({ isEnabled, onClose, children, header, footer }: Props): ReactNode {
  const fullDrag = useSafeAreaFrame().height * 0.4;
  const drag = useSharedValue(0);

  const pan = Gesture.Pan()
    .withTestId('viewer drag')
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetY(DRAG_START)
    .failOffsetX([-DRAG_START, DRAG_START])
    .onUpdate(({ translationY }) => {
      'worklet';
      drag.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }, wasReleased) => {
      'worklet';
      const isClosing = translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED;
      if (wasReleased && isClosing) scheduleOnRN(onClose);
      else drag.set(withSpring(0, SPRING_BACK));
    });

  const dimming = useAnimatedStyle(() => ({
    opacity: interpolate(drag.get(), [0, fullDrag], [1, 0.3], 'clamp'),
  }));
  const fading = useAnimatedStyle(() => ({
    opacity: interpolate(drag.get(), [0, CLOSING_DISTANCE], [1, 0], 'clamp'),
  }));
  const following = useAnimatedStyle(() => ({
    transform: [
      { translateY: drag.get() },
      { scale: interpolate(drag.get(), [0, fullDrag], [1, 0.52], 'clamp') },
    ],
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, dimming]} />
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, following]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <Animated.View style={[styles.edge, { top: 0 }, fading]}>{header}</Animated.View>
      <Animated.View style={[styles.edge, { bottom: 0 }, fading]}>{footer}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.black },
  edge: { position: 'absolute', left: 0, right: 0 },
});
