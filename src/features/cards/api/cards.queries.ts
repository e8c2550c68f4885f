import type { View } from 'react-native';

import { showToast } from '@/components/ui/toast';
import { useOpenSystemSettings } from '@/features/indexing/api/indexing.queries';
import { inTime, PROMPT_PATIENCE } from '@/lib/async';
import { haptics } from '@/lib/haptics';
import { useExclusiveAction, type ExclusiveAction } from '@/lib/useExclusiveAction';
import { useServices } from '@/services/context';

import { storeCard } from './cards.api';
import { CARD_WIDTH, type CardDraft } from '../engine/card';

export interface CardOrder {
  destination: 'library' | 'shareSheet';
  draft: CardDraft;
  view: View;
  height: number;
}

export function useExportCard(onExported: (draft: CardDraft) => void): ExclusiveAction<CardOrder> {
  const services = useServices();
  const { imageExport, library, lifecycle } = services;
  const openSettings = useOpenSystemSettings();

  async function share(fileUri: string, draft: CardDraft): Promise<void> {
    await lifecycle.duringPrompt(() => imageExport.share(fileUri));
    onExported(draft);
    await storeCard(services, draft, null);
  }

  async function save(fileUri: string, draft: CardDraft): Promise<void> {
    const result = await lifecycle.duringPrompt(() =>
      inTime(library.saveImage(fileUri), PROMPT_PATIENCE),
    );
    if (result.status === 'denied') {
      return showToast(
        'failure',
        'Tideline isn’t allowed to add to your library. You can still share the card.',
        { label: 'Settings', onPress: openSettings },
      );
    }
    onExported(draft);
    await storeCard(services, draft, result.assetId);
    haptics.succeed();
    showToast('success', 'Saved to your library.');
  }

  return useExclusiveAction(
    async ({ destination, draft, view, height }) => {
      const fileUri = await inTime(imageExport.captureView(view, { width: CARD_WIDTH, height }));
      await (destination === 'library' ? save(fileUri, draft) : share(fileUri, draft));
    },
    { failure: 'Couldn’t make the card.' },
  );
}
