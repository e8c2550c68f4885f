import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/features/photos/components/Thumbnail';
import { palettes, radii, spacing } from '@/lib/tokens';
import { dotted, outOf } from '@/lib/words';

import { useDeckProgress } from '../api/drift.queries';
import { deckTitle, type Deck } from '../engine/decks';

interface Props {
  deck: Deck;
  look: 'row' | 'cover' | 'box';
  /** Goes before the count. */
  note?: string;
  isChosen: boolean;
  onChoose(deck: Deck): void;
}

/** Each option counts its own deck, so only those in view cost anything. */
export function DeckOption({ deck, look, note, isChosen, onChoose }: Props): ReactNode {
  const { data: progress } = useDeckProgress(deck);
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      onPress={() => onChoose(deck)}
      style={styles[look]}
    >
      {look !== 'box' && (
        <Thumbnail
          assetId={progress?.coverId}
          style={look === 'cover' ? styles.picture : undefined}
        />
      )}
      <View style={styles.facts}>
        <View style={look === 'row' && styles.oneLine}>
          <View style={styles.name}>
            <Text variant="bodyStrong" confined numberOfLines={1} style={styles.title}>
              {deckTitle(deck)}
            </Text>
            {isChosen && <Icon name="checkmark-circle" size={17} />}
          </View>
          <Text variant="caption" color="secondary" confined numberOfLines={1}>
            {dotted(note, progress ? outOf(progress.sorted, progress.total) : '…')}
          </Text>
        </View>
        <ProgressBar done={progress?.sorted ?? 0} total={progress?.total ?? 0} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 7, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: 116, gap: 6 },
  box: {
    minWidth: 104,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: palettes.dark.hairline,
    borderRadius: radii.md,
  },
  picture: { height: 88, borderRadius: radii.md },
  facts: { flexGrow: 1, flexShrink: 1, gap: 7 },
  oneLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  name: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
