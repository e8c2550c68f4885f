import { isEqual, orderBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/features/photos/components/Thumbnail';
import type { SearchChips } from '@/lib/routes';
import { spacing } from '@/lib/tokens';
import { formatNumber } from '@/lib/words';

import { PlaceNamesNote } from './PlaceNamesNote';
import { LONGEST_QUERY } from '../engine/criteria';
import { cityChoices, countryChoices, filterChoices, type PlaceCount } from '../engine/places';

interface Props {
  places: PlaceCount[];
  chosen: SearchChips['place'];
  onChoose(place: SearchChips['place']): void;
}

export function PlaceList({ places, chosen, onChoose }: Props): ReactNode {
  const [text, setText] = useState('');
  const choices = orderBy([...cityChoices(places), ...countryChoices(places)], ['count'], ['desc']);
  return (
    <>
      <View style={styles.head}>
        <Field
          searches
          aria-label="Filter places"
          placeholder="City or country"
          maxLength={LONGEST_QUERY}
          value={text}
          onChangeText={setText}
        />
        <PlaceNamesNote hasPlaces={places.length > 0} />
      </View>
      <FlatList
        data={filterChoices(choices, text)}
        contentContainerStyle={styles.list}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <ChoiceRow label="Any place" isChosen={!chosen} onChoose={() => onChoose(undefined)} />
        }
        ListEmptyComponent={
          <Text color="secondary" centered style={styles.none}>
            {choices.length > 0 && 'No place matches.'}
          </Text>
        }
        renderItem={({ item: { name, detail, placeIds, count, coverId } }) => (
          <ChoiceRow
            leading={<Thumbnail assetId={coverId} icon="location-outline" />}
            label={name}
            detail={detail}
            value={formatNumber(count)}
            isChosen={isEqual(chosen, { name, placeIds })}
            onChoose={() => onChoose({ name, placeIds })}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
  none: { padding: spacing.xl },
});
