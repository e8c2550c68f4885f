import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiscButton } from '@/components/ui/DiscButton';
import { Headline } from '@/components/ui/Headline';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { PhotoImage } from '@/features/photos/components/PhotoImage';
import { PhotoTile } from '@/features/photos/components/PhotoTile';
import type { Photo } from '@/features/photos/engine/photo';
import type { Story } from '@/features/recommendations/api/today.api';
import { bestOfEachPart } from '@/features/recommendations/engine/picking';
import { radii, shade, spacing } from '@/lib/tokens';
import { countOf } from '@/lib/words';

import { useOpenStory } from '../hooks/useOpenStory';

const MOSAIC_TILES = 6;

export function TodaysCollection({ story }: { story: Story }): ReactNode {
  const openStory = useOpenStory();
  // Newest first: the lead becomes the cover, and the grid under it starts with the oldest.
  const tiles = bestOfEachPart(story.photos, MOSAIC_TILES).reverse();
  const open = (): void => openStory(story, tiles[0]);
  const beyond = story.photos.length - MOSAIC_TILES + 1;

  function tile(photo: Photo): ReactNode {
    if (photo !== tiles.at(-1) || beyond < 2)
      return <PhotoTile key={photo.assetId} photo={photo} style={styles.fill} />;
    return (
      <Tappable
        key={photo.assetId}
        aria-label={`See ${beyond} more`}
        onPress={open}
        style={styles.fill}
      >
        <PhotoImage assetId={photo.assetId} />
        <View style={styles.more}>
          <Text variant="title" color="inverse" confined>
            +{beyond}
          </Text>
        </View>
      </Tappable>
    );
  }

  return (
    <View testID="today’s collection">
      <SectionTitle
        title="Today’s collection"
        note={countOf(story.photos.length, 'photo')}
        style={styles.title}
      />
      <View style={styles.head}>
        <View style={styles.fill}>
          <Headline size={28} title={story.title} />
          <Text variant="small" color="secondary">
            {story.reason}
          </Text>
        </View>
        <DiscButton icon="arrow-forward" label="Open today’s collection" onPress={open} />
      </View>
      <View style={styles.mosaic}>
        <View style={[styles.row, { aspectRatio: 3 / 2 }]}>
          <View style={styles.lead}>{tiles.slice(0, 1).map(tile)}</View>
          {tiles.length > 1 && <View style={styles.column}>{tiles.slice(1, 3).map(tile)}</View>}
        </View>
        {tiles.length > 3 && (
          <View style={[styles.row, { aspectRatio: 3 }]}>{tiles.slice(3).map(tile)}</View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 2, marginBottom: spacing.xs },
  head: { marginBottom: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mosaic: { borderRadius: radii.lg, overflow: 'hidden', gap: 2 },
  row: { width: '100%', flexDirection: 'row', gap: 2 },
  // The basis stands for the gap that a tile two columns wide spans.
  lead: { flexGrow: 2, flexBasis: 2 },
  column: { flex: 1, gap: 2 },
  fill: { flex: 1 },
  more: { flex: 1, backgroundColor: shade(0.55), alignItems: 'center', justifyContent: 'center' },
});
