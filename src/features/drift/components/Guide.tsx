import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/lib/tokens';

const DIRECTIONS: [IconName, string][] = [
  ['arrow-back', 'Left to skip'],
  ['arrow-up', 'Up to favorite'],
  ['arrow-forward', 'Right to keep'],
];

/** Lies over the first card ever dealt. It takes no touches, and goes with the first decision. */
export function Guide(): ReactNode {
  return (
    <FadeIn accessible delay={300} rise={8} style={styles.guide}>
      <View style={styles.directions}>
        {DIRECTIONS.map(([icon, label]) => (
          <View key={icon} style={styles.direction}>
            <Icon name={icon} size={26} />
            <Text variant="captionStrong" centered confined>
              {label}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" centered confined>
        Swiping left deletes nothing. Only the trash button marks a photo for Review.
      </Text>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  guide: {
    position: 'absolute',
    top: '20%',
    width: 280,
    padding: spacing.lg,
    alignSelf: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.raised,
    gap: spacing.md,
    pointerEvents: 'none',
    zIndex: 2,
  },
  directions: { flexDirection: 'row', gap: spacing.xl },
  direction: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
