import { Linking } from 'react-native';

import type { Links } from '@/services/device';

/** Listens from the start, so a link that comes before navigation is up counts as the first one. */
export function createLinks(): Links {
  const listeners = new Set<(url: string) => void>();
  let unheard: string | null = null;

  Linking.addEventListener('url', ({ url }) => {
    unheard = listeners.size === 0 ? url : null;
    listeners.forEach((listener) => listener(url));
  });

  return {
    async getInitial() {
      const launchLink = await Linking.getInitialURL();
      const link = unheard ?? launchLink;
      unheard = null;
      return link;
    },
    subscribe(onLink) {
      listeners.add(onLink);
      return () => void listeners.delete(onLink);
    },
    open: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
  };
}
