import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { sum } from 'es-toolkit';

import { mentionsKind, type PhotoFilter } from '@/lib/photoFilter';
import { VISIBILITY_TOPICS, type Topic } from '@/lib/queries';
import { MINUTE } from '@/lib/time';
import { useServices } from '@/services/context';

import { countGroups, PAGE_SIZE, readPage, type GroupCounts, type Listing } from './pages.api';
import { countPhotos, readPhoto } from './photos.api';
import { visibleOn, type Surface } from './visibility.sql';
import type { Photo } from '../engine/photo';

const FAVORITES_TOPICS: Topic[] = [...VISIBILITY_TOPICS, 'favorites'];
/** All that a `Photo` holds. */
export const PHOTO_TOPICS: Topic[] = [...FAVORITES_TOPICS, 'names'];

interface Page {
  photos: Photo[];
  /** On the first page only, so that a count never stands over another search's photos. */
  counts?: GroupCounts;
}

export interface Listed {
  photos: Photo[];
  counts: GroupCounts;
  total: number;
}

export function usePhoto(assetId: string): UseQueryResult<Photo | null> {
  const { db } = useServices();
  return useQuery({
    queryKey: ['photo', assetId],
    queryFn: () => readPhoto(db, assetId),
    gcTime: 0,
    meta: { reads: PHOTO_TOPICS },
  });
}

export function usePhotoCount(surface: Surface, filter: PhotoFilter): number | undefined {
  const { db } = useServices();
  return useQuery({
    queryKey: ['photoCount', surface, filter],
    queryFn: () => countPhotos(db, visibleOn(surface, filter)),
    subscribed: useIsFocused(),
    meta: { reads: VISIBILITY_TOPICS },
  }).data;
}

export function useListing(listing: Listing): UseInfiniteQueryResult<Listed> {
  const { db } = useServices();
  return useInfiniteQuery({
    queryKey: ['listing', listing],
    queryFn: async ({ pageParam }): Promise<Page> => ({
      photos: await readPage(db, listing, pageParam),
      counts: pageParam ? undefined : await countGroups(db, listing),
    }),
    initialPageParam: null as Photo | null,
    getNextPageParam: ({ photos }) => photos[PAGE_SIZE - 1],
    select: joinPages,
    placeholderData: keepPreviousData,
    gcTime: MINUTE,
    subscribed: useIsFocused(),
    meta: {
      reads: mentionsKind(listing.filter, 'favorite') ? FAVORITES_TOPICS : VISIBILITY_TOPICS,
    },
  });
}

function joinPages({ pages }: InfiniteData<Page>): Listed {
  const counts = pages[0]?.counts ?? {};
  return {
    photos: pages.flatMap((page) => page.photos),
    counts,
    total: sum(Object.values(counts)),
  };
}
