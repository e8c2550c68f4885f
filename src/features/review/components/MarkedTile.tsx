import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { usePhoto } from '@/features/photos/api/photos.queries';
import { HeartBadge } from '@/features/photos/components/HeartBadge';
import { Thumbnail } from '@/features/photos/components/Thumbnail';
import { isLoved } from '@/features/photos/engine/photo';
import { describePhoto } from '@/features/photos/engine/photoLabels';
import { palettes, radii, spacing } from '@/lib/tokens';

interface Props {
  assetId: string;
  isLocked: boolean;
  onOpen(): void;
  onRestore(): void;
}

/** Reads its own photo, so that 5,000 marks cost only their ids. */
export function MarkedTile({ assetId, isLocked, onOpen, onRestore }: Props): ReactNode {
  const { data: photo } = usePhoto(assetId);
  const wearsHeart = photo && isLoved(photo);
  const name = photo ? describePhoto(photo) : 'Photo';
  return (
    <View style={styles.cell}>
      <Tappable
        aria-label={wearsHeart ? `${name}, a favorite` : name}
        disabled={isLocked}
        onPress={onOpen}
      >
        <Thumbnail assetId={assetId} style={styles.picture}>
          {wearsHeart && <HeartBadge />}
        </Thumbnail>
      </Tappable>
      <Tappable
        aria-label={`Restore ${name}`}
        disabled={isLocked}
        onPress={onRestore}
        style={styles.target}
      >
        <View style={styles.pill}>
          <Icon name="arrow-undo-outline" size={16} />
          <Text variant="smallMedium" maxFontSizeMultiplier={1.1}>
            Restore
          </Text>
        </View>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: 1, paddingBottom: 10 },
  picture: { aspectRatio: 0.68 },
  target: { paddingVertical: 10, alignItems: 'center' },
  pill: {
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: palettes.light.outline,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
