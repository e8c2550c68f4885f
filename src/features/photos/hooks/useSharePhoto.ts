import { inTime } from '@/lib/async';
import { useExclusiveAction } from '@/lib/useExclusiveAction';
import { useServices } from '@/services/context';

const SHARED_LONG_SIDE = 4096;

/** Shares a copy, since the original would carry where it was taken. */
export function useSharePhoto(): { share(assetId: string): void; isSharing: boolean } {
  const { imageExport, lifecycle } = useServices();
  const { run, isRunning } = useExclusiveAction(
    async (assetId: string) => {
      const fileUri = await inTime(imageExport.copyPhoto(assetId, SHARED_LONG_SIDE));
      await lifecycle.duringPrompt(() => imageExport.share(fileUri));
    },
    { failure: 'Couldn’t share this photo.' },
  );
  return { share: run, isSharing: isRunning };
}
