import { compact } from 'es-toolkit';

import { countOf, formatNumber } from '@/lib/words';

export interface DeleteOutcome {
  /** Went to the system's trash just now. */
  deleted: number;
  /** Had already left the library. */
  alreadyGone: number;
  /** No longer the photo that was marked, so kept and unmarked. */
  changed: number;
  /** Should have gone and didn't. They are still pending. */
  failed: number;
}

/** What happened, in sentences. Empty when nothing did, as after a cancel. */
export function describeOutcome(outcome: DeleteOutcome, trashName: string): string {
  const { deleted, alreadyGone, changed, failed } = outcome;
  return compact([
    deleted > 0 && `${countOf(deleted, 'photo')} moved to ${trashName}.`,
    alreadyGone > 0 && `${countOf(alreadyGone, 'photo')} had already been deleted.`,
    changed > 0 && `Kept ${countOf(changed, 'photo')} that changed after being marked.`,
    failed > 0 &&
      `${formatNumber(failed)} couldn’t be deleted and ${failed === 1 ? 'is' : 'are'} still here.`,
  ]).join(' ');
}
