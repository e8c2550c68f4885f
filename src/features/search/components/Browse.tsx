import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ListRow } from '@/components/ui/ListRow';
import { Scrim } from '@/components/ui/Scrim';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Thumbnail } from '@/features/photos/components/Thumbnail';
import type { SearchChips } from '@/lib/routes';
import { fonts, radii, spacing } from '@/lib/tokens';
import { countOf } from '@/lib/words';

import { PlaceNamesNote } from './PlaceNamesNote';
import type { Shelves } from '../api/search.api';
import { cityChoices } from '../engine/places';

const PLACE_COLUMNS = 3;
const PLACES_SHOWN = 6;

interface Props {
  shelves: Shelves;
  onChoose(chips: SearchChips): void;
  onFavorites(): void;
  onAllPlaces(): void;
}

/** The user's own places, years and favorites, to start from. */
export function Browse({
  shelves: { places, years, favorites },
  onChoose,
  onFavorites,
  onAllPlaces,
}: Props): ReactNode {
  const room = useSafeAreaFrame().width - 2 * spacing.lg - (PLACE_COLUMNS - 1) * spacing.sm;
  const width = Math.floor(room / PLACE_COLUMNS);
  const cities = cityChoices(places);
  const covered = cities.filter((city) => city.coverId).slice(0, PLACES_SHOWN);

  return (
    <ScrollView
      contentContainerStyle={styles.page}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      {favorites && (
        <ListRow
          leading={<Thumbnail assetId={favorites.coverId} icon="heart" />}
          label="Favorites"
          value={countOf(favorites.count, 'photo')}
          opens
          onPress={onFavorites}
        />
      )}

      <SectionTitle
        title="Places"
        action={
          cities.length > 0 && (
            <TextButton
              quiet
              label={`See all ${cities.length}`}
              aria-label="See all places"
              onPress={onAllPlaces}
            />
          )
        }
      />
      <PlaceNamesNote hasPlaces={places.length > 0} />
      <View style={styles.places}>
        {covered.map(({ key, name, placeIds, count, coverId }) => (
          <Tappable
            key={key}
            onPress={() => onChoose({ place: { name, placeIds } })}
            style={{ width }}
          >
            <Thumbnail assetId={coverId} style={styles.placeCover} />
            <Text variant="smallStrong" confined numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color="secondary" confined>
              {countOf(count, 'photo')}
            </Text>
          </Tappable>
        ))}
      </View>

      {years.length > 0 && <SectionTitle title="Years" note={countOf(years.length, 'year')} />}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.rail}
        contentContainerStyle={styles.years}
      >
        {years.map(({ year, count, coverId }) => (
          <Tappable
            key={year}
            aria-label={`${year}, ${countOf(count, 'photo')}`}
            onPress={() => onChoose({ years: { from: year, to: year } })}
          >
            <Thumbnail assetId={coverId} style={styles.yearCover}>
              <Scrim edge="bottom" height="65%" opacity={0.62} />
              <Text color="inverse" allowFontScaling={false} style={styles.year}>
                {year}
              </Text>
            </Thumbnail>
          </Tappable>
        ))}
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  places: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  placeCover: { aspectRatio: 0.92, marginBottom: 6, borderRadius: radii.md },
  rail: { marginHorizontal: -spacing.lg },
  years: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  yearCover: { width: 104, height: 112, borderRadius: radii.md },
  year: {
    position: 'absolute',
    left: 10,
    bottom: 4,
    fontFamily: fonts.serifItalic,
    fontSize: 30,
    lineHeight: 38,
  },
});
