import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiscButton } from '@/components/ui/DiscButton';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { HeartBadge } from '@/features/photos/components/HeartBadge';
import { Thumbnail } from '@/features/photos/components/Thumbnail';
import { isLoved, type Photo } from '@/features/photos/engine/photo';
import { aspectOf } from '@/lib/geometry';
import { haptics } from '@/lib/haptics';
import { colors, radii, shade, spacing } from '@/lib/tokens';

interface Props {
  shot: Photo;
  number: number;
  /** In its row. */
  columns: number;
  isKept: boolean;
  onToggle(): void;
  onZoom(): void;
}

export function ComparedShot({
  shot,
  number,
  columns,
  isKept,
  onToggle,
  onZoom,
}: Props): ReactNode {
  return (
    <View style={[styles.ring, { width: `${100 / columns}%` }, isKept && styles.keptRing]}>
      <Tappable
        role="checkbox"
        aria-label={`Keep shot ${number}`}
        aria-checked={isKept}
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
          {isLoved(shot) && <HeartBadge edge="top" />}
        </Thumbnail>
      </Tappable>
      <View style={styles.zoom}>
        <DiscButton
          icon="expand-outline"
          label={`View shot ${number} full screen`}
          discStyle={styles.zoomDisc}
          onPress={onZoom}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 3, borderWidth: 2, borderColor: colors.raised, borderRadius: radii.lg },
  keptRing: { borderColor: colors.white },
  shot: { width: '100%', minHeight: 64, borderRadius: radii.md },
  tag: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  zoom: { position: 'absolute', top: 2, right: 2 },
  zoomDisc: { backgroundColor: shade(0.6), transform: [{ scale: 0.68 }] },
});
