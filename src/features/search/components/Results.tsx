import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Pending } from '@/components/ui/Pending';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { PhotoGrid } from '@/features/photos/components/PhotoGrid';
import type { GridRow } from '@/features/photos/engine/gridRows';
import type { PhotoFilter } from '@/lib/photoFilter';
import { palettes, spacing } from '@/lib/tokens';
import { countOf } from '@/lib/words';

import { useResults } from '../api/search.queries';

interface Props {
  /** What was asked, in words. A new question starts at the top. */
  question: string;
  filter: PhotoFilter;
  onClear(): void;
}

export function Results({ question, filter, onClear }: Props): ReactNode {
  const query = useResults(filter);
  const grid = useRef<FlashListRef<GridRow>>(null);
  useEffect(() => grid.current?.scrollToOffset({ offset: 0, animated: false }), [question]);

  if (!query.data) return <Pending what="the results" query={query} />;
  if (query.data.total === 0) {
    return (
      <Message
        icon="search-outline"
        title="No photos match"
        text="Try another word, or fewer filters."
      >
        <Button label="Clear filters" onPress={onClear} />
      </Message>
    );
  }
  return (
    <>
      <View aria-live="polite" style={styles.summary}>
        <Text variant="small" color="secondary" confined style={styles.count}>
          <Text variant="smallStrong" confined>
            {countOf(query.data.total, 'photo')}
          </Text>{' '}
          · Newest first
        </Text>
        <TextButton label="Clear filters" onPress={onClear} />
      </View>
      <PhotoGrid ref={grid} query={query} groupBy="year" headingOf={(year) => year} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    marginHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: palettes.light.hairline,
    flexDirection: 'row',
    alignItems: 'center',
  },
  count: { flex: 1 },
});
