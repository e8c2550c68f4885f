import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, TOUCH_TARGET } from '@/lib/tokens';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { usePalette } from './tone';

interface Props {
  name: string;
  value?: string;
  onPress(): void;
}

/** Opens a choice, and turns solid to show what was chosen. */
export function Chip({ name, value, onPress }: Props): ReactNode {
  const palette = usePalette();
  const color = value ? 'inverse' : 'text';
  return (
    <Tappable
      aria-label={value ? `${name}: ${value}` : name}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          { borderColor: palette.outline },
          !!value && { backgroundColor: palette.text },
        ]}
      >
        <Text variant="smallMedium" color={color} confined>
          {value ?? name}
        </Text>
        <Icon name="chevron-down" size={13} color={palette[color]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', flexGrow: 1 },
  pill: {
    minHeight: 36,
    paddingHorizontal: 9,
    borderWidth: 1,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
});
