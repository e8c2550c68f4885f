import { getCalendars } from 'expo-localization';

import type { Clock } from '@/services/device';

export const clock: Clock = {
  now: () => Date.now(),
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  sleep: (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds)),
};
