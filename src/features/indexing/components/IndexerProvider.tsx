import { useQueryClient } from '@tanstack/react-query';
import { debounce, noop, throttle, type ThrottledFunction } from 'es-toolkit';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';

import { FailedPhotoContext } from '@/features/photos/components/PhotoImage';
import { announce, type Topic } from '@/lib/queries';
import { SECOND } from '@/lib/time';
import { useServices } from '@/services/context';
import { hasAccess } from '@/services/photoLibrary';

import { createIndexer } from '../api/indexer.api';
import { accessQuery, IndexerContext, useLibraryAccess } from '../api/indexing.queries';
import { forgetIfDeleted } from '../api/missing.api';

const TIME_BETWEEN_REFRESHES = 2 * SECOND;
/** An import or a sync fires change events in a rush. */
const QUIET_BEFORE_RESCAN = SECOND;

/** Keeps the index in step with the library, and the screens in step with the index. */
export function IndexerProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { library, lifecycle } = services;
  const client = useQueryClient();
  const access = useLibraryAccess();
  const [indexer] = useState(() => createIndexer(services));

  useEffect(() => {
    const refresher = (topic: Topic): ThrottledFunction<() => void> =>
      throttle(() => void announce(client, [topic, 'settings']), TIME_BETWEEN_REFRESHES);
    const refreshPhotos = refresher('photos');
    const refreshNames = refresher('names');
    const stops = [
      indexer.onChange((pass) => (pass === 'name' ? refreshNames() : refreshPhotos())),
      lifecycle.onForeground(() => void indexer.rescan()),
      lifecycle.onActive(() => {
        void client.invalidateQueries(accessQuery(library));
        void indexer.resumeNames();
      }),
      refreshPhotos.cancel,
      refreshNames.cancel,
      indexer.stop,
    ];
    return () => stops.forEach((stop) => stop());
  }, [client, indexer, library, lifecycle]);

  useEffect(() => {
    void indexer.rescan();
    if (!hasAccess(access)) return;
    const catchUp = debounce(() => {
      void Image.clearMemoryCache();
      void indexer.rescan();
    }, QUIET_BEFORE_RESCAN);
    const unsubscribe = library.subscribe(catchUp);
    return () => {
      unsubscribe();
      catchUp.cancel();
    };
  }, [access, indexer, library]);

  async function checkPhoto(assetId: string): Promise<void> {
    if (await forgetIfDeleted(services, assetId)) await announce(client, ['photos']);
  }

  return (
    <IndexerContext value={indexer}>
      {/* With no answer from the library the photo stays, behind its placeholder. */}
      <FailedPhotoContext value={(assetId) => void checkPhoto(assetId).catch(noop)}>
        {children}
      </FailedPhotoContext>
    </IndexerContext>
  );
}
