import { Mutex } from 'async-mutex';
import { attemptAsync, uniqBy, without } from 'es-toolkit';
import sql from 'sql-template-tag';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readListedPhotos } from '@/features/photos/api/photos.api';
import { assetIdsOf, inOrderOf, type Photo } from '@/features/photos/engine/photo';
import { todayOn } from '@/lib/time';
import type { Uses } from '@/services/services';

import { dealCards } from '../api/decks.api';
import { readTally, recordStep, SUITS_ANY_DECK, undoStep, type DayTally } from '../api/steps.api';
import { ROUND_SIZE, type Action, type Decision } from '../engine/actions';
import type { Deck } from '../engine/decks';

const REFILL_BELOW = 8;
const CARDS_IN_FLIGHT = 3;

interface Step {
  card: Photo;
  decisions: Decision[];
}

export interface SessionState {
  deck: Deck;
  /** The top card first. */
  cards: Photo[];
  isExhausted: boolean;
  /** Why the last deal failed. */
  error: unknown;
  saved: DayTally;
  /** Steps that have left the screen and are still being written. */
  unsaved: Step[];
  isRoundOver: boolean;
  /** The last few cards to leave, kept so that they can finish flying out. */
  departed: { card: Photo; action: Action }[];
  /** The card that has come back, and the way in which it had left. */
  returned: Decision | null;
  replaySkipsUntil: number;
}

export interface Session {
  store: StoreApi<SessionState>;
  openDeck(deck: Deck, options?: { withSkipped: boolean }): Promise<void>;
  /** Ignored unless the first decision is about the top card, so nothing lands twice. */
  decide(decisions: Decision[]): Promise<void>;
  undo(): Promise<void>;
  /** Catches up with changes made outside Drift. */
  refresh(): Promise<void>;
  startNextRound(): void;
}

interface Listener {
  onSaved(decisions: Decision[]): void;
  onFailure(message: string, error: unknown): void;
}

export function sortedToday({ saved, unsaved }: SessionState): number {
  const decisions = unsaved.flatMap((step) => step.decisions);
  return saved.sorted + decisions.filter(({ action }) => action !== 'skip').length;
}

export function canUndo({ saved, unsaved }: SessionState): boolean {
  return saved.undoable + unsaved.length > 0;
}

/** The screen follows the store at once. The database follows behind, one job at a time. */
export function createSession(
  services: Uses<'db' | 'clock' | 'random' | 'newId'>,
  firstDeck: Deck,
  listener: Listener,
): Session {
  const { db, clock } = services;
  const jobs = new Mutex();
  const store = createStore<SessionState>(() => ({
    deck: firstDeck,
    cards: [],
    isExhausted: false,
    error: null,
    saved: { sorted: 0, steps: 0, undoable: 0 },
    unsaved: [],
    isRoundOver: false,
    departed: [],
    returned: null,
    replaySkipsUntil: 0,
  }));
  const { getState, setState } = store;
  let dealtOn = todayOn(clock);

  const readCards = (assetIds: string[]): Promise<Photo[]> =>
    readListedPhotos(db, assetIds, sql`${SUITS_ANY_DECK} AND NOT p.isSorted`);

  /** Runs a job in its turn, then tops up the cards. */
  function enqueue(job: () => Promise<void>): Promise<void> {
    return jobs
      .runExclusive(async () => {
        await job();
        await topUp();
      })
      .catch((error: unknown) => setState({ error }));
  }

  async function topUp(): Promise<void> {
    const { deck, cards, unsaved, replaySkipsUntil } = getState();
    if (cards.length >= REFILL_BELOW) return;
    const dealt = [...unsaved.map((step) => step.card), ...cards];
    const hand = await dealCards(services, { deck, dealt, replaySkipsUntil });
    if (getState().deck !== deck) return;
    setState((state) => ({
      cards: [...state.cards, ...hand],
      isExhausted: hand.length + dealt.length === 0,
      error: null,
    }));
  }

  async function recount(): Promise<void> {
    setState({ saved: await readTally(db, todayOn(clock)) });
  }

  function putOnTop(card: Photo, returned: Decision): void {
    setState(({ cards, departed }) => ({
      departed: departed.filter((gone) => gone.card.id !== card.id),
      cards: uniqBy([card, ...cards], (photo) => photo.momentId),
      isExhausted: false,
      isRoundOver: false,
      returned,
    }));
  }

  return {
    store,

    openDeck(deck, options) {
      const replaySkipsUntil = options?.withSkipped ? clock.now() : 0;
      setState({
        deck,
        cards: [],
        departed: [],
        returned: null,
        isExhausted: false,
        isRoundOver: false,
        replaySkipsUntil,
      });
      return enqueue(recount);
    },

    async decide(decisions) {
      const { cards, saved, unsaved, departed, isRoundOver } = getState();
      const [card] = cards;
      const [decision] = decisions;
      if (!card || card.assetId !== decision?.assetId || isRoundOver) return;

      const step = { card, decisions };
      setState({
        cards: cards.slice(1),
        unsaved: [...unsaved, step],
        isRoundOver: (saved.steps + unsaved.length + 1) % ROUND_SIZE === 0,
        departed: [{ card, action: decision.action }, ...departed].slice(0, CARDS_IN_FLIGHT),
        returned: null,
      });
      await enqueue(async () => {
        const [error, tally] = await attemptAsync(() => recordStep(services, decisions));
        setState((state) => ({
          saved: tally ?? state.saved,
          unsaved: without(state.unsaved, step),
        }));
        if (tally) return listener.onSaved(decisions);
        putOnTop(card, decision);
        listener.onFailure('Couldn’t save that, so the photo is back.', error);
      });
    },

    undo: () =>
      enqueue(async () => {
        const [error, decisions] = await attemptAsync(() => undoStep(services));
        if (!decisions) return listener.onFailure('Couldn’t undo.', error);
        listener.onSaved(decisions);
        const [decision] = decisions;
        const [card] = decision ? await readCards([decision.assetId]) : [];
        if (card && decision) putOnTop(card, decision);
        await recount();
      }),

    refresh: () =>
      enqueue(async () => {
        if (dealtOn !== todayOn(clock)) setState({ cards: [], isRoundOver: false });
        dealtOn = todayOn(clock);
        const current = await readCards(assetIdsOf(getState().cards));
        setState(({ cards }) => ({ cards: inOrderOf(assetIdsOf(cards), current) }));
        await recount();
      }),

    startNextRound: () => setState({ isRoundOver: false }),
  };
}
