import type { PhotoFilter } from '@/lib/photoFilter';
import { useStackNavigation } from '@/lib/routes';

import { useProGate } from '../api/pro.queries';

/** Opens Drift, through the gate, with these photos as its deck. */
export function useSortInDrift(): (deck: { title: string; filter: PhotoFilter }) => void {
  const navigation = useStackNavigation();
  const gate = useProGate();
  return (deck) =>
    gate(() => navigation.navigate('Tabs', { screen: 'Drift', params: { deck } }, { pop: true }));
}
