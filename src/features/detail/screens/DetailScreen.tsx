import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { DiscButton } from '@/components/ui/DiscButton';
import { Headline } from '@/components/ui/Headline';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { usePhoto } from '@/features/photos/api/photos.queries';
import { AbsentPhoto } from '@/features/photos/components/AbsentPhoto';
import { LargePhoto } from '@/features/photos/components/LargePhoto';
import { PhotoTile } from '@/features/photos/components/PhotoTile';
import type { Photo } from '@/features/photos/engine/photo';
import { describePhoto, photoTitle } from '@/features/photos/engine/photoLabels';
import { useRecordShown } from '@/features/photos/hooks/useRecordShown';
import { useSharePhoto } from '@/features/photos/hooks/useSharePhoto';
import { useHemisphere } from '@/features/preferences/api/settings.queries';
import { ageLabel, clockTime, fullDate, weekdayName } from '@/lib/dayLabels';
import { monthOf } from '@/lib/days';
import { fitWithin } from '@/lib/geometry';
import { useStackNavigation, type StackProps } from '@/lib/routes';
import { seasonOf } from '@/lib/seasons';
import { colors, radii, spacing } from '@/lib/tokens';
import { dotted } from '@/lib/words';
import { useToday } from '@/services/context';

import { useMoreLikeThis } from '../api/detail.queries';
import { ActionCells } from '../components/ActionCells';
import { DetailRows } from '../components/DetailRows';

/** Leaves room for every action without scrolling. */
const PHOTO_SHARE_OF_HEIGHT = 0.46;

export function DetailScreen({ route }: StackProps<'Detail'>): ReactNode {
  const query = usePhoto(route.params.assetId);
  const photo = query.data;
  const { share, isSharing } = useSharePhoto();
  return (
    <Screen clears="both">
      <TopBar
        action={
          photo && (
            <DiscButton
              bare
              icon="share-outline"
              label="Share"
              disabled={isSharing}
              onPress={() => share(photo.assetId)}
            />
          )
        }
      />
      {photo ? <PhotoFacts key={photo.assetId} photo={photo} /> : <AbsentPhoto query={query} />}
    </Screen>
  );
}

function PhotoFacts({ photo }: { photo: Photo }): ReactNode {
  const { assetId, day, minuteOfDay } = photo;
  const navigation = useStackNavigation();
  const { width, height } = useSafeAreaFrame();
  const today = useToday();
  const hemisphere = useHemisphere();
  const lookalikes = useMoreLikeThis(photo);
  useRecordShown(assetId);

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Tappable
        aria-label={`${describePhoto(photo)}. View full screen`}
        onPress={() => navigation.navigate('Viewer', { assetIds: [assetId], startId: assetId })}
        style={styles.mount}
      >
        <LargePhoto
          assetId={assetId}
          style={fitWithin(photo, { width, height: height * PHOTO_SHARE_OF_HEIGHT })}
        />
      </Tappable>

      <View style={styles.facts}>
        <Headline size={28} title={photoTitle(photo)} />
        {day !== null && (
          <Text variant="bodyMedium">
            {dotted(
              `${weekdayName(day)}, ${fullDate(day)}`,
              minuteOfDay !== null && clockTime(minuteOfDay),
            )}
          </Text>
        )}
        <Text variant="small" color="secondary">
          {dotted(
            day && capitalize(seasonOf(monthOf(day), hemisphere)),
            capitalize(photo.orientation),
            day && ageLabel(day, today),
          )}
        </Text>
      </View>

      <ActionCells photo={photo} />
      <View style={styles.gutter}>
        <DetailRows photo={photo} />
        {lookalikes.length > 0 && <SectionTitle title="More like this" />}
      </View>
      <ScrollView
        horizontal
        testID="more like this"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {lookalikes.map((other) => (
          <PhotoTile key={other.assetId} photo={other} style={styles.tile} />
        ))}
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: spacing.lg, overflow: 'hidden' },
  mount: { backgroundColor: colors.fill, alignItems: 'center' },
  facts: { padding: spacing.lg, paddingTop: 14, gap: 3 },
  gutter: { paddingHorizontal: spacing.lg },
  strip: { paddingHorizontal: spacing.lg, gap: 2 },
  tile: { width: 100, height: 100, borderRadius: radii.xs },
});
