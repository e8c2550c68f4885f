import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Pending } from '@/components/ui/Pending';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { spacing } from '@/lib/tokens';
import { countOf } from '@/lib/words';

import { PhotoTile } from './PhotoTile';
import { groupKeyOf, type Listing } from '../api/pages.api';
import type { Listed } from '../api/photos.queries';
import { GRID_GAP, gridRows, spreadSize, tileSize, type GridRow } from '../engine/gridRows';

interface Props extends Pick<FlashListProps<GridRow>, 'ListHeaderComponent' | 'onScroll'> {
  ref?: Ref<FlashListRef<GridRow>>;
  query: UseInfiniteQueryResult<Listed>;
  groupBy: Listing['groupBy'];
  headingOf(group: string): string;
}

export function PhotoGrid({ query, groupBy, headingOf, ...listProps }: Props): ReactNode {
  const { width } = useSafeAreaFrame();
  const { data: listed, fetchNextPage, hasNextPage, isFetching, error } = query;

  // Asking for a page would cancel a refetch that is under way, so the wish waits for its turn.
  const lastId = listed?.photos.at(-1)?.id;
  const [reachedId, setReachedId] = useState<number>();
  const needsPage = reachedId === lastId && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (needsPage) void fetchNextPage();
  }, [needsPage, fetchNextPage]);

  return (
    <FlashList
      {...listProps}
      testID="photo grid"
      data={gridRows(listed?.photos ?? [], (photo) => groupKeyOf(photo, groupBy))}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === 'heading' ? (
          <SectionTitle
            variant="heading"
            title={row.group ? headingOf(row.group) : 'No date'}
            note={countOf(listed?.counts[row.group] ?? 0, 'photo')}
            style={styles.heading}
          />
        ) : (
          <View style={styles.row}>
            {/* Keyed by column, so that a recycled row keeps its views. */}
            {row.photos.map((photo, column) => (
              <PhotoTile
                key={column}
                photo={photo}
                style={
                  groupBy === 'day' && row.isShortGroup
                    ? spreadSize(photo, row.photos, width)
                    : tileSize(width)
                }
              />
            ))}
          </View>
        )
      }
      ListFooterComponent={error && <Pending what="more photos" query={query} />}
      onEndReached={() => setReachedId(lastId)}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 14, paddingHorizontal: spacing.lg },
  row: { paddingBottom: GRID_GAP, flexDirection: 'row', gap: GRID_GAP },
});
