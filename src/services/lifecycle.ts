import { createSignal } from '@/lib/signal';

import type { AppStateSource } from './device';

export interface Lifecycle {
  /** The app is in front again, after anything at all. */
  onActive(listener: () => void): () => void;
  /** The user left the app and has come back. */
  onForeground(listener: () => void): () => void;
  /** Wrap calls that open a system screen: Android reports those as leaving the app. */
  duringPrompt<Result>(prompt: () => Promise<Result>): Promise<Result>;
  isInBackground(): boolean;
}

export function createLifecycle(appState: AppStateSource): Lifecycle {
  const active = createSignal();
  const foreground = createSignal();
  let openPrompts = 0;
  let isInBackground = false;
  let hasUserLeft = false;

  appState.subscribe((status) => {
    if (status === 'inactive') return;
    isInBackground = status === 'background';
    if (isInBackground) {
      hasUserLeft = openPrompts === 0;
      return;
    }
    active.emit();
    if (hasUserLeft) foreground.emit();
    hasUserLeft = false;
  });

  return {
    onActive: active.subscribe,
    onForeground: foreground.subscribe,
    isInBackground: () => isInBackground,
    async duringPrompt(prompt) {
      openPrompts += 1;
      try {
        return await prompt();
      } finally {
        openPrompts -= 1;
      }
    },
  };
}
