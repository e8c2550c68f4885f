import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { PHOTO_TOPICS, useListing, type Listed } from '@/features/photos/api/photos.queries';
import type { PhotoFilter } from '@/lib/photoFilter';
import type { Hemisphere } from '@/lib/seasons';
import { useServices } from '@/services/context';

import { readShelves, readVocabulary, type Shelves } from './search.api';
import type { Vocabulary } from '../engine/vocabulary';

export function useVocabulary(hemisphere: Hemisphere): UseQueryResult<Vocabulary> {
  const { db } = useServices();
  return useQuery({
    queryKey: ['vocabulary', hemisphere],
    queryFn: () => readVocabulary(db, hemisphere),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    meta: { reads: ['photos', 'names'] },
  });
}

export function useShelves(): UseQueryResult<Shelves> {
  const { db } = useServices();
  return useQuery({
    queryKey: ['shelves'],
    queryFn: () => readShelves(db),
    subscribed: useIsFocused(),
    meta: { reads: PHOTO_TOPICS },
  });
}

export function useResults(filter: PhotoFilter): UseInfiniteQueryResult<Listed> {
  return useListing({ surface: 'search', filter, groupBy: 'year' });
}
