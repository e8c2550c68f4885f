import { chunk, sortBy, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { assetIdsOf, isLoved, type Photo } from '@/features/photos/engine/photo';
import { useStackNavigation } from '@/lib/routes';
import { SECOND } from '@/lib/time';
import { spacing } from '@/lib/tokens';
import { countOf } from '@/lib/words';

import { ComparedShot } from './ComparedShot';
import type { Decision } from '../engine/actions';

interface Props {
  card: Photo;
  /** In time order, the card among them. */
  shots: Photo[];
  onDecide(decisions: Decision[]): void;
  onClose(): void;
}

export function SimilarSheet({ card, shots, onDecide, onClose }: Props): ReactNode {
  const navigation = useStackNavigation();
  const [keptIds, setKeptIds] = useState(() =>
    assetIdsOf(shots.filter((shot) => shot.id === card.id || isLoved(shot) || shot.isKept)),
  );
  const cardFirst = sortBy(shots, [(shot) => shot.id !== card.id]);
  const marked = shots.length - keptIds.length;
  const times = shots.map((shot) => shot.createdAt);
  const duration = Math.max(...times) - Math.min(...times);
  const seconds = Math.round(duration / SECOND) || 1;

  function decide(ids: string[]): void {
    onDecide(
      cardFirst.map(({ assetId }) => ({
        assetId,
        action: ids.includes(assetId) ? 'keep' : 'markDelete',
      })),
    );
    onClose();
  }

  return (
    <Sheet title="Similar shots" height="86%" onClose={onClose}>
      <Text variant="small" color="secondary" centered confined style={styles.note}>
        {shots.length} shots in {countOf(seconds, 'second')}. Tap the ones to keep.
      </Text>
      <FlatList
        data={rowsOf(cardFirst)}
        contentContainerStyle={styles.shots}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.shots.map((shot) => (
              <ComparedShot
                onZoom={() =>
                  navigation.navigate('Viewer', {
                    assetIds: assetIdsOf(cardFirst),
                    startId: shot.assetId,
                  })
                }
                key={shot.assetId}
                shot={shot}
                number={cardFirst.indexOf(shot) + 1}
                columns={row.columns}
                isKept={keptIds.includes(shot.assetId)}
                onToggle={() => setKeptIds((ids) => xor(ids, [shot.assetId]))}
              />
            ))}
          </View>
        )}
      />
      <View style={styles.foot}>
        <Text variant="caption" color="secondary" centered confined>
          Marked photos wait in Review. Nothing is deleted yet.
        </Text>
        {marked > 0 && (
          <Button
            label={
              keptIds.length > 0 ? `Keep ${keptIds.length}, mark ${marked}` : `Mark all ${marked}`
            }
            onPress={() => decide(keptIds)}
          />
        )}
        <Button
          kind={marked > 0 ? 'plain' : 'primary'}
          label={`Keep all ${shots.length}`}
          onPress={() => decide(assetIdsOf(shots))}
        />
      </View>
    </Sheet>
  );
}

/** Two to a row. Upright shots after the first two go three to a row, so that five fit at once. */
function rowsOf(shots: Photo[]): { shots: Photo[]; columns: number }[] {
  const columns = shots[0]?.orientation === 'portrait' ? 3 : 2;
  const rest = chunk(shots.slice(2), columns).map((row) => ({ shots: row, columns }));
  return [{ shots: shots.slice(0, 2), columns: 2 }, ...rest];
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg },
  shots: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  foot: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
});
