import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors, radii, shade, spacing } from '@/lib/tokens';

interface Corner {
  side?: 'left' | 'right';
  edge?: 'top' | 'bottom';
}

export function HeartBadge({ side = 'left', edge = 'bottom' }: Corner): ReactNode {
  return (
    <View style={[styles.badge, { [side]: spacing.sm, [edge]: spacing.sm }]}>
      <Icon name="heart" size={15} color={colors.heart} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: shade(0.6),
  },
});
