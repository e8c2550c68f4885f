import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing, TOUCH_TARGET } from '@/lib/tokens';
import { formatNumber } from '@/lib/words';

interface Props {
  title: string;
  sortedToday: number;
  onChooseDeck(): void;
}

export function DeckHeader({ title, sortedToday, onChooseDeck }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <Tappable aria-label={`Deck: ${title}`} onPress={onChooseDeck} style={styles.target}>
        <View style={styles.pill}>
          <Text variant="smallStrong" confined numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Icon name="chevron-down" size={14} />
        </View>
      </Tappable>
      <Text variant="small" color="secondary" confined>
        <Text variant="smallStrong" confined style={styles.figure}>
          {formatNumber(sortedToday)}
        </Text>{' '}
        sorted today
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  target: { maxWidth: '58%', minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  title: { flexShrink: 1 },
  figure: { fontVariant: ['tabular-nums'] },
});
