import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { showToast } from '@/components/ui/toast';
import { haptics } from '@/lib/haptics';
import { VISIBILITY_TOPICS } from '@/lib/queries';
import { useExclusiveAction, type ExclusiveAction } from '@/lib/useExclusiveAction';
import { useServices } from '@/services/context';

import { deleteMarked } from './deletion.api';
import { countPending, readPendingIds } from './review.api';
import { describeOutcome } from '../engine/outcome';

export const TRASH_NAME = Platform.OS === 'android' ? 'the trash' : 'Recently Deleted';

export function usePendingCount(): number {
  const { db } = useServices();
  const { data = 0 } = useQuery({
    queryKey: ['pendingCount'],
    queryFn: () => countPending(db),
    meta: { reads: VISIBILITY_TOPICS },
  });
  return data;
}

export function usePendingIds(): UseQueryResult<string[]> {
  const { db } = useServices();
  return useQuery({
    queryKey: ['pendingIds'],
    queryFn: () => readPendingIds(db),
    subscribed: useIsFocused(),
    meta: { reads: VISIBILITY_TOPICS },
  });
}

export function useDeleteMarked(): ExclusiveAction<string[]> {
  const services = useServices();
  return useExclusiveAction(
    async (assetIds) => {
      haptics.warn();
      const outcome = await deleteMarked(services, assetIds);
      const message = describeOutcome(outcome, TRASH_NAME);
      if (message) showToast(outcome.failed > 0 ? 'failure' : 'success', message);
    },
    { writes: VISIBILITY_TOPICS, failure: 'Couldn’t finish deleting.' },
  );
}
