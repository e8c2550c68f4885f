import { assetIdsOf, type Photo } from '@/features/photos/engine/photo';
import type { Story } from '@/features/recommendations/api/today.api';
import { useStackNavigation } from '@/lib/routes';

export function useOpenStory(): (story: Story, cover: Photo | undefined) => void {
  const navigation = useStackNavigation();
  return ({ title, reason, photos }, cover) =>
    navigation.navigate('Collection', {
      title,
      reason,
      filter: { assetIds: assetIdsOf(photos) },
      coverId: cover?.assetId,
    });
}
