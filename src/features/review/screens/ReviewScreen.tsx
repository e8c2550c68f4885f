import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { TabTitle } from '@/components/ui/TabTitle';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useRestorePhotos } from '@/features/photos/api/decisions.queries';
import { useProGate } from '@/features/pro/api/pro.queries';
import type { TabProps } from '@/lib/routes';
import { spacing } from '@/lib/tokens';
import { countOf, formatNumber } from '@/lib/words';

import { TRASH_NAME, useDeleteMarked, usePendingIds } from '../api/review.queries';
import { MarkedTile } from '../components/MarkedTile';

export function ReviewScreen({ navigation }: TabProps<'Review'>): ReactNode {
  const query = usePendingIds();
  const assetIds = query.data ?? [];
  const { mutate: restore } = useRestorePhotos();
  const deletion = useDeleteMarked();
  const gate = useProGate();

  if (assetIds.length === 0) {
    return (
      <Screen>
        <View style={styles.head}>
          <TabTitle title="Review" />
        </View>
        {query.data ? (
          <Message
            icon="trash-outline"
            title="Nothing to review"
            text="Photos that you mark wait here until you delete or restore them."
          >
            <Button
              label="Sort in Drift"
              onPress={() => gate(() => navigation.navigate('Drift'))}
            />
          </Message>
        ) : (
          <Pending what="your marked photos" query={query} />
        )}
      </Screen>
    );
  }

  return (
    <Screen>
      <View style={styles.head}>
        <TabTitle
          title="Review"
          action={
            <TextButton
              label="Restore all"
              disabled={deletion.isRunning}
              onPress={() => restore(assetIds)}
            />
          }
        />
        <Text variant="small" color="secondary">
          {countOf(assetIds.length, 'photo')} marked for deletion
        </Text>
      </View>
      <FlashList
        data={assetIds}
        numColumns={3}
        keyExtractor={(assetId) => assetId}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: assetId }) => (
          <MarkedTile
            assetId={assetId}
            isLocked={deletion.isRunning}
            onOpen={() =>
              navigation.navigate('Viewer', { assetIds, startId: assetId, isReview: true })
            }
            onRestore={() => restore([assetId])}
          />
        )}
      />
      <View style={styles.foot}>
        <Text variant="caption" color="secondary" centered confined>
          You’ll confirm first. Photos go to {TRASH_NAME}.
        </Text>
        <Button
          kind="danger"
          icon="trash-outline"
          label={`Delete ${formatNumber(assetIds.length)}`}
          busy={deletion.isRunning}
          onPress={() => gate(() => deletion.run(assetIds))}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  foot: { padding: spacing.lg, paddingTop: 10, gap: 10 },
});
