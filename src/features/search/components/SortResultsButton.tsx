import type { ReactNode } from 'react';

import { TextButton } from '@/components/ui/TextButton';
import { useSortInDrift } from '@/features/pro/hooks/useSortInDrift';
import type { PhotoFilter } from '@/lib/photoFilter';

import { useResults } from '../api/search.queries';
import { deckFilter, describeCriteria, type Criteria } from '../engine/criteria';

interface Props {
  criteria: Criteria;
  filter: PhotoFilter;
}

export function SortResultsButton({ criteria, filter }: Props): ReactNode {
  const sortInDrift = useSortInDrift();
  if (!useResults(filter).data?.total) return null;
  const deck = { title: describeCriteria(criteria), filter: deckFilter(criteria, filter) };
  return <TextButton label="Sort in Drift" onPress={() => sortInDrift(deck)} />;
}
