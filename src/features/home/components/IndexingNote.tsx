import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIndexStatus } from '@/features/indexing/api/indexing.queries';
import { describeProgress } from '@/features/indexing/engine/job';
import { useSetting } from '@/features/preferences/api/settings.queries';
import { spacing } from '@/lib/tokens';

/** Later rescans are short, and pass unmentioned. */
export function IndexingNote(): ReactNode {
  const { progress, failure } = useIndexStatus();
  if (useSetting('firstIndex') === 'done' || failure) return null;
  return (
    <Text variant="fine" color="secondary" centered confined style={styles.note}>
      {progress ? describeProgress(progress) : 'Reading your library'}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: spacing.xs, fontVariant: ['tabular-nums'] },
});
