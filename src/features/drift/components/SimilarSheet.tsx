import { chunk, sortBy, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { HeartBadge } from '@/features/photos/components/HeartBadge';
import { Thumbnail } from '@/features/photos/components/Thumbnail';
import { assetIdsOf, isLoved, type Photo } from '@/features/photos/engine/photo';
import { aspectOf } from '@/lib/geometry';
import { haptics } from '@/lib/haptics';
import { SECOND } from '@/lib/time';
import { colors, radii, spacing } from '@/lib/tokens';
import { countOf } from '@/lib/words';

import type { Decision } from '../engine/actions';

interface Props {
  card: Photo;
  /** In time order, the card among them. */
  shots: Photo[];
  onDecide(decisions: Decision[]): void;
  onClose(): void;
}

export function SimilarSheet({ card, shots, onDecide, onClose }: Props): ReactNode {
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
              <Shot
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

interface ShotProps {
  shot: Photo;
  number: number;
  columns: number;
  isKept: boolean;
  onToggle(): void;
}

function Shot({ shot, number, columns, isKept, onToggle }: ShotProps): ReactNode {
  return (
    <Tappable
      role="checkbox"
      aria-label={`Keep shot ${number}`}
      aria-checked={isKept}
      style={[styles.ring, { width: `${100 / columns}%` }, isKept && styles.keptRing]}
      onPress={() => {
        haptics.select();
        onToggle();
      }}
    >
      <Thumbnail assetId={shot.assetId} style={[styles.shot, { aspectRatio: aspectOf(shot) }]}>
        <Tag
          isWhite={isKept}
          icon={isKept ? 'checkmark-circle' : 'trash-outline'}
          label={isKept ? 'Keep' : 'Mark'}
          style={styles.tag}
        />
        {isLoved(shot) && <HeartBadge side="right" edge="top" />}
      </Thumbnail>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg },
  shots: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  ring: {
    padding: 3,
    borderWidth: 2,
    borderColor: colors.raised,
    borderRadius: radii.lg,
  },
  keptRing: { borderColor: colors.white },
  shot: { width: '100%', minHeight: 64, borderRadius: radii.md },
  tag: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  foot: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
});
