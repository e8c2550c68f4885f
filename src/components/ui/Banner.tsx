import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/lib/tokens';

import { Text } from './Text';
import { TextButton } from './TextButton';
import { usePalette } from './tone';

interface Props {
  text: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ text, action }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.banner, { backgroundColor: palette.fill }]}>
      <Text variant="captionMedium" confined style={styles.text}>
        {text}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, paddingVertical: spacing.md },
});
