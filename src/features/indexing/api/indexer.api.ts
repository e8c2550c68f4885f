import { compact } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readSettings } from '@/features/preferences/api/settings.api';
import { oneAtATime } from '@/lib/async';
import { createSignal } from '@/lib/signal';
import type { Uses } from '@/services/services';

import { closeFirstIndex, listLibrary, locateLibrary } from './passes.api';
import { namePlaces } from './placeNames.api';
import type { Job, Progress } from '../engine/job';

type Pass = 'list' | 'locate' | 'name';

/** A pass is at work, at rest (null), or has failed and waits for the next rescan. */
type IndexerState = Record<Pass, Progress | { error: unknown } | null>;

export interface Indexer {
  state: StoreApi<IndexerState>;
  /** Resolves when every pass has run. Failures go to `state`. */
  rescan(): Promise<void>;
  /** Goes on with place names alone. */
  resumeNames(): Promise<void>;
  /** These photos get their location and name first. */
  hurry(assetIds: string[]): void;
  onChange(listener: (pass: Pass) => void): () => void;
  /** Ends the running passes after their current batch. The next rescan picks up from there. */
  stop(): void;
}

type IndexerServices = Uses<'db' | 'library' | 'geocoder' | 'clock' | 'locale' | 'lifecycle'>;

export interface IndexStatus {
  /** That of the earliest pass at work. */
  progress?: Progress;
  failure?: { error: unknown };
}

export function statusOf(state: IndexerState): IndexStatus {
  const passes = compact(Object.values(state));
  return {
    progress: passes.find((pass) => 'step' in pass),
    failure: passes.find((pass) => 'error' in pass),
  };
}

/** The passes run side by side, so a new photo never waits behind an hour of place names. */
export function createIndexer(services: IndexerServices): Indexer {
  const state = createStore<IndexerState>(() => ({ list: null, locate: null, name: null }));
  const changed = createSignal<Pass>();
  let urgentIds: string[] = [];
  let isStopped = false;

  function runner(pass: Pass, work: (job: Job) => Promise<void>): () => Promise<void> {
    const job: Job = {
      report: (progress) => state.setState({ [pass]: progress }),
      announceChange: () => changed.emit(pass),
      urgentIds: () => urgentIds,
      isStopped: () => isStopped,
    };
    return oneAtATime(() =>
      work(job).then(
        () => state.setState({ [pass]: null }),
        (error: unknown) => state.setState({ [pass]: { error } }),
      ),
    );
  }

  let hasLocatedAll = false;
  const list = runner('list', (job) => listLibrary(services, job));
  const name = runner('name', async (job) => {
    const isLastPass = hasLocatedAll;
    await namePlaces(services, job);
    if (isLastPass && !isStopped && (await closeFirstIndex(services))) job.announceChange();
  });
  const locate = runner('locate', async (job) => {
    const announceChange = (): void => {
      job.announceChange();
      void name();
    };
    const wasListed = (await readSettings(services.db)).firstIndex !== 'running';
    await locateLibrary(services, { ...job, announceChange });
    hasLocatedAll = wasListed && !isStopped;
  });

  return {
    state,
    onChange: changed.subscribe,
    async rescan() {
      isStopped = false;
      await list();
      await locate();
      await name();
    },
    resumeNames: name,
    hurry(assetIds) {
      urgentIds = assetIds;
    },
    stop() {
      isStopped = true;
    },
  };
}
