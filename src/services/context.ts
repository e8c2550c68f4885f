import { createContext, useEffect, useState } from 'react';

import type { Day } from '@/lib/days';
import { SECOND, todayOn } from '@/lib/time';
import { useRequiredContext } from '@/lib/useRequiredContext';

import type { Runtime, Uses } from './services';

const TICK = 10 * SECOND;

export const RuntimeContext = createContext<Runtime | null>(null);

export function useServices(): Runtime {
  return useRequiredContext(RuntimeContext);
}

/**
 * Calls back whenever the time is worth another look. A timer set for midnight would miss a
 * changed clock or zone.
 */
export function watchTime({ lifecycle }: Uses<'lifecycle'>, onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK);
  const unsubscribe = lifecycle.onActive(onTick);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

export function useToday(): Day {
  const services = useServices();
  const [today, setToday] = useState(() => todayOn(services.clock));
  useEffect(() => watchTime(services, () => setToday(todayOn(services.clock))), [services]);
  return today;
}
