import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiscButton } from '@/components/ui/DiscButton';
import { Headline } from '@/components/ui/Headline';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Scrim } from '@/components/ui/Scrim';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { showToast } from '@/components/ui/toast';
import { haptics } from '@/lib/haptics';
import type { StackProps } from '@/lib/routes';
import { shade, spacing } from '@/lib/tokens';

import {
  useAccess,
  useBlockedAction,
  useMembership,
  useOpenSubscriptions,
} from '../api/pro.queries';
import { LegalLinks } from '../components/LegalLinks';
import { PlanPicker } from '../components/PlanPicker';
import { Showcase } from '../components/Showcase';
import { useCheckout, type Receipt } from '../hooks/useCheckout';

const BENEFITS = [
  'Sort in Drift and delete in Review',
  'Search by place, season and year',
  'Memory cards and Home Screen widgets',
];

export function PaywallScreen({ navigation }: StackProps<'Paywall'>): ReactNode {
  const insets = useSafeAreaInsets();
  const membership = useMembership();
  const openSubscriptions = useOpenSubscriptions();
  const access = useAccess();
  const ownedPlan = access.status === 'pro' ? access.plan : null;
  const [planAtOpening] = useState(ownedPlan);
  const [receipt, setReceipt] = useState<Receipt>();

  const checkout = useCheckout((newReceipt) => {
    if (newReceipt.kind !== 'success') {
      AccessibilityInfo.announceForAccessibility(newReceipt.message);
      return setReceipt(newReceipt);
    }
    if (!membership.store.getState().entitlement.alsoSubscribed)
      return showToast('success', newReceipt.message);
    showToast('note', 'Lifetime is yours. Cancel your quarterly subscription, or it will renew.', {
      label: 'Manage',
      onPress: openSubscriptions,
    });
  });

  // A purchase, a restore and a parent's approval all end here.
  const hasNewPlan = useIsFocused() && ownedPlan !== null && ownedPlan !== planAtOpening;
  const leaveUnlocked = useEffectEvent(() => {
    const { resume } = useBlockedAction.getState();
    haptics.succeed();
    navigation.goBack();
    resume?.();
  });
  useEffect(() => {
    if (hasNewPlan) leaveUnlocked();
  }, [hasNewPlan]);
  useEffect(() => () => useBlockedAction.setState({ resume: null }), []);

  return (
    <Screen tone="dark" clears="bottom">
      <Showcase />
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.pitch}>
          <Scrim edge="bottom" height="130%" opacity={0.8} hold={0.75} />
          <Text variant="capitals">
            {access.status === 'ended' ? 'Your free days are over' : 'Tideline Pro'}
          </Text>
          <Headline stacked size={36} title={{ lead: 'Do more with', accent: 'what you find.' }} />
          {BENEFITS.map((benefit) => (
            <View key={benefit} style={styles.benefit}>
              <Icon name="checkmark" size={18} />
              <Text variant="bodyMedium" style={styles.benefitText}>
                {benefit}
              </Text>
            </View>
          ))}
        </View>
        <View style={styles.offer}>
          {receipt && !checkout.isRunning && (
            <Text
              role="alert"
              variant="smallMedium"
              color={receipt.kind === 'failure' ? 'danger' : 'text'}
              style={styles.receipt}
            >
              {receipt.message}
            </Text>
          )}
          <PlanPicker ownedPlan={ownedPlan} isBusy={checkout.isRunning} onBuy={checkout.run} />
          <View style={styles.links}>
            <TextButton
              label="Restore purchases"
              disabled={checkout.isRunning}
              onPress={() => checkout.run('restore')}
            />
            <LegalLinks />
          </View>
        </View>
      </ScrollView>
      <View style={[styles.close, { top: insets.top + spacing.xs }]}>
        <DiscButton
          icon="close"
          label="Close"
          discStyle={styles.closeDisc}
          onPress={navigation.goBack}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingTop: 80, justifyContent: 'flex-end' },
  pitch: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl, gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  benefitText: { flex: 1 },
  offer: { paddingHorizontal: spacing.xl, backgroundColor: shade(0.8) },
  receipt: { marginBottom: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  close: { position: 'absolute', right: spacing.lg },
  closeDisc: { backgroundColor: shade(0.55) },
});
