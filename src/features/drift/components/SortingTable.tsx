import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import type { Photo } from '@/features/photos/engine/photo';
import { useRecordShown } from '@/features/photos/hooks/useRecordShown';
import { useSaveSettings, useSetting } from '@/features/preferences/api/settings.queries';
import { haptics } from '@/lib/haptics';
import { spacing } from '@/lib/tokens';
import { countOf } from '@/lib/words';

import { ActionBar, Spotlight } from './ActionBar';
import { CardCaption } from './CardCaption';
import { CardStack } from './CardStack';
import { Guide } from './Guide';
import { SimilarSheet } from './SimilarSheet';
import { useSurroundings } from '../api/drift.queries';
import type { Action, Decision } from '../engine/actions';
import type { SwipeAction } from '../engine/swipe';
import { canUndo, type Session } from '../store/session';

/** The cards, the top one's caption, and the buttons. */
export function SortingTable({ session, top }: { session: Session; top: Photo }): ReactNode {
  const state = useStore(session.store);
  const { moment = [], strip = [] } = useSurroundings(top) ?? {};
  const lean = useSharedValue<SwipeAction | null>(null);
  const [comparedId, setComparedId] = useState<string | null>(null);
  const hasSeenGuide = useSetting('hasSeenDriftGuide');
  const saveSettings = useSaveSettings();
  useRecordShown(top.assetId);

  function decide(decisions: Decision[]): void {
    haptics.tap();
    void session.decide(decisions);
    if (!hasSeenGuide) saveSettings({ hasSeenDriftGuide: true });
  }

  function actOnTop(action: Action): void {
    // Read from the store: a quick second tap can come before the render that follows the first.
    const [card] = session.store.getState().cards;
    if (card) decide([{ assetId: card.assetId, action }]);
  }

  return (
    <View style={styles.table}>
      <CardStack
        cards={state.cards}
        departed={state.departed}
        returned={state.returned}
        lean={lean}
        onDecide={(decision) => decide([decision])}
      >
        {moment.length > 1 && (
          <Tappable onPress={() => setComparedId(top.assetId)} style={styles.similar}>
            <Tag icon="copy-outline" label={countOf(moment.length - 1, 'similar shot')} opens />
          </Tappable>
        )}
      </CardStack>
      {!hasSeenGuide && <Guide />}
      <Spotlight lean={lean}>
        <CardCaption photo={top} strip={strip} />
      </Spotlight>
      <ActionBar
        lean={lean}
        canUndo={canUndo(state)}
        onAct={actOnTop}
        onUndo={() => void session.undo()}
      />
      {comparedId === top.assetId && (
        <SimilarSheet
          card={top}
          shots={moment}
          onDecide={decide}
          onClose={() => setComparedId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  similar: { position: 'absolute', left: 2, bottom: 2, padding: spacing.sm },
});
