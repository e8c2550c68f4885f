import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, palettes, radii, spacing, TOUCH_TARGET } from '@/lib/tokens';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { usePalette } from './tone';

interface Props {
  label: string;
  onPress(): void;
  kind?: 'primary' | 'secondary' | 'plain' | 'danger';
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  busy,
  style,
}: Props): ReactNode {
  const palette = usePalette();
  const { backgroundColor, color } = {
    primary: { backgroundColor: palette.text, color: palette.inverse },
    secondary: { backgroundColor: palette.fill, color: palette.text },
    plain: { backgroundColor: undefined, color: palette.text },
    danger: { backgroundColor: palettes.light.danger, color: colors.white },
  }[kind];

  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, kind === 'plain' && styles.plain, { backgroundColor }, style]}
    >
      {busy ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon name={icon} size={19} color={color} />
      )}
      <Text variant="button" centered confined style={[styles.label, { color }]}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  plain: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
