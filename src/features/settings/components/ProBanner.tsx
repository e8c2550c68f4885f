import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Headline } from '@/components/ui/Headline';
import { Text } from '@/components/ui/Text';
import { ToneContext } from '@/components/ui/tone';
import { useMembership } from '@/features/pro/api/pro.queries';
import { TRIAL_DAYS, type Access, type Entitlement } from '@/features/pro/engine/entitlement';
import { PLANS } from '@/features/pro/engine/plans';
import { fullDate } from '@/lib/dayLabels';
import { useStackNavigation } from '@/lib/routes';
import { wallTime } from '@/lib/time';
import { colors, palettes, radii, spacing, TOUCH_TARGET } from '@/lib/tokens';
import { countOf, dotted } from '@/lib/words';
import { useServices } from '@/services/context';

export function ProBanner(): ReactNode {
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const { access, entitlement } = useStore(useMembership().store);
  const [status, note] = describeAccess(access, entitlement, clock.timeZone());
  const hasLifetime = access.status === 'pro' && access.plan === 'lifetime';

  return (
    <ToneContext value="dark">
      <View style={styles.banner}>
        <View style={styles.head}>
          <View style={styles.words}>
            <Headline size={24} title={{ lead: 'Tideline', accent: 'Pro' }} />
            <Text variant="small" color="secondary">
              {status}
            </Text>
          </View>
          {!hasLifetime && (
            <Button
              label="See plans"
              onPress={() => navigation.navigate('Paywall')}
              style={styles.button}
            />
          )}
        </View>
        {access.status === 'trial' && (
          <View style={styles.days}>
            {range(TRIAL_DAYS).map((day) => (
              <View key={day} style={[styles.day, day < access.daysLeft && styles.dayLeft]} />
            ))}
          </View>
        )}
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      </View>
    </ToneContext>
  );
}

function describeAccess(
  access: Access,
  { expiresAt, alsoSubscribed }: Entitlement,
  timeZone: string,
): [status: string, note: string] {
  switch (access.status) {
    case 'trial':
      return [
        dotted('Free trial', `${countOf(access.daysLeft, 'day')} left`),
        'Nothing is charged when it ends.',
      ];
    case 'ended':
      return ['Not active', 'Your free days are over. Home and On this day stay free.'];
    case 'unconfirmed':
      return [
        'Not confirmed',
        'The store has been out of reach for over 7 days. Connect, then tap Restore purchases.',
      ];
    case 'unknown':
      return [
        'Not checked',
        'Couldn’t read your plan. Tideline tries again when you come back to it.',
      ];
    case 'pro': {
      const status = dotted(PLANS[access.plan].name, 'Active');
      if (alsoSubscribed)
        return [
          status,
          'Cancel your quarterly subscription below, if you haven’t yet, or it will renew.',
        ];
      return [
        status,
        expiresAt
          ? `Paid until ${fullDate(wallTime(expiresAt, timeZone).day)}.`
          : 'Thank you for supporting Tideline.',
      ];
    }
  }
}

const styles = StyleSheet.create({
  banner: {
    marginTop: spacing.xs,
    marginBottom: 6,
    paddingHorizontal: 20,
    paddingVertical: 17,
    borderRadius: radii.xl,
    backgroundColor: colors.ink,
    gap: spacing.md,
  },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  words: { flexShrink: 1 },
  button: { minHeight: TOUCH_TARGET, paddingHorizontal: 18 },
  days: { marginTop: spacing.xs, flexDirection: 'row', gap: spacing.xs },
  day: { flex: 1, height: 3, borderRadius: radii.pill, backgroundColor: palettes.dark.outline },
  dayLeft: { backgroundColor: colors.white },
});
