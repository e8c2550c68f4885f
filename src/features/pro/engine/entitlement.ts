import { DAY } from '@/lib/time';
import type { Ownership, Plan } from '@/services/billing';

export const TRIAL_DAYS = 7;
const OFFLINE_TRUST = 7 * DAY;

export interface Entitlement {
  /** Null while the secure store can't be read, which must not pass for a first launch. */
  trialStartedAt: number | null;
  plan: Plan | 'none';
  active: boolean;
  expiresAt?: number;
  lastCheckedAt: number;
  /** The latest time ever seen, so that setting the clock back gains nothing. */
  latestSeenAt: number;
  alsoSubscribed?: boolean;
}

export type Access =
  | { status: 'pro'; plan: Plan }
  | { status: 'trial'; daysLeft: number }
  /** 'unconfirmed' has a plan that the store has not vouched for lately. */
  | { status: 'ended' | 'unconfirmed' | 'unknown' };

export function newEntitlement(trialStartedAt: number | null): Entitlement {
  return { trialStartedAt, plan: 'none', active: false, lastCheckedAt: 0, latestSeenAt: 0 };
}

export function accessAt(entitlement: Entitlement, now: number): Access {
  const { trialStartedAt, plan, active, lastCheckedAt } = entitlement;
  const time = Math.max(now, entitlement.latestSeenAt);
  // A date of expiry can't end this trust: offline, a renewal looks just the same.
  if (active && plan !== 'none' && time - lastCheckedAt <= OFFLINE_TRUST)
    return { status: 'pro', plan };
  if (trialStartedAt === null) return { status: 'unknown' };

  const timeLeft = trialStartedAt + TRIAL_DAYS * DAY - time;
  if (timeLeft > 0) return { status: 'trial', daysLeft: Math.ceil(timeLeft / DAY) };
  return { status: active ? 'unconfirmed' : 'ended' };
}

export function isUnlocked({ status }: Access): boolean {
  return status === 'pro' || status === 'trial';
}

/** A plan is due for a word from the store once a day, and when its paid period has just ended. */
export function isCheckDue({
  active,
  expiresAt = Infinity,
  lastCheckedAt,
  latestSeenAt,
}: Entitlement): boolean {
  const hasJustExpired = lastCheckedAt < expiresAt && expiresAt <= latestSeenAt;
  return active && (hasJustExpired || latestSeenAt - lastCheckedAt > DAY);
}

export function seenAt(entitlement: Entitlement, now: number): Entitlement {
  return { ...entitlement, latestSeenAt: Math.max(entitlement.latestSeenAt, now) };
}

export function withStoreAnswer(entitlement: Entitlement, owned: Ownership | null): Entitlement {
  return {
    ...entitlement,
    plan: owned?.plan ?? 'none',
    active: owned !== null,
    expiresAt: owned?.expiresAt,
    alsoSubscribed: owned?.alsoSubscribed,
    lastCheckedAt: entitlement.latestSeenAt,
  };
}
