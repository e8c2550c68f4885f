import { createSignal } from '@/lib/signal';
import { DAY } from '@/lib/time';
import type { Billing, Ownership, Plan, Product, PurchaseResult } from '@/services/billing';
import type { Clock } from '@/services/device';
import { delay } from 'es-toolkit';

const QUARTER = 91 * DAY;

/** A store in memory. Its prices are samples. */
export class FakeBilling implements Billing {
  manageUrl = 'https://store.example/subscriptions';
  products: Product[] = [
    { plan: 'quarterly', price: '€4.99' },
    { plan: 'lifetime', price: '€29.99' },
  ];
  /** How purchases end. */
  outcome: PurchaseResult['status'] = 'purchased';
  isReachable = true;
  delayMilliseconds = 0;
  owned: Ownership | null = null;

  private changed = createSignal();
  subscribe = this.changed.subscribe;

  constructor(private clock: Clock) {}

  /** Plays a change at the store: an approval, a renewal or, with null, a refund. */
  setPlan(plan: Plan | null): void {
    this.owned = plan && this.ownershipOf(plan);
    this.changed.emit();
  }

  async getProducts(): Promise<Product[]> {
    await this.reachStore();
    return this.products;
  }

  async purchase(plan: Plan): Promise<PurchaseResult> {
    await this.reachStore();
    if (this.outcome !== 'purchased') return { status: this.outcome };
    this.owned = this.ownershipOf(plan);
    return { status: 'purchased', ...this.owned };
  }

  restore(): Promise<Ownership | null> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Ownership | null> {
    await this.reachStore();
    return this.activeOwnership();
  }

  private activeOwnership(): Ownership | null {
    return this.clock.now() < (this.owned?.expiresAt ?? Infinity) ? this.owned : null;
  }

  private ownershipOf(plan: Plan): Ownership {
    if (plan === 'quarterly') return { plan, expiresAt: this.clock.now() + QUARTER };
    return { plan, alsoSubscribed: this.activeOwnership()?.plan === 'quarterly' };
  }

  private async reachStore(): Promise<void> {
    if (this.delayMilliseconds > 0) await delay(this.delayMilliseconds);
    if (!this.isReachable) throw new Error('The store is unreachable');
  }
}
