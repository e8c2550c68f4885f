import { noop } from 'es-toolkit';

import type { Services } from '@/services/services';

import { listLibrary, locateLibrary } from './passes.api';
import type { Job } from '../engine/job';

export const UNWATCHED: Job = {
  report: noop,
  announceChange: noop,
  urgentIds: () => [],
  isStopped: () => false,
};

/** The background task's work. Place names wait, since geocoders refuse an app out of sight. */
export async function rescanInBackground(services: Services): Promise<void> {
  const started = { ...services, db: await services.openDatabase() };
  await listLibrary(started, UNWATCHED);
  await locateLibrary(started, UNWATCHED);
}
