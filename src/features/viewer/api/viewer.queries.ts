import { useQuery } from '@tanstack/react-query';

import { keepListedIds } from '@/features/photos/api/photos.api';
import { IN_REACH, IN_REVIEW } from '@/features/photos/api/visibility.sql';
import { VISIBILITY_TOPICS } from '@/lib/queries';
import { useServices } from '@/services/context';

/** The list that the viewer was opened with, less what has since been deleted or, in Review, restored. */
export function useRemainingIds(assetIds: string[], isReview: boolean): string[] {
  const { db } = useServices();
  const { data = assetIds } = useQuery({
    queryKey: ['remaining', isReview, assetIds],
    queryFn: () => keepListedIds(db, assetIds, isReview ? IN_REVIEW : IN_REACH),
    gcTime: 0,
    meta: { reads: VISIBILITY_TOPICS },
  });
  return data;
}
