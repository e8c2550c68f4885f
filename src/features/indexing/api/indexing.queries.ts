import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  useSuspenseQuery,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query';
import { createContext } from 'react';
import { useStore } from 'zustand';

import { showToast } from '@/components/ui/toast';
import { countPhotos } from '@/features/photos/api/photos.api';
import { IN_REACH } from '@/features/photos/api/visibility.sql';
import { writeSettings } from '@/features/preferences/api/settings.api';
import { inTime } from '@/lib/async';
import { haptics } from '@/lib/haptics';
import { useExclusiveAction } from '@/lib/useExclusiveAction';
import { useRequiredContext } from '@/lib/useRequiredContext';
import { useServices } from '@/services/context';
import { hasAccess, type LibraryAccess, type PhotoLibrary } from '@/services/photoLibrary';

import { statusOf, type Indexer, type IndexStatus } from './indexer.api';

export const IndexerContext = createContext<Indexer | null>(null);

export function useIndexer(): Indexer {
  return useRequiredContext(IndexerContext);
}

export function useIndexStatus(): IndexStatus {
  return statusOf(useStore(useIndexer().state));
}

/** Fetched before the first screen, so reading it never suspends. */
export function accessQuery(library: PhotoLibrary): UseSuspenseQueryOptions<LibraryAccess> {
  return { queryKey: ['libraryAccess'], queryFn: () => inTime(library.getAccess()) };
}

export function useLibraryAccess(): LibraryAccess {
  return useSuspenseQuery(accessQuery(useServices().library)).data;
}

export function useRequestAccess(): () => void {
  const { library, lifecycle } = useServices();
  const client = useQueryClient();
  return useExclusiveAction(
    async () => {
      const access = await lifecycle.duringPrompt(() => library.requestAccess());
      if (hasAccess(access)) haptics.succeed();
      client.setQueryData(accessQuery(library).queryKey, access);
    },
    { failure: 'Couldn’t ask for access to your photos.' },
  ).run;
}

export function useManageSelection(): () => void {
  const { library, lifecycle } = useServices();
  const indexer = useIndexer();
  return useExclusiveAction(
    async () => {
      await lifecycle.duringPrompt(() => library.manageSelection());
      void indexer.rescan();
    },
    { failure: 'Couldn’t open your photo selection.' },
  ).run;
}

export function useOpenSystemSettings(): () => void {
  const { links } = useServices();
  return useMutation({
    mutationFn: () => links.openSettings(),
    meta: { failure: 'Couldn’t open Settings.' },
  }).mutate;
}

export function useChoosePlaceNames(): (isWanted: boolean) => void {
  const { db, geocoder, lifecycle } = useServices();
  const indexer = useIndexer();
  const openSettings = useOpenSystemSettings();
  return useExclusiveAction(
    async (isWanted: boolean) => {
      const isOn = isWanted && (await lifecycle.duringPrompt(() => geocoder.requestAccess()));
      await db.write((tx) => writeSettings(tx, { placeNames: isOn ? 'on' : 'off' }));
      void indexer.resumeNames();
      if (isWanted && !isOn) {
        showToast('note', 'Your phone names places only for apps with location access.', {
          label: 'Settings',
          onPress: openSettings,
        });
      }
    },
    { writes: ['settings'], failure: 'Couldn’t save your choice.' },
  ).run;
}

export function useIndexedCount(): number | undefined {
  const { db } = useServices();
  return useQuery({
    queryKey: ['indexedCount'],
    queryFn: () => countPhotos(db, IN_REACH),
    subscribed: useIsFocused(),
    meta: { reads: ['photos'] },
  }).data;
}
