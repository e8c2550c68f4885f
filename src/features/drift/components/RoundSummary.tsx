import { compact, countBy, sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { Headline } from '@/components/ui/Headline';
import { Pending } from '@/components/ui/Pending';
import { Text } from '@/components/ui/Text';
import { HeartBadge } from '@/features/photos/components/HeartBadge';
import { Thumbnail } from '@/features/photos/components/Thumbnail';
import type { Photo } from '@/features/photos/engine/photo';
import { monthAndYear } from '@/lib/dayLabels';
import { useStackNavigation } from '@/lib/routes';
import { colors, palettes, radii, spacing } from '@/lib/tokens';
import { countOf, spelledOut } from '@/lib/words';

import { useRound } from '../api/drift.queries';
import { ACTIONS, ROUND_SIZE, type Action } from '../engine/actions';

/** On a phone with less room than this, the figures come first. */
const SMALLEST_FAN = 120;

const OUTCOMES: Record<Action, string> = {
  keep: 'Kept',
  favorite: 'Favorited',
  skip: 'Skipped',
  markDelete: 'To Review',
};

export function RoundSummary({
  onContinue,
  onUndo,
}: {
  onContinue(): void;
  onUndo(): void;
}): ReactNode {
  const navigation = useStackNavigation();
  const query = useRound();
  if (!query.data) return <Pending what="this round" query={query} />;

  const { decisions, photos } = query.data;
  const counts: Partial<Record<Action, number>> = countBy(decisions, ({ action }) => action);
  const sorted = decisions.length - (counts.skip ?? 0);
  const marked = photos.filter((photo) => photo.isMarked).length;
  const [oldestDay] = compact(photos.map((photo) => photo.day)).sort();

  return (
    <FadeIn style={styles.summary}>
      <ScrollView contentContainerStyle={styles.story}>
        <Fan
          photos={sortBy(
            photos.filter((photo) => !photo.isMarked),
            [(photo) => !photo.isFavorite, (photo) => !photo.isKept],
          )}
        />
        <Headline
          centered
          size={30}
          title={{
            lead: `${spelledOut(sorted)} ${sorted === 1 ? 'photo' : 'photos'},`,
            accent: 'sorted',
          }}
        />
        {!!oldestDay && (
          <Text color="secondary" centered>
            The oldest was from {monthAndYear(oldestDay)}.
          </Text>
        )}
        <View style={styles.counts}>
          {ACTIONS.map((action, index) => (
            <View key={action} accessible style={[styles.count, index > 0 && styles.ruled]}>
              <Text variant="screenTitle" confined>
                {counts[action] ?? 0}
              </Text>
              <Text variant="caption" color="secondary" centered confined>
                {OUTCOMES[action]}
              </Text>
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={styles.foot}>
        <Button label={`Sort ${ROUND_SIZE} more`} onPress={onContinue} />
        <View style={styles.others}>
          <Button
            kind="secondary"
            label="Undo"
            onPress={onUndo}
            style={marked === 0 && styles.wide}
          />
          {marked > 0 && (
            <Button
              kind="secondary"
              label={`Review ${countOf(marked, 'photo')}`}
              onPress={() => navigation.navigate('Tabs', { screen: 'Review' })}
              style={styles.wide}
            />
          )}
        </View>
      </View>
    </FadeIn>
  );
}

/** The first photo in front, and the next two leaning out behind it. */
function Fan({ photos }: { photos: Photo[] }): ReactNode {
  const height = (useSafeAreaFrame().height - 360) / 2;
  const [front, left, right] = photos;
  const hand = [
    { photo: left, side: -1 },
    { photo: right, side: 1 },
    { photo: front, side: 0 },
  ];
  if (!front || height < SMALLEST_FAN) return null;
  return (
    <View aria-hidden style={[styles.fan, { height }]}>
      {hand.map(
        ({ photo, side }) =>
          photo && (
            <Thumbnail
              key={side}
              assetId={photo.assetId}
              style={[
                styles.fanned,
                {
                  width: height * 0.68,
                  height,
                  transform: [
                    { translateX: side * height * 0.42 },
                    { rotate: `${side * 8}deg` },
                    { scale: side ? 0.76 : 1 },
                  ],
                },
              ]}
            >
              {photo.isFavorite && <HeartBadge side={side > 0 ? 'right' : 'left'} />}
            </Thumbnail>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  story: {
    flexGrow: 1,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    justifyContent: 'center',
    gap: 6,
  },
  fan: { marginBottom: spacing.lg, alignItems: 'center' },
  fanned: {
    position: 'absolute',
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.black,
  },
  counts: {
    marginTop: spacing.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palettes.dark.hairline,
    flexDirection: 'row',
  },
  count: { flex: 1, paddingVertical: 14, alignItems: 'center' },
  ruled: { borderLeftWidth: 1, borderColor: palettes.dark.hairline },
  foot: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg, gap: spacing.md },
  others: { flexDirection: 'row', gap: spacing.md },
  wide: { flex: 1 },
});
