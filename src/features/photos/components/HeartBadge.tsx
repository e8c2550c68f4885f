import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors, radii, shade, spacing } from '@/lib/tokens';

export function HeartBadge({ side = 'left' }: { side?: 'left' | 'right' }): ReactNode {
  return (
    <View style={[styles.badge, { [side]: spacing.sm }]}>
      <Icon name="heart" size={15} color={colors.heart} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    bottom: spacing.sm,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: shade(0.6),
  },
});
