import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped is one of these, so that it all answers a press alike. */
export function Tappable({ style, onPress, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
