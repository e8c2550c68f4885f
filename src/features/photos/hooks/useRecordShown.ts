import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useEffect, useRef } from 'react';

import { useServices } from '@/services/context';

import { recordShown } from '../api/shown.api';

/** Counts a photo as shown, once, when it is on the screen in focus. */
export function useRecordShown(assetId: string | undefined): void {
  const services = useServices();
  const isFocused = useIsFocused();
  const lastCounted = useRef<string>(undefined);

  useEffect(() => {
    if (!isFocused || !assetId || assetId === lastCounted.current) return;
    lastCounted.current = assetId;
    // A lost count only lets a photo return sooner, which is not worth a message.
    recordShown(services, assetId).catch(noop);
  }, [assetId, isFocused, services]);
}
