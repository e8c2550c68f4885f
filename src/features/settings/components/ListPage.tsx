import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { spacing } from '@/lib/tokens';

interface Props<Item> {
  title: string;
  intro: string;
  query: UseQueryResult<Item[]>;
  keyOf(item: Item): string;
  renderRow(item: Item): ReactElement;
  empty: ReactNode;
  /** Stays at the foot. */
  children?: ReactNode;
}

export function ListPage<Item>({
  title,
  intro,
  query,
  keyOf,
  renderRow,
  empty,
  children,
}: Props<Item>): ReactNode {
  const items = query.data;
  return (
    <Screen clears="both">
      <TopBar title={title} />
      {!items && <Pending what="this list" query={query} />}
      {items?.length === 0 && empty}
      {!!items?.length && (
        <FlatList
          data={items}
          keyExtractor={keyOf}
          renderItem={({ item }) => renderRow(item)}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Text variant="small" color="secondary" style={styles.intro}>
              {intro}
            </Text>
          }
        />
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xl },
  intro: { marginVertical: spacing.md },
});
