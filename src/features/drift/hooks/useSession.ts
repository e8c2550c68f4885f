import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { showFailure } from '@/components/ui/toast';
import { PHOTO_TOPICS } from '@/features/photos/api/photos.queries';
import { useSetting } from '@/features/preferences/api/settings.queries';
import { announce, type Topic } from '@/lib/queries';
import { useServices, useToday } from '@/services/context';

import type { Action } from '../engine/actions';
import { DEFAULT_DECK, type Deck } from '../engine/decks';
import { createSession, type Session } from '../store/session';

/** A keep or a skip changes nothing that another screen shows. */
const TOPICS_WRITTEN: Record<Action, Topic[]> = {
  keep: ['drift'],
  skip: ['drift'],
  favorite: ['drift', 'favorites'],
  markDelete: ['drift', 'marks'],
};

export function useSession(): Session {
  const services = useServices();
  const client = useQueryClient();
  const lastDeck = useSetting('driftDeck') as Deck | null;
  const [session] = useState(() =>
    createSession(services, lastDeck ?? DEFAULT_DECK, {
      onSaved: (decisions) =>
        void announce(
          client,
          decisions.flatMap(({ action }) => TOPICS_WRITTEN[action]),
        ),
      onFailure: showFailure,
    }),
  );

  // The cards live in the session. This query only runs its refresh whenever they may be stale.
  useQuery({
    queryKey: ['driftCards', useToday()],
    queryFn: () => session.refresh().then(() => null),
    subscribed: useIsFocused(),
    gcTime: 0,
    meta: { reads: PHOTO_TOPICS },
  });
  return session;
}
