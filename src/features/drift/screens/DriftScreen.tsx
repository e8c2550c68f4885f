import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Pending, Spinner } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { useSaveSettings } from '@/features/preferences/api/settings.queries';
import { useIsUnlocked, useProGate } from '@/features/pro/api/pro.queries';
import type { TabProps } from '@/lib/routes';

import { DeckEnd } from '../components/DeckEnd';
import { DeckHeader } from '../components/DeckHeader';
import { DeckSheet } from '../components/DeckSheet';
import { RoundSummary } from '../components/RoundSummary';
import { SortingTable } from '../components/SortingTable';
import { deckTitle, type Deck } from '../engine/decks';
import { useSession } from '../hooks/useSession';
import { canUndo, sortedToday } from '../store/session';

export function DriftScreen({ route }: TabProps<'Drift'>): ReactNode {
  const session = useSession();
  const state = useStore(session.store);
  const saveSettings = useSaveSettings();
  const isUnlocked = useIsUnlocked();
  const [isChoosingDeck, setIsChoosingDeck] = useState(false);

  function openDeck(deck: Deck): void {
    void session.openDeck(deck);
    saveSettings({ driftDeck: deck });
  }

  const sentDeck = route.params?.deck;
  const receiveDeck = useEffectEvent(openDeck);
  useEffect(() => {
    if (sentDeck) receiveDeck(sentDeck);
  }, [sentDeck]);

  function stage(): ReactNode {
    const undo = (): void => void session.undo();
    const [top] = state.cards;
    if (state.isRoundOver) {
      return state.unsaved.length > 0 ? (
        <Spinner />
      ) : (
        <RoundSummary onContinue={session.startNextRound} onUndo={undo} />
      );
    }
    if (top) return <SortingTable session={session} top={top} />;
    if (!state.isExhausted)
      return <Pending what="this deck" query={{ error: state.error, refetch: session.refresh }} />;
    return (
      <DeckEnd
        deck={state.deck}
        canUndo={canUndo(state)}
        onReplaySkipped={() => void session.openDeck(state.deck, { withSkipped: true })}
        onChooseDeck={() => setIsChoosingDeck(true)}
        onUndo={undo}
      />
    );
  }

  if (!isUnlocked) return <LockedDrift />;
  return (
    <Screen tone="dark">
      <DeckHeader
        title={deckTitle(state.deck)}
        sortedToday={sortedToday(state)}
        onChooseDeck={() => setIsChoosingDeck(true)}
      />
      {stage()}
      {isChoosingDeck && (
        <DeckSheet
          chosen={state.deck}
          onClose={() => setIsChoosingDeck(false)}
          onChoose={(deck) => {
            openDeck(deck);
            setIsChoosingDeck(false);
          }}
        />
      )}
    </Screen>
  );
}

function LockedDrift(): ReactNode {
  const gate = useProGate();
  return (
    <Screen tone="dark">
      <Message
        icon="lock-closed-outline"
        title="Drift is part of Pro"
        text="Everything that you sorted is saved, and waits for you here."
      >
        <Button label="See plans" onPress={() => gate(noop)} />
      </Message>
    </Screen>
  );
}
