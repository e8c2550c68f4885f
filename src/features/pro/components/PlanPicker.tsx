import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Pending';
import { Text } from '@/components/ui/Text';
import { haptics } from '@/lib/haptics';
import { spacing } from '@/lib/tokens';
import type { Plan } from '@/services/billing';

import { PlanCard } from './PlanCard';
import { useProducts } from '../api/pro.queries';
import { PLANS } from '../engine/plans';

interface Props {
  ownedPlan: Plan | null;
  isBusy: boolean;
  onBuy(plan: Plan): void;
}

/** Nothing can be bought until the store's own prices are on screen. */
export function PlanPicker({ ownedPlan, isBusy, onBuy }: Props): ReactNode {
  const { data: products = [], isFetching, refetch } = useProducts();
  const [plan, setPlan] = useState<Plan>(ownedPlan ? 'lifetime' : 'quarterly');
  const chosen = products.find((product) => product.plan === plan) ?? products[0];

  if (!chosen) {
    return (
      <View style={styles.waiting}>
        {isFetching ? (
          <Spinner />
        ) : (
          <>
            <Text centered>Couldn’t reach the store for its prices. Check your connection.</Text>
            <Button label="Retry" onPress={() => void refetch()} />
          </>
        )}
      </View>
    );
  }

  const isOwned = ownedPlan === chosen.plan || ownedPlan === 'lifetime';
  return (
    <View style={styles.picker}>
      <View role="radiogroup" style={styles.plans}>
        {products.map((product) => (
          <PlanCard
            key={product.plan}
            product={product}
            isChosen={product === chosen}
            onChoose={() => {
              haptics.select();
              setPlan(product.plan);
            }}
          />
        ))}
      </View>
      <Button
        label={isOwned ? 'Your current plan' : PLANS[chosen.plan].button(chosen.price)}
        disabled={isOwned}
        busy={isBusy}
        onPress={() => onBuy(chosen.plan)}
        style={styles.buy}
      />
      <Text variant="fine" color="secondary" centered>
        {PLANS[chosen.plan].terms(chosen.price)} Home and On this day stay free.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { minHeight: 254, justifyContent: 'center', gap: spacing.lg },
  picker: { minHeight: 254, gap: 13 },
  plans: { gap: spacing.sm },
  buy: { minHeight: 56 },
});
