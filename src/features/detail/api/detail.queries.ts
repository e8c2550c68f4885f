import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { readBurst } from '@/features/photos/api/photos.api';
import type { Photo } from '@/features/photos/engine/photo';
import { findMoreLikeThis } from '@/features/recommendations/api/moreLikeThis.api';
import { VISIBILITY_TOPICS } from '@/lib/queries';
import { useServices } from '@/services/context';

export function useMoreLikeThis(photo: Photo): Photo[] {
  const services = useServices();
  const { data = [] } = useQuery({
    queryKey: ['moreLikeThis', photo.assetId],
    queryFn: () => findMoreLikeThis(services, photo),
    subscribed: useIsFocused(),
    meta: { reads: VISIBILITY_TOPICS },
  });
  return data;
}

/** The other shots of a photo's moment. */
export function useSimilarShots(photo: Photo): Photo[] {
  const { db } = useServices();
  const { data = [] } = useQuery({
    queryKey: ['burst', photo.momentId],
    queryFn: () => readBurst(db, photo, 'search'),
    meta: { reads: VISIBILITY_TOPICS },
  });
  return data.filter((shot) => shot.id !== photo.id);
}
