import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readWidgetCandidates } from '@/features/photos/api/favorites.api';
import { PHOTO_TOPICS } from '@/features/photos/api/photos.queries';
import type { Photo } from '@/features/photos/engine/photo';
import { useServices } from '@/services/context';

export function useWidgetCandidates(): UseQueryResult<Photo[]> {
  const { db } = useServices();
  return useQuery({
    queryKey: ['widgetCandidates'],
    queryFn: () => readWidgetCandidates(db),
    meta: { reads: PHOTO_TOPICS },
  });
}
