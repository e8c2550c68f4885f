import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { inTime, oneAtATime } from '@/lib/async';
import { MINUTE, SECOND } from '@/lib/time';
import type { Ownership, Plan, PurchaseResult } from '@/services/billing';
import type { Uses } from '@/services/services';

import { loadEntitlement, saveEntitlement } from '../api/entitlement.api';
import {
  accessAt,
  isCheckDue,
  newEntitlement,
  seenAt,
  withStoreAnswer,
  type Access,
  type Entitlement,
} from '../engine/entitlement';

export const STORE_PATIENCE = 15 * SECOND;
const TIME_BETWEEN_ATTEMPTS = 5 * MINUTE;

interface MembershipState {
  entitlement: Entitlement;
  access: Access;
}

export interface Membership {
  store: StoreApi<MembershipState>;
  /** Decides access again for the present time. */
  tick(): Access;
  /** Asks the store what is owned. While that is unreachable, nothing changes. */
  recheck(): Promise<void>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Ownership | null>;
}

export function createMembership(
  services: Uses<'secureStorage' | 'billing' | 'clock'>,
): Membership {
  const { billing, clock } = services;
  const store = createStore<MembershipState>(() => ({
    entitlement: newEntitlement(null),
    access: { status: 'unknown' },
  }));
  const current = (): Entitlement => seenAt(store.getState().entitlement, clock.now());
  let answers = 0;
  let lastAttemptAt = 0;

  function publish(entitlement: Entitlement): void {
    store.setState({ entitlement, access: accessAt(entitlement, clock.now()) });
  }

  /** A failed write is made up for by the next one, at the latest on the next foreground. */
  async function persist(): Promise<void> {
    if (current().trialStartedAt !== null) await saveEntitlement(services, current()).catch(noop);
  }

  async function load(): Promise<void> {
    const stored = await loadEntitlement(services);
    // The store may have answered while the secure store could not be read.
    publish(answers > 0 ? { ...current(), trialStartedAt: stored.trialStartedAt } : stored);
  }

  async function accept(owned: Ownership | null): Promise<void> {
    answers += 1;
    publish(withStoreAnswer(current(), owned));
    await persist();
  }

  const recheck = oneAtATime(async () => {
    if (current().trialStartedAt === null) await load().catch(noop);
    publish(current());
    await persist();

    lastAttemptAt = current().latestSeenAt;
    const answersBefore = answers;
    const owned = await inTime(billing.getEntitlement(), STORE_PATIENCE).catch(() => undefined);
    // An answer to a question asked before a purchase must not take that purchase away.
    if (owned !== undefined && answers === answersBefore) await accept(owned);
  });

  return {
    store,
    recheck,
    tick() {
      const entitlement = current();
      publish(entitlement);
      const mayAttempt = entitlement.latestSeenAt - lastAttemptAt > TIME_BETWEEN_ATTEMPTS;
      if (mayAttempt && isCheckDue(entitlement)) void recheck();
      return store.getState().access;
    },
    async purchase(plan) {
      const result = await billing.purchase(plan);
      if (result.status === 'purchased') await accept(result);
      return result;
    },
    async restore() {
      const owned = await billing.restore();
      await accept(owned);
      return owned;
    },
  };
}
