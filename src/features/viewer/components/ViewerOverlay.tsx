import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiscButton } from '@/components/ui/DiscButton';
import { FadeIn } from '@/components/ui/FadeIn';
import { Scrim } from '@/components/ui/Scrim';
import { Text } from '@/components/ui/Text';
import { useRestorePhotos, useToggleFavorite } from '@/features/photos/api/decisions.queries';
import { usePhoto } from '@/features/photos/api/photos.queries';
import { dateOf, shortPlace } from '@/features/photos/engine/photoLabels';
import { useSharePhoto } from '@/features/photos/hooks/useSharePhoto';
import { useIsUnlocked, useProGate } from '@/features/pro/api/pro.queries';
import { useStackNavigation } from '@/lib/routes';
import { colors, spacing, TOUCH_TARGET } from '@/lib/tokens';
import { dotted } from '@/lib/words';

const DISC = { discStyle: { backgroundColor: colors.raised }, showsLabel: true };

interface HeaderProps {
  assetId: string;
  /** "2 of 8", when there is more than one. */
  counter: string | null;
  onClose(): void;
}

export function ViewerHeader({ assetId, counter, onClose }: HeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { data: photo } = usePhoto(assetId);
  return (
    <FadeIn>
      <Scrim edge="top" height={top + 110} opacity={0.7} hold={0.6} />
      <View style={[styles.top, { marginTop: top + spacing.xs }]}>
        <DiscButton icon="close" label="Close" discStyle={DISC.discStyle} onPress={onClose} />
        <View style={styles.caption}>
          <Text variant="bodyStrong" confined>
            {photo && dateOf(photo)}
          </Text>
          <Text variant="fine" confined numberOfLines={1}>
            {dotted(photo && shortPlace(photo), counter)}
          </Text>
        </View>
      </View>
    </FadeIn>
  );
}

export function ViewerFooter({
  assetId,
  isReview,
}: {
  assetId: string;
  isReview: boolean;
}): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { mutate: restore } = useRestorePhotos();
  return (
    <FadeIn>
      <Scrim edge="bottom" height={bottom + 130} opacity={0.7} />
      <View style={[styles.actions, { marginBottom: bottom + spacing.md }]}>
        {isReview ? (
          <DiscButton
            {...DISC}
            icon="arrow-undo-outline"
            label="Restore"
            onPress={() => restore([assetId])}
          />
        ) : (
          <PhotoActions assetId={assetId} />
        )}
      </View>
    </FadeIn>
  );
}

function PhotoActions({ assetId }: { assetId: string }): ReactNode {
  const { data: photo } = usePhoto(assetId);
  const navigation = useStackNavigation();
  const gate = useProGate();
  const toggleFavorite = useToggleFavorite({ mayJoinWidget: useIsUnlocked() });
  const { share, isSharing } = useSharePhoto();
  const isFavorite = photo?.isFavorite ?? false;
  return (
    <>
      <DiscButton
        {...DISC}
        icon={isFavorite ? 'heart' : 'heart-outline'}
        iconColor={isFavorite ? colors.heart : undefined}
        label="Favorite"
        aria-selected={isFavorite}
        onPress={() => photo && toggleFavorite(photo)}
      />
      <DiscButton
        {...DISC}
        icon="image-outline"
        label="Make Card"
        onPress={() => gate(() => navigation.navigate('CardEditor', { assetId }))}
      />
      <DiscButton
        {...DISC}
        icon="share-outline"
        label="Share"
        disabled={isSharing}
        onPress={() => share(assetId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { marginHorizontal: spacing.lg, flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, marginRight: TOUCH_TARGET, alignItems: 'center' },
  actions: { flexDirection: 'row', justifyContent: 'center', gap: 46 },
});
