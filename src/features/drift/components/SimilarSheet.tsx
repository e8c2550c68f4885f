import { sortBy, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { HeartBadge } from '@/features/photos/components/HeartBadge';
import { Thumbnail } from '@/features/photos/components/Thumbnail';
import { assetIdsOf, type Photo } from '@/features/photos/engine/photo';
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
    assetIdsOf(
      shots.filter(
        (shot) => shot.id === card.id || shot.isFavorite || shot.isSystemFavorite || shot.isKept,
      ),
    ),
  );
  const marked = shots.length - keptIds.length;
  const times = shots.map((shot) => shot.createdAt);
  const seconds = Math.max(1, Math.round((Math.max(...times) - Math.min(...times)) / SECOND));

  function decide(ids: string[]): void {
    const cardFirst = sortBy(shots, [(shot) => shot.id !== card.id]);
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
      <Text variant="small" color="secondary" centered confined>
        {shots.length} shots in {countOf(seconds, 'second')}. Tap the ones to keep.
      </Text>
      <FlatList
        data={shots}
        numColumns={2}
        keyExtractor={(shot) => shot.assetId}
        contentContainerStyle={styles.shots}
        renderItem={({ item: shot, index }) => {
          const isKept = keptIds.includes(shot.assetId);
          return (
            <Tappable
              role="checkbox"
              aria-label={`Keep shot ${index + 1}`}
              aria-checked={isKept}
              style={[styles.ring, isKept && styles.keptRing]}
              onPress={() => {
                haptics.select();
                setKeptIds((ids) => xor(ids, [shot.assetId]));
              }}
            >
              <Thumbnail
                assetId={shot.assetId}
                style={[styles.shot, { aspectRatio: aspectOf(shot) }]}
              >
                <Tag
                  isWhite={isKept}
                  icon={isKept ? 'checkmark-circle' : 'trash-outline'}
                  label={isKept ? 'Keep' : 'Mark'}
                  style={styles.tag}
                />
                {(shot.isFavorite || shot.isSystemFavorite) && <HeartBadge side="right" />}
              </Thumbnail>
            </Tappable>
          );
        }}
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

const styles = StyleSheet.create({
  shots: { padding: spacing.md },
  ring: {
    width: '50%',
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
