import { AppState } from 'react-native';

import type { AppStateSource } from '@/services/device';

export const appState: AppStateSource = {
  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'unknown' && status !== 'extension') onChange(status);
    });
    return () => subscription.remove();
  },
};
