import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Headline } from '@/components/ui/Headline';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import {
  useChoosePlaceNames,
  useIndexedCount,
  useIndexStatus,
} from '@/features/indexing/api/indexing.queries';
import { PLACE_NAMES_DISCLOSURE } from '@/features/indexing/components/disclosure';
import { LibraryBanner } from '@/features/indexing/components/LibraryBanner';
import { useSetting } from '@/features/preferences/api/settings.queries';
import { spacing } from '@/lib/tokens';
import { formatNumber } from '@/lib/words';

import { FillingWall } from '../components/FillingWall';
import { FLOW_BUTTON, FlowPage } from '../components/FlowPage';
import { Point } from '../components/Point';

export function IndexingScreen(): ReactNode {
  const { progress } = useIndexStatus();
  const indexed = useIndexedCount() ?? 0;
  const { done, total } =
    progress?.step === 'photos' ? progress : { done: indexed, total: indexed };
  const canStart = useSetting('firstIndex') !== 'running' || indexed > 0;
  const choosePlaceNames = useChoosePlaceNames();

  return (
    <FlowPage>
      <FillingWall share={total > 0 ? done / total : 0} />
      <View style={styles.progress}>
        <Headline size={34} title={{ lead: 'Reading', accent: 'your library' }} />
        <Text color="secondary">
          {canStart
            ? 'You can start now. The rest fills in as you browse.'
            : 'This takes a moment.'}
        </Text>
        <Text variant="screenTitle" style={styles.figure}>
          {formatNumber(done)}
          <Text color="secondary" style={styles.total}>
            {' '}
            / {formatNumber(total)}
          </Text>
        </Text>
        <ProgressBar done={done} total={total} />
      </View>
      <LibraryBanner />
      <Point
        icon="location-outline"
        title="Put names to your places?"
        text={PLACE_NAMES_DISCLOSURE}
      />
      {/* These scroll with the page, so that nobody agrees without passing the note. */}
      <View style={styles.answers}>
        <Button
          label="Name places and continue"
          disabled={!canStart}
          onPress={() => choosePlaceNames(true)}
          style={FLOW_BUTTON}
        />
        <Button
          kind="plain"
          label="Continue without place names"
          disabled={!canStart}
          onPress={() => choosePlaceNames(false)}
        />
      </View>
    </FlowPage>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, paddingVertical: spacing.lg, justifyContent: 'center', gap: 6 },
  // On Android the last line height in a line is the line's.
  total: { lineHeight: 40 },
  answers: { paddingVertical: spacing.xs, gap: spacing.sm },
  figure: { marginTop: spacing.sm, fontSize: 32, lineHeight: 40, fontVariant: ['tabular-nums'] },
});
