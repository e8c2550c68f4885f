import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Headline } from '@/components/ui/Headline';
import { Scrim } from '@/components/ui/Scrim';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { ToneContext } from '@/components/ui/tone';
import { PhotoImage } from '@/features/photos/components/PhotoImage';
import type { Suggestion } from '@/features/recommendations/api/today.api';
import { yearOf } from '@/lib/days';
import { colors, radii, spacing } from '@/lib/tokens';

import { useOpenStory } from '../hooks/useOpenStory';

export function Suggestions({ suggestions }: { suggestions: Suggestion[] }): ReactNode {
  // The second and third share a row. A pair of covers needs a whole one, so it goes last.
  const [singles, pairs] = partition(suggestions, ({ covers }) => covers.length === 1);
  const halves = singles.length >= 3 ? singles.slice(1, 3) : [];
  return (
    <View testID="suggestions">
      <SectionTitle title="More to rediscover" style={styles.title} />
      <ToneContext value="dark">
        <View style={styles.cards}>
          {[...singles, ...pairs].map((suggestion) => (
            <CoverCard
              key={suggestion.kind}
              suggestion={suggestion}
              isHalf={halves.includes(suggestion)}
            />
          ))}
        </View>
      </ToneContext>
    </View>
  );
}

function CoverCard({ suggestion, isHalf }: { suggestion: Suggestion; isHalf: boolean }): ReactNode {
  const { title, reason, covers } = suggestion;
  const openStory = useOpenStory();
  return (
    <Tappable
      onPress={() => openStory(suggestion, covers[0])}
      style={[styles.card, isHalf && styles.half]}
    >
      <View style={[StyleSheet.absoluteFill, styles.covers]}>
        {covers.map(({ assetId, day }) => (
          <View key={assetId} style={styles.cover}>
            <PhotoImage assetId={assetId} />
            {covers.length > 1 && <Tag label={String(yearOf(day))} />}
          </View>
        ))}
      </View>
      <View style={styles.words}>
        <Scrim edge="bottom" height="100%" opacity={0.72} hold={0.5} />
        <View style={styles.lines}>
          <Headline size={isHalf ? 20 : 26} title={title} />
          <Text variant="captionMedium" confined>
            {reason}
          </Text>
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 0, marginBottom: 10 },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    flexBasis: '100%',
    minHeight: 216,
    borderRadius: radii.lg,
    backgroundColor: colors.raised,
    overflow: 'hidden',
    justifyContent: 'flex-end',
  },
  half: { flexBasis: '40%', flexGrow: 1 },
  covers: { flexDirection: 'row', gap: 2 },
  cover: { flex: 1, padding: 10, alignItems: 'flex-start' },
  words: { alignSelf: 'stretch' },
  lines: { padding: 14, paddingTop: 56, gap: 2 },
});
