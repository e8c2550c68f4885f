import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PHOTO_TOPICS } from '@/features/photos/api/photos.queries';
import type { Photo } from '@/features/photos/engine/photo';
import { VISIBILITY_TOPICS, type Topic } from '@/lib/queries';
import { todayOn } from '@/lib/time';
import { useServices } from '@/services/context';

import { readDeckSources, readProgress, type DeckProgress, type DeckSources } from './decks.api';
import { readRound, type Round } from './steps.api';
import { readSurroundings, type Surroundings } from './surroundings.api';
import type { Deck } from '../engine/decks';

const SORTING_TOPICS: Topic[] = [...VISIBILITY_TOPICS, 'drift'];

export function useSurroundings(photo: Photo): Surroundings | undefined {
  const { db } = useServices();
  return useQuery({
    queryKey: ['surroundings', photo.assetId],
    queryFn: () => readSurroundings(db, photo),
    gcTime: 0,
    meta: { reads: PHOTO_TOPICS },
  }).data;
}

export function useDeckProgress(deck: Deck): UseQueryResult<DeckProgress> {
  const { db, clock } = useServices();
  return useQuery({
    queryKey: ['deckProgress', deck],
    queryFn: () => readProgress(db, deck, todayOn(clock)),
    gcTime: 0,
    meta: { reads: SORTING_TOPICS },
  });
}

export function useDeckSources(): UseQueryResult<DeckSources> {
  const { db } = useServices();
  return useQuery({
    queryKey: ['deckSources'],
    queryFn: () => readDeckSources(db),
    gcTime: 0,
    meta: { reads: ['photos'] },
  });
}

export function useRound(): UseQueryResult<Round> {
  const { db, clock } = useServices();
  return useQuery({
    queryKey: ['round'],
    queryFn: () => readRound(db, todayOn(clock)),
    gcTime: 0,
    meta: { reads: SORTING_TOPICS },
  });
}
