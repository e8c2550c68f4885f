import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useWidgetPhotos } from '@/features/photos/api/widgetChoice.queries';
import { useSetting } from '@/features/preferences/api/settings.queries';
import { oneAtATime } from '@/lib/async';
import { useServices } from '@/services/context';

import { syncWidget } from '../api/widgets.api';

/** Draws nothing. Syncs the widget whenever its photos or its interval change, and on each foreground. */
export function WidgetKeeper(): null {
  const services = useServices();
  const { data: photos } = useWidgetPhotos();
  const interval = useSetting('widgetInterval');
  const [syncInTurn] = useState(() => oneAtATime(() => syncWidget(services)));
  const { mutate: sync } = useMutation({
    mutationFn: syncInTurn,
    meta: { failure: 'Couldn’t update the widget.' },
  });

  useEffect(() => {
    if (photos) sync();
    return services.lifecycle.onForeground(sync);
  }, [photos, interval, services, sync]);
  return null;
}
