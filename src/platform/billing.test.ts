import { afterEach, expect, jest, test } from '@jest/globals';
import { FakeAppState } from '@test/fakes/fakeDevice';
import { Platform } from 'react-native';

import { createSignal } from '@/lib/signal';

import { createBilling } from './billing';
import type { OwnedProduct, StoreBilling } from '../../modules/store-billing';

const QUARTERLY = { productId: 'app.tideline.photos.pro.quarterly', expiresAt: 9000 };
const LIFETIME = { productId: 'app.tideline.photos.pro.lifetime' };
const OFFLINE = new Error('The store is unreachable');

function billingOn(system: 'ios' | 'android', owned: OwnedProduct[] = []) {
  jest.replaceProperty(Platform, 'OS', system);
  const storeEvent = createSignal();
  const appState = new FakeAppState();
  const store = {
    getPrice: jest.fn(async (id: string) => (id === LIFETIME.productId ? '29,99 €' : '4,99 €')),
    purchase: jest.fn<StoreBilling['purchase']>(async () => ({ status: 'purchased' })),
    listOwned: jest.fn(async () => [...owned]),
    syncWithAppStore: jest.fn(async () => {}),
    addListener: (_: string, listener: () => void) => ({ remove: storeEvent.subscribe(listener) }),
  };
  return { billing: createBilling(store, appState), store, storeEvent, appState };
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('both plans come with the prices that the store formats', async () => {
  expect(await billingOn('ios').billing.getProducts()).toEqual([
    { plan: 'quarterly', price: '4,99 €' },
    { plan: 'lifetime', price: '29,99 €' },
  ]);
});

test('a listed subscription is the quarterly plan', async () => {
  const { billing } = billingOn('ios', [QUARTERLY]);
  expect(await billing.getEntitlement()).toEqual({ plan: 'quarterly', expiresAt: 9000 });
});

test('lifetime wins over a subscription that is still running', async () => {
  const { billing } = billingOn('ios', [QUARTERLY, LIFETIME]);
  expect(await billing.getEntitlement()).toEqual({ plan: 'lifetime', alsoSubscribed: true });
});

test('an unknown product grants nothing', async () => {
  const { billing } = billingOn('ios', [{ productId: 'tip.jar' }]);
  expect(await billing.getEntitlement()).toBeNull();
});

test('an unreachable store is not taken for owning nothing', async () => {
  const { billing, store } = billingOn('android');
  store.listOwned.mockRejectedValue(OFFLINE);
  await expect(billing.getEntitlement()).rejects.toBe(OFFLINE);
});

test('the quarterly plan is bought as a subscription', async () => {
  const { billing, store } = billingOn('android');
  await billing.purchase('quarterly');
  expect(store.purchase).toHaveBeenCalledWith(QUARTERLY.productId, true);
});

test('a purchase counts before the store lists it', async () => {
  const { billing, store } = billingOn('ios');
  store.purchase.mockResolvedValue({ status: 'purchased', expiresAt: 9000 });
  expect(await billing.purchase('quarterly')).toEqual({
    status: 'purchased',
    plan: 'quarterly',
    expiresAt: 9000,
  });
});

test('a purchase counts though the store drops out right after it', async () => {
  const { billing, store } = billingOn('android');
  store.listOwned.mockRejectedValue(OFFLINE);
  expect(await billing.purchase('lifetime')).toMatchObject({ status: 'purchased' });
});

test('a subscriber who buys lifetime is known to be still subscribed', async () => {
  const { billing } = billingOn('ios', [QUARTERLY]);
  expect(await billing.purchase('lifetime')).toMatchObject({ alsoSubscribed: true });
});

test.each(['pending', 'cancelled'] as const)('a %s purchase grants no plan', async (status) => {
  const { billing, store } = billingOn('ios');
  store.purchase.mockResolvedValue({ status });
  expect(await billing.purchase('lifetime')).toEqual({ status });
});

test('a store error makes a failed purchase', async () => {
  const { billing, store } = billingOn('ios');
  store.purchase.mockRejectedValue(OFFLINE);
  expect(await billing.purchase('lifetime')).toEqual({ status: 'failed' });
});

test('buying what is already owned unlocks it', async () => {
  const { billing, store } = billingOn('android', [LIFETIME]);
  store.purchase.mockResolvedValue({ status: 'alreadyOwned' });
  expect(await billing.purchase('lifetime')).toMatchObject({ status: 'purchased' });
});

test('buying again while a payment is pending grants no plan', async () => {
  const { billing, store } = billingOn('android');
  store.purchase.mockResolvedValue({ status: 'alreadyOwned' });
  expect(await billing.purchase('lifetime')).toEqual({ status: 'pending' });
});

test('restore finds a purchase that only the App Store knew of', async () => {
  const owned: OwnedProduct[] = [];
  const { billing, store } = billingOn('ios', owned);
  store.syncWithAppStore.mockImplementation(async () => void owned.push(LIFETIME));
  expect(await billing.restore()).toMatchObject({ plan: 'lifetime' });
});

test('restore asks for no password when the phone knows the purchase', async () => {
  const { billing, store } = billingOn('ios', [LIFETIME]);
  await billing.restore();
  expect(store.syncWithAppStore).not.toHaveBeenCalled();
});

test('restore on Android never calls on the App Store', async () => {
  const { billing, store } = billingOn('android');
  await billing.restore();
  expect(store.syncWithAppStore).not.toHaveBeenCalled();
});

test('a subscriber hears of a store event', () => {
  const { billing, storeEvent } = billingOn('ios');
  const onChange = jest.fn();
  billing.subscribe(onChange);
  storeEvent.emit();
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('on Android each foreground calls for a recheck', () => {
  const { billing, appState } = billingOn('android');
  const onChange = jest.fn();
  billing.subscribe(onChange);
  appState.leaveAndReturn();
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('nothing is heard after unsubscribing', () => {
  const { billing, storeEvent, appState } = billingOn('android');
  const onChange = jest.fn();
  const unsubscribe = billing.subscribe(onChange);
  unsubscribe();
  storeEvent.emit();
  appState.leaveAndReturn();
  expect(onChange).not.toHaveBeenCalled();
});
