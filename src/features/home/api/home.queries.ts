import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { useEffect } from 'react';

import { useIndexer } from '@/features/indexing/api/indexing.queries';
import { assetIdsOf } from '@/features/photos/engine/photo';
import { useViewing } from '@/features/photos/store/viewing';
import { useHemisphere } from '@/features/preferences/api/settings.queries';
import { loadEdition, startVisit, type Edition } from '@/features/recommendations/api/today.api';
import { VISIBILITY_TOPICS } from '@/lib/queries';
import { useServices, useToday } from '@/services/context';

/** Today's Home, made on first asking. Its photos get their location and name before any other. */
export function useEdition(): UseQueryResult<Edition> {
  const services = useServices();
  const indexer = useIndexer();
  const query = useQuery({
    queryKey: ['edition', useToday(), useHemisphere()],
    queryFn: () => loadEdition(services),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { reads: [...VISIBILITY_TOPICS, 'names', 'hero'] },
  });

  const edition = query.data;
  useEffect(() => {
    const groups = compact([edition?.collection, ...(edition?.onThisDay ?? [])]);
    indexer.hurry(assetIdsOf(groups.flatMap((group) => group.photos)));
  }, [edition, indexer]);
  return query;
}

/** Coming back to an open viewer carries on the same visit, so that leaves the hero as it is. */
export function useNewHeroOnForeground(): void {
  const services = useServices();
  const { mutate: redraw } = useMutation({
    mutationFn: () => startVisit(services),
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
