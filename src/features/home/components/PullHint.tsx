import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { Tag } from '@/components/ui/Tag';
import { useSaveSettings, useSetting } from '@/features/preferences/api/settings.queries';
import { SECOND } from '@/lib/time';
import { colors } from '@/lib/tokens';

const STAY = 7 * SECOND;

/** Sits on the panel's edge, for a few seconds, once. */
export function PullHint({
  panelTop,
  isPanelAtRest,
}: {
  panelTop: number;
  isPanelAtRest: boolean;
}): ReactNode {
  const hasSeen = useSetting('hasSeenPullHint');
  const saveSettings = useSaveSettings();

  useEffect(() => {
    if (hasSeen) return;
    const timer = setTimeout(() => saveSettings({ hasSeenPullHint: true }), STAY);
    return () => clearTimeout(timer);
  }, [hasSeen, saveSettings]);

  if (hasSeen || !isPanelAtRest) return null;
  return (
    <FadeIn delay={SECOND} rise={-12} style={[styles.hint, { top: panelTop - 14 }]}>
      <Tag icon="arrow-down" label="Pull down for full screen" style={styles.tag} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
  tag: { backgroundColor: colors.ink },
});
