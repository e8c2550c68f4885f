import { capitalize } from 'es-toolkit';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Segments } from '@/components/ui/Segments';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TabTitle } from '@/components/ui/TabTitle';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useChoosePlaceNames } from '@/features/indexing/api/indexing.queries';
import { PLACE_NAMES_DISCLOSURE } from '@/features/indexing/components/disclosure';
import { LibraryBanner } from '@/features/indexing/components/LibraryBanner';
import { WIDGET_LIMIT } from '@/features/photos/api/favorites.api';
import { useWidgetPhotos } from '@/features/photos/api/widgetChoice.queries';
import { useSaveSettings, useSetting } from '@/features/preferences/api/settings.queries';
import { resolveHemisphere } from '@/features/preferences/engine/hemisphere';
import { useMembership, useOpenSubscriptions, useProGate } from '@/features/pro/api/pro.queries';
import { LegalLinks } from '@/features/pro/components/LegalLinks';
import { useCheckout } from '@/features/pro/hooks/useCheckout';
import type { TabProps } from '@/lib/routes';
import { colors, spacing } from '@/lib/tokens';
import { outOf } from '@/lib/words';
import { useServices } from '@/services/context';

import { useHiddenItems } from '../api/library.queries';
import { ProBanner } from '../components/ProBanner';
import { ReindexRow } from '../components/ReindexRow';

export function SettingsScreen({ navigation }: TabProps<'Settings'>): ReactNode {
  const { locale } = useServices();
  const gate = useProGate();
  const checkout = useCheckout(({ kind, message }) => showToast(kind, message));
  const openSubscriptions = useOpenSubscriptions();
  const saveSettings = useSaveSettings();
  const choosePlaceNames = useChoosePlaceNames();

  const isSubscribed = useStore(
    useMembership().store,
    ({ entitlement }) => entitlement.plan === 'quarterly' || entitlement.alsoSubscribed,
  );
  const widgetCount = useWidgetPhotos().data?.length ?? 0;
  const excludedCount = useSetting('excludedAlbumIds').length;
  const hiddenCount = useHiddenItems().data?.length;
  const placeNames = useSetting('placeNames');
  const chosenHemisphere = useSetting('hemisphere');
  const localHemisphere = capitalize(resolveHemisphere('auto', locale.region()));

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.page}>
        <TabTitle title="Settings" />
        <ProBanner />
        {isSubscribed && (
          <ListRow
            icon="card-outline"
            label="Manage subscription"
            opens
            onPress={openSubscriptions}
          />
        )}
        <ListRow
          icon="refresh-outline"
          label="Restore purchases"
          trailing={checkout.isRunning && <ActivityIndicator color={colors.faint} />}
          onPress={() => checkout.run('restore')}
        />
        <ListRow
          icon="grid-outline"
          label="Widget"
          value={outOf(widgetCount, WIDGET_LIMIT)}
          opens
          onPress={() => gate(() => navigation.navigate('WidgetSetup'))}
        />

        <SectionTitle title="Library" />
        <LibraryBanner />
        <ReindexRow />
        <ListRow
          icon="folder-outline"
          label="Excluded albums"
          value={String(excludedCount || 'None')}
          opens
          onPress={() => navigation.navigate('ExcludedAlbums')}
        />
        <ListRow
          icon="eye-off-outline"
          label="Hidden photos"
          value={String(hiddenCount || 'None')}
          opens
          onPress={() => navigation.navigate('HiddenPhotos')}
        />
        <SwitchRow
          icon="location-outline"
          label="Place names"
          detail={PLACE_NAMES_DISCLOSURE}
          isOn={placeNames === 'on'}
          onChange={choosePlaceNames}
        />

        <SectionTitle title="Hemisphere for seasons" />
        <Segments
          options={[
            { value: 'auto', label: `Auto (${localHemisphere})` },
            { value: 'north', label: 'North' },
            { value: 'south', label: 'South' },
          ]}
          chosen={chosenHemisphere}
          onChoose={(hemisphere) => saveSettings({ hemisphere })}
        />

        <View style={styles.foot}>
          <Text variant="caption" color="secondary" style={styles.promise}>
            Tideline {Constants.expoConfig?.version} collects no data.
          </Text>
          <LegalLinks />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  foot: { marginTop: spacing.lg, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  promise: { flex: 1 },
});
