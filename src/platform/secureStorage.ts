import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStorage } from '@/services/device';

/** By default the iOS keychain can't be read while the phone is locked. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureStorage: SecureStorage = {
  read: (key) => getItemAsync(key, OPTIONS),
  write: (key, value) => setItemAsync(key, value, OPTIONS),
};
