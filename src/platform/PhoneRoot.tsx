import { useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { Services } from '@/services/services';

/**
 * iOS mounts the root also when it starts the app for a background task. The app waits until it
 * is opened, or Home would count photos as shown that nobody saw.
 */
export function PhoneRoot({ services }: { services: Services }) {
  const isOpen = useSyncExternalStore(
    services.appState.subscribe,
    () => AppState.currentState !== 'background',
  );
  const [wasOpened, setWasOpened] = useState(isOpen);
  if (isOpen && !wasOpened) setWasOpened(true);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {wasOpened && <App services={services} />}
    </SafeAreaProvider>
  );
}
