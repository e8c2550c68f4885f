import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Headline } from '@/components/ui/Headline';
import { Scrim } from '@/components/ui/Scrim';
import { Text } from '@/components/ui/Text';
import { ToneContext } from '@/components/ui/tone';
import type { Listed } from '@/features/photos/api/photos.queries';
import { PhotoImage } from '@/features/photos/components/PhotoImage';
import { spanLabel, weekdayName } from '@/lib/dayLabels';
import type { DaySpan } from '@/lib/days';
import type { StackRoutes } from '@/lib/routes';
import { colors, spacing } from '@/lib/tokens';
import { countOf, dotted, titleText } from '@/lib/words';

type Props = StackRoutes['Collection'] & { listed: Listed; span: DaySpan; height: number };

export function CollectionCover({
  title,
  reason,
  coverId,
  listed,
  span,
  height,
}: Props): ReactNode {
  const cover = listed.photos.find((photo) => photo.assetId === coverId) ?? listed.photos[0];
  const dates = spanLabel(span);
  return (
    <ToneContext value="dark">
      <View style={[styles.cover, { height }]}>
        {cover && <PhotoImage assetId={cover.assetId} priority="high" />}
        <Scrim edge="top" height={140} opacity={0.45} />
        <Scrim edge="bottom" height={250} opacity={0.75} hold={0.5} />
        <View style={styles.words}>
          <Text variant="capitals" confined>
            {span.firstDay === span.lastDay && titleText(title).includes(dates)
              ? weekdayName(span.firstDay)
              : dates}
          </Text>
          <Headline size={34} title={title} />
          <Text variant="smallMedium" confined>
            {dotted(reason, countOf(listed.total, 'photo'))}
          </Text>
        </View>
      </View>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.raised, justifyContent: 'flex-end' },
  words: { padding: spacing.lg, paddingBottom: 20, gap: spacing.xs },
});
