import { useMutation, useSuspenseQuery, type UseSuspenseQueryOptions } from '@tanstack/react-query';

import type { Reader } from '@/db/query';
import type { Hemisphere } from '@/lib/seasons';
import { useServices } from '@/services/context';

import { readSettings, writeSettings, type Settings } from './settings.api';
import { resolveHemisphere } from '../engine/hemisphere';

/** Fetched before the first screen, so reading it never suspends. */
export function settingsQuery(reader: Reader): UseSuspenseQueryOptions<Settings> {
  return {
    queryKey: ['settings'],
    queryFn: () => readSettings(reader),
    meta: { reads: ['settings'] },
  };
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const { db } = useServices();
  return useSuspenseQuery({ ...settingsQuery(db), select: (settings) => settings[name] }).data;
}

export function useSaveSettings(): (changes: Partial<Settings>) => void {
  const { db } = useServices();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => db.write((tx) => writeSettings(tx, changes)),
    meta: { writes: ['settings'], failure: 'Couldn’t save that setting.' },
  }).mutate;
}

export function useHemisphere(): Hemisphere {
  const { locale } = useServices();
  return resolveHemisphere(useSetting('hemisphere'), locale.region());
}
