import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { useServices } from '@/services/context';

import { readWidgetPhotos, setInWidget, WIDGET_LIMIT } from './favorites.api';
import { PHOTO_TOPICS } from './photos.queries';
import type { Photo } from '../engine/photo';

const REFUSALS = {
  full: `The widget holds ${WIDGET_LIMIT} photos. Turn one off under Settings, Widget to make room.`,
  outOfSight: 'A hidden or marked photo can’t be in the widget.',
};

export function useWidgetPhotos(): UseQueryResult<Photo[]> {
  const { db } = useServices();
  return useQuery({
    queryKey: ['widgetPhotos'],
    queryFn: () => readWidgetPhotos(db),
    meta: { reads: PHOTO_TOPICS },
  });
}

export function useSetInWidget(): (choice: { assetId: string; isWanted: boolean }) => void {
  const { db, clock } = useServices();
  return useMutation({
    mutationFn: ({ assetId, isWanted }: { assetId: string; isWanted: boolean }) =>
      db.write((tx) => setInWidget(tx, assetId, { at: clock.now(), isWanted })),
    onSuccess(result) {
      if (result !== 'done') showToast('note', REFUSALS[result]);
    },
    meta: { writes: ['favorites'], failure: 'Couldn’t change the widget.' },
  }).mutate;
}
