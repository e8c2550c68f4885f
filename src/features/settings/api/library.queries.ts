import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { statusOf } from '@/features/indexing/api/indexer.api';
import { useIndexer } from '@/features/indexing/api/indexing.queries';
import { forgetFailures } from '@/features/indexing/api/passes.api';
import {
  readAlbumSizes,
  setAlbumExcluded,
  type SizedAlbum,
} from '@/features/photos/api/albums.api';
import { readHiddenItems, type HiddenItem } from '@/features/photos/api/hidden.api';
import { readYears } from '@/features/photos/api/photos.api';
import { IN_REACH } from '@/features/photos/api/visibility.sql';
import { announce } from '@/lib/queries';
import { useExclusiveAction, type ExclusiveAction } from '@/lib/useExclusiveAction';
import { useServices } from '@/services/context';

export function useReindex(): ExclusiveAction<void> {
  const services = useServices();
  const indexer = useIndexer();
  return useExclusiveAction(
    async () => {
      await forgetFailures(services);
      await indexer.rescan();
      const { failure } = statusOf(indexer.state.getState());
      if (failure) throw failure.error;
      showToast('success', 'Your library is up to date.');
    },
    { writes: ['photos'], failure: 'Couldn’t finish re-indexing.' },
  );
}

export function useAlbums(): UseQueryResult<SizedAlbum[]> {
  const { db } = useServices();
  return useQuery({
    queryKey: ['albumSizes'],
    queryFn: () => readAlbumSizes(db),
    meta: { reads: ['photos'] },
  });
}

export function useExcludeAlbum(): UseMutationResult<
  void,
  Error,
  { albumId: string; isExcluded: boolean }
> {
  const services = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ albumId, isExcluded }) => setAlbumExcluded(services, albumId, isExcluded),
    // Waited for, so that the switch goes straight from the wish to the stored value.
    onSuccess: () => announce(client, ['settings']),
    meta: { writes: ['photos'], failure: 'Couldn’t change that album.' },
  });
}

export function useHiddenItems(): UseQueryResult<HiddenItem[]> {
  const { db } = useServices();
  return useQuery({
    queryKey: ['hidden'],
    queryFn: () => readHiddenItems(db),
    meta: { reads: ['photos'] },
  });
}

export function useLibraryYears(): number[] {
  const { db } = useServices();
  const { data = [] } = useQuery({
    queryKey: ['years'],
    queryFn: () => readYears(db, IN_REACH),
    meta: { reads: ['photos'] },
  });
  return data;
}
