import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/ui/Wordmark';
import { useIndexedCount } from '@/features/indexing/api/indexing.queries';
import { LibraryBanner } from '@/features/indexing/components/LibraryBanner';
import { useStackNavigation } from '@/lib/routes';
import { spacing } from '@/lib/tokens';

import { IndexingNote } from './IndexingNote';

export function EmptyHome(): ReactNode {
  const navigation = useStackNavigation();
  const indexed = useIndexedCount();
  return (
    <Screen>
      <View style={styles.head}>
        <Wordmark />
        <LibraryBanner />
      </View>
      {indexed === 0 && (
        <Message
          icon="images-outline"
          title="No photos yet"
          text="Take or add a few, and Tideline will start bringing them back."
        />
      )}
      {!!indexed && (
        <Message
          icon="eye-off-outline"
          title="Nothing to show here"
          text="Screenshots and photos that are undated, hidden, excluded or marked stay off Home."
        >
          <Button
            label="Go to Settings"
            onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
          />
        </Message>
      )}
      <IndexingNote />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { padding: spacing.lg, paddingTop: 14, gap: spacing.sm },
});
