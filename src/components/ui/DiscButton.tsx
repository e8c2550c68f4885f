import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, TOUCH_TARGET } from '@/lib/tokens';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { usePalette } from './tone';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  showsLabel?: boolean;
  size?: number;
  iconColor?: string;
  /** The icon alone, without its disc. */
  bare?: boolean;
  discStyle?: StyleProp<ViewStyle>;
  disabled?: boolean;
  'aria-selected'?: boolean;
}

export function DiscButton({
  icon,
  label,
  showsLabel,
  size = TOUCH_TARGET,
  iconColor,
  bare,
  discStyle,
  ...props
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <Tappable aria-label={label} style={styles.button} {...props}>
      <View
        style={[
          styles.disc,
          { width: size, height: size },
          !bare && { backgroundColor: palette.fill },
          discStyle,
        ]}
      >
        <Icon name={icon} size={size > TOUCH_TARGET ? 26 : 22} color={iconColor} />
      </View>
      {showsLabel && (
        <Text variant="label" confined numberOfLines={1}>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 6 },
  disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
