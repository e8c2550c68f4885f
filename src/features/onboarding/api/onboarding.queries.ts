import { useQuery } from '@tanstack/react-query';

import { NEWEST_FIRST, readPhotos } from '@/features/photos/api/photos.api';
import { visibleOn } from '@/features/photos/api/visibility.sql';
import { assetIdsOf } from '@/features/photos/engine/photo';
import { useServices } from '@/services/context';

export function useNewestIds(limit: number): string[] {
  const { db } = useServices();
  const { data = [] } = useQuery({
    queryKey: ['newest', limit],
    queryFn: () =>
      readPhotos(db, {
        where: visibleOn('home', { kinds: ['bestShot'] }),
        orderBy: NEWEST_FIRST,
        limit,
      }),
    meta: { reads: ['photos'] },
  });
  return assetIdsOf(data);
}
