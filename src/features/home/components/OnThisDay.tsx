import { clamp, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { PhotoTile } from '@/features/photos/components/PhotoTile';
import { useOpenDay } from '@/features/photos/hooks/useOpenDay';
import type { YearGroup } from '@/features/recommendations/engine/onThisDay';
import { monthAndDate } from '@/lib/dayLabels';
import type { Day } from '@/lib/days';
import { colors, radii, spacing } from '@/lib/tokens';

const RESTING_HEIGHT = 80;
const OPEN_HEIGHT = 132;
const NARROWEST_TILE = 94;
const WIDEST_TILE = 230;

interface Props {
  today: Day;
  years: YearGroup[];
  /** 0 with the panel at rest, 1 with it open. */
  openness: SharedValue<number>;
}

export function OnThisDay({ today, years, openness }: Props): ReactNode {
  // A few photos share the width, in place of leaving most of the panel blank.
  const room = useSafeAreaFrame().width - (years.length + 1) * spacing.lg;
  const tileWidth = clamp(
    room / sumBy(years, ({ photos }) => photos.length) - 2,
    NARROWEST_TILE,
    WIDEST_TILE,
  );
  return (
    <View>
      <SectionTitle title="On this day" note={monthAndDate(today)} style={styles.title} />
      <FlatList
        horizontal
        testID="on this day"
        data={years}
        keyExtractor={({ year }) => String(year)}
        renderItem={({ item }) => <Year group={item} tileWidth={tileWidth} openness={openness} />}
        initialNumToRender={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.years}
      />
    </View>
  );
}

interface YearProps extends Pick<Props, 'openness'> {
  group: YearGroup;
  tileWidth: number;
}

function Year({ group, tileWidth, openness }: YearProps): ReactNode {
  const { year, days, place, photos, hasMore } = group;
  const openDay = useOpenDay();
  // The window grows and the tiles don't, because a resized image is loaded again.
  const growth = useAnimatedStyle(() => ({
    height: interpolate(openness.get(), [0, 1], [RESTING_HEIGHT, OPEN_HEIGHT], 'clamp'),
  }));

  return (
    <View style={styles.year}>
      <View style={styles.label}>
        <Text role="heading" variant="heading" confined>
          {year}
        </Text>
        <Text variant="small" color="secondary" confined numberOfLines={1} style={styles.place}>
          {place}
        </Text>
      </View>
      <Animated.View style={[styles.window, growth]}>
        {photos.map((photo) => (
          <PhotoTile
            key={photo.assetId}
            photo={photo}
            style={[styles.tile, { width: tileWidth }]}
          />
        ))}
        {hasMore && (
          <Tappable
            aria-label={`See all from ${year}`}
            onPress={() => openDay(days)}
            style={[styles.tile, styles.seeAll]}
          >
            <Icon name="arrow-forward" />
            <Text variant="captionStrong" confined>
              See all
            </Text>
          </Tappable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 2, marginBottom: spacing.xs },
  strip: { marginHorizontal: -spacing.lg },
  years: { paddingHorizontal: spacing.lg, gap: spacing.lg },
  year: { paddingTop: 30 },
  // Out of the flow, so that a long place name can't widen its year.
  label: {
    position: 'absolute',
    top: 2,
    left: 0,
    right: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
  },
  place: { flex: 1 },
  window: {
    borderRadius: radii.xs,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  tile: { width: NARROWEST_TILE, height: OPEN_HEIGHT },
  seeAll: {
    backgroundColor: colors.fill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
