import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { ToneContext, usePalette } from '@/components/ui/tone';
import { useProGate } from '@/features/pro/api/pro.queries';
import { usePendingCount } from '@/features/review/api/review.queries';
import type { TabRoutes } from '@/lib/routes';
import { colors, palettes, radii, TAB_BAR_HEIGHT } from '@/lib/tokens';
import { countOf } from '@/lib/words';

const ICONS = {
  Home: 'home',
  Search: 'search',
  Drift: 'albums',
  Review: 'trash',
  Settings: 'settings',
} as const;
/** VoiceOver has no word for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const LARGEST_BADGE = 999;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const pendingCount = usePendingCount();
  const gate = useProGate();
  const names = state.routeNames as (keyof TabRoutes)[];
  const current = names[state.index];
  const tone = current === 'Drift' ? 'dark' : 'light';
  const { page, hairline } = palettes[tone];

  function open(name: keyof TabRoutes): void {
    navigation.navigate(name);
    // The tab opens either way, so that closing the Paywall leaves its calm locked state.
    if (name === 'Drift') gate(noop);
  }

  return (
    <ToneContext value={tone}>
      <View
        role="tablist"
        style={[
          styles.bar,
          { paddingBottom: insets.bottom, backgroundColor: page, borderColor: hairline },
        ]}
      >
        {names.map((name) => (
          <Tab
            key={name}
            name={name}
            isCurrent={name === current}
            count={name === 'Review' ? pendingCount : 0}
            onPress={() => open(name)}
          />
        ))}
      </View>
    </ToneContext>
  );
}

interface TabProps {
  name: keyof TabRoutes;
  isCurrent: boolean;
  count: number;
  onPress(): void;
}

function Tab({ name, isCurrent, count, onPress }: TabProps): ReactNode {
  const palette = usePalette();
  return (
    <Tappable
      role={TAB_ROLE}
      aria-label={count > 0 ? `${name}, ${countOf(count, 'photo')}` : name}
      aria-selected={isCurrent}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.marker, isCurrent && { backgroundColor: palette.text }]} />
      <Icon
        name={isCurrent ? ICONS[name] : `${ICONS[name]}-outline`}
        color={isCurrent ? palette.text : colors.faint}
      />
      <Text variant="tab" color={isCurrent ? 'text' : 'secondary'} allowFontScaling={false}>
        {name}
      </Text>
      {count > 0 && (
        <View style={[styles.badge, { backgroundColor: palette.text }]}>
          <Text variant="tab" color="inverse" allowFontScaling={false}>
            {count > LARGEST_BADGE ? `${LARGEST_BADGE}+` : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, flexDirection: 'row' },
  tab: { flex: 1, height: TAB_BAR_HEIGHT - 1, alignItems: 'center', gap: 1 },
  marker: {
    width: 40,
    height: 3,
    marginBottom: 5,
    borderBottomLeftRadius: 2,
    borderBottomRightRadius: 2,
  },
  badge: {
    position: 'absolute',
    top: 6,
    left: '58%',
    minWidth: 16,
    height: 16,
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
