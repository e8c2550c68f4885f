export type Plan = 'quarterly' | 'lifetime';

export interface Product {
  plan: Plan;
  /** Formatted by the store, in the buyer's currency. */
  price: string;
}

/** A plan that the store counts as active right now, grace periods included. */
export interface Ownership {
  plan: Plan;
  /** The end of the paid period. Absent for lifetime, and on Google Play, which does not tell. */
  expiresAt?: number;
  /** True when lifetime is owned beside a subscription that is still running. */
  alsoSubscribed?: boolean;
}

export type PurchaseResult =
  ({ status: 'purchased' } & Ownership) | { status: 'pending' | 'cancelled' | 'failed' };

/** Every read throws when the store is unreachable. Null means that nothing is owned. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Ownership | null>;
  getEntitlement(): Promise<Ownership | null>;
  /** Calls back after a renewal, a refund or an approved pending purchase. */
  subscribe(onChange: () => void): () => void;
  /** The store's page for cancelling a subscription. */
  manageUrl: string;
}
