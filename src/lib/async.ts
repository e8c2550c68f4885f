import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';

import { MINUTE, SECOND } from './time';

const PATIENCE = 30 * SECOND;
/** For an answer that waits on the user, who may have to sign in or think it over. */
export const PROMPT_PATIENCE = 5 * MINUTE;

/** Rejects when a service takes so long that it is unlikely ever to answer. */
export function inTime<Result>(answer: Promise<Result>, milliseconds = PATIENCE): Promise<Result> {
  return pTimeout(answer, { milliseconds });
}

/**
 * Runs a job one at a time. Calls made during a run share a single further run, so every caller
 * gets a run that began after its call.
 */
export function oneAtATime(job: () => Promise<void>): () => Promise<void> {
  const turns = new Mutex();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= turns.runExclusive(() => {
      nextRun = null;
      return job();
    });
    return nextRun;
  };
}
