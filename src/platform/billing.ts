import { Platform } from 'react-native';

import type { Billing, Ownership, Plan, PurchaseResult } from '@/services/billing';
import type { AppStateSource } from '@/services/device';

import type { OwnedProduct, StoreBilling } from '../../modules/store-billing';

const PLANS: Plan[] = ['quarterly', 'lifetime'];

/** The ids are the same in App Store Connect and the Play Console. */
const PRODUCTS: Record<Plan, { id: string; isSubscription: boolean }> = {
  quarterly: { id: 'app.tideline.photos.pro.quarterly', isSubscription: true },
  lifetime: { id: 'app.tideline.photos.pro.lifetime', isSubscription: false },
};

const APP_STORE_SUBSCRIPTIONS = 'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS = 'https://play.google.com/store/account/subscriptions';

export function createBilling(store: StoreBilling, appState: AppStateSource): Billing {
  const isAppStore = Platform.OS === 'ios';
  const getEntitlement = async () => ownershipOf(await store.listOwned());

  return {
    getProducts: () => Promise.all(PLANS.map((plan) => productOf(store, plan))),
    purchase: (plan) => buy(store, plan).catch(() => ({ status: 'failed' })),
    getEntitlement,

    async restore() {
      const known = await getEntitlement();
      // Syncing asks for the Apple Account's password, so it is the last resort.
      if (known || !isAppStore) return known;
      await store.syncWithAppStore();
      return getEntitlement();
    },

    subscribe(onChange) {
      const subscription = store.addListener('onOwnedChange', () => onChange());
      // Play announces no refund, nor a payment that cleared while the app was away.
      const unsubscribe = appState.subscribe((status) => {
        if (status === 'active' && !isAppStore) onChange();
      });
      return () => {
        subscription.remove();
        unsubscribe();
      };
    },

    manageUrl: isAppStore ? APP_STORE_SUBSCRIPTIONS : PLAY_SUBSCRIPTIONS,
  };
}

async function productOf(store: StoreBilling, plan: Plan) {
  const { id, isSubscription } = PRODUCTS[plan];
  return { plan, price: await store.getPrice(id, isSubscription) };
}

async function buy(store: StoreBilling, plan: Plan): Promise<PurchaseResult> {
  const { id, isSubscription } = PRODUCTS[plan];
  const { status, expiresAt } = await store.purchase(id, isSubscription);
  if (status === 'pending' || status === 'cancelled') return { status };

  // What was just paid for counts even when the store's list lags behind or fails.
  const owned =
    status === 'purchased'
      ? [{ productId: id, expiresAt }, ...(await store.listOwned().catch(() => []))]
      : await store.listOwned();
  const ownership = ownershipOf(owned);
  // Play also says "already owned" of an order that is still waiting for its payment.
  return ownership ? { status: 'purchased', ...ownership } : { status: 'pending' };
}

function ownershipOf(owned: OwnedProduct[]): Ownership | null {
  const find = (plan: Plan) => owned.find(({ productId }) => productId === PRODUCTS[plan].id);
  const subscription = find('quarterly');
  if (find('lifetime')) return { plan: 'lifetime', alsoSubscribed: subscription !== undefined };
  return subscription ? { plan: 'quarterly', expiresAt: subscription.expiresAt } : null;
}
