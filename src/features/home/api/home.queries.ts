import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIndexer } from '@/features/indexing/api/indexing.queries';
import { assetIdsOf } from '@/features/photos/engine/photo';
import { useViewing } from '@/features/photos/store/viewing';
import { useHemisphere } from '@/features/preferences/api/settings.queries';
import { prepareToday, readEdition, type Edition } from '@/features/recommendations/api/today.api';
import { VISIBILITY_TOPICS } from '@/lib/queries';
import { useServices, useToday } from '@/services/context';

export function useEdition(): UseQueryResult<Edition> {
  const services = useServices();
  const indexer = useIndexer();
  return useQuery({
    queryKey: ['edition', useToday(), useHemisphere()],
    queryFn: async () => {
      const edition = await readEdition(
        services.db,
        await prepareToday(services, { isForeground: false }),
      );
      const stories = [...edition.onThisDay, ...(edition.collection ? [edition.collection] : [])];
      indexer.hurry(assetIdsOf(stories.flatMap((story) => story.photos)));
      return edition;
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { reads: [...VISIBILITY_TOPICS, 'hero'] },
  });
}

/** Coming back to an open viewer carries on the same visit, so that leaves the hero as it is. */
export function useNewHeroOnForeground(): void {
  const services = useServices();
  const { mutate: redraw } = useMutation({
    mutationFn: () => prepareToday(services, { isForeground: true }),
    meta: { writes: ['hero'], failure: 'Couldn’t pick new photos.' },
  });
  useEffect(
    () =>
      services.lifecycle.onForeground(() => {
        if (useViewing.getState().assetId === null) redraw();
      }),
    [redraw, services],
  );
}
