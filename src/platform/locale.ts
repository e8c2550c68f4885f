import { getLocales } from 'expo-localization';

import type { Locale } from '@/services/device';

export const locale: Locale = {
  region: () => getLocales()[0].regionCode,
  language: () => getLocales()[0].languageCode ?? 'en',
};
