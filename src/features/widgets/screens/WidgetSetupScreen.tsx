import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Message } from '@/components/ui/Message';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Segments } from '@/components/ui/Segments';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TopBar } from '@/components/ui/TopBar';
import { WIDGET_LIMIT } from '@/features/photos/api/favorites.api';
import { useSetInWidget, useWidgetPhotos } from '@/features/photos/api/widgetChoice.queries';
import { Thumbnail } from '@/features/photos/components/Thumbnail';
import { dateOf, shortPlace } from '@/features/photos/engine/photoLabels';
import { useSaveSettings, useSetting } from '@/features/preferences/api/settings.queries';
import { useProGate } from '@/features/pro/api/pro.queries';
import { wallTime } from '@/lib/time';
import { spacing } from '@/lib/tokens';
import { outOf } from '@/lib/words';
import { useServices } from '@/services/context';

import { useWidgetCandidates } from '../api/widgets.queries';
import { WidgetPreview } from '../components/WidgetPreview';
import { photoOnShow } from '../engine/rotation';

export function WidgetSetupScreen(): ReactNode {
  const { clock } = useServices();
  const favorites = useWidgetCandidates();
  const { data: chosen = [] } = useWidgetPhotos();
  const interval = useSetting('widgetInterval');
  const saveSettings = useSaveSettings();
  const setInWidget = useSetInWidget();
  const gate = useProGate();

  return (
    <Screen clears="both">
      <TopBar title="Widget" />
      <FlashList
        data={favorites.data}
        keyExtractor={(photo) => photo.assetId}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <WidgetPreview
              photo={photoOnShow(chosen, interval, wallTime(clock.now(), clock.timeZone()))}
            />
            <SectionTitle title="Change photo" />
            <Segments
              options={[
                { value: 'hourly', label: 'Hourly' },
                { value: 'daily', label: 'Daily' },
              ]}
              chosen={interval}
              onChoose={(widgetInterval) => gate(() => saveSettings({ widgetInterval }))}
            />
            <SectionTitle
              title="Favorites in the widget"
              note={outOf(chosen.length, WIDGET_LIMIT)}
            />
          </>
        }
        ListEmptyComponent={
          favorites.data ? (
            <Message
              icon="heart-outline"
              title="No favorites yet"
              text="Tap the heart on a photo, or swipe up in Drift."
            />
          ) : (
            <Pending what="your favorites" query={favorites} />
          )
        }
        renderItem={({ item: photo }) => (
          <SwitchRow
            leading={<Thumbnail assetId={photo.assetId} />}
            label={shortPlace(photo) ?? 'Photo'}
            detail={dateOf(photo)}
            isOn={chosen.some(({ id }) => id === photo.id)}
            onChange={(isWanted) => gate(() => setInWidget({ assetId: photo.assetId, isWanted }))}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.xl } });
