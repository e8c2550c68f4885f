import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactNode } from 'react';
import { Platform } from 'react-native';

// Lazily, because the phone's modules throw when a browser imports them.
const DevRoot = lazy(() =>
  Platform.OS === 'web' ? import('./browser/BrowserRoot') : import('./phone/DevPhoneRoot'),
);

function DevEntry(): ReactNode {
  return (
    <Suspense>
      <DevRoot />
    </Suspense>
  );
}

registerRootComponent(DevEntry);
