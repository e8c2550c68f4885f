import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, spacing, tint } from '@/lib/tokens';
import type { Product } from '@/services/billing';

import { PLANS } from '../engine/plans';

interface Props {
  product: Product;
  isChosen: boolean;
  onChoose(): void;
}

export function PlanCard({ product, isChosen, onChoose }: Props): ReactNode {
  const { name, billing } = PLANS[product.plan];
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      onPress={onChoose}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <Icon
        name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isChosen ? colors.white : colors.faint}
      />
      <View style={styles.labels}>
        <Text variant="button">{name}</Text>
        <Text variant="caption" color="secondary">
          {billing}
        </Text>
      </View>
      <Text variant="heading" confined>
        {product.price}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: tint(0.14),
    backgroundColor: tint(0.09),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  chosen: { borderColor: tint(0.55) },
  labels: { flex: 1 },
});
