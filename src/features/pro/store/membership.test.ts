import { expect, jest, test } from '@jest/globals';
import { FakeClock, FakeSecureStorage } from '@test/fakes/fakeDevice';
import { delay } from 'es-toolkit';

import { DAY, SECOND } from '@/lib/time';

import { createMembership } from './membership';
import { FakeBilling } from '../../../../dev/fakeBilling';

/** The app at its first launch. `launchAfter` starts it afresh later, and gives the access then. */
async function install() {
  const clock = new FakeClock();
  const services = {
    clock,
    billing: new FakeBilling(clock),
    secureStorage: new FakeSecureStorage(),
  };
  const membership = createMembership(services);
  await membership.recheck();

  async function launchAfter(milliseconds) {
    clock.advance(milliseconds);
    const relaunched = createMembership(services);
    await relaunched.recheck();
    return relaunched.store.getState().access;
  }
  return { ...services, membership, launchAfter };
}

test.each([
  ['at once', 0, { status: 'trial', daysLeft: 7 }],
  ['one second before 7 days', 7 * DAY - SECOND, { status: 'trial', daysLeft: 1 }],
  ['one second after 7 days', 7 * DAY + SECOND, { status: 'ended' }],
])('the trial, %s', async (_, elapsed, access) => {
  expect(await (await install()).launchAfter(elapsed)).toEqual(access);
});

test('setting the clock back does not bring the trial back', async () => {
  const app = await install();
  await app.launchAfter(8 * DAY);
  expect(await app.launchAfter(-7 * DAY)).toEqual({ status: 'ended' });
});

test.each([
  ['quarterly', 7, 'pro'],
  ['quarterly', 8, 'unconfirmed'],
  ['lifetime', 7, 'pro'],
  ['lifetime', 8, 'unconfirmed'],
])('%s, after %i days offline, is %s', async (plan, days, status) => {
  const app = await install();
  await app.membership.purchase(plan);
  app.billing.isReachable = false;
  expect(await app.launchAfter(days * DAY)).toMatchObject({ status });
});

test('a subscription that has run out ends Pro', async () => {
  const app = await install();
  await app.membership.purchase('quarterly');
  expect(await app.launchAfter(92 * DAY)).toEqual({ status: 'ended' });
});

test('a subscription that runs out while the app is open ends Pro', async () => {
  const { membership, clock } = await install();
  await membership.purchase('quarterly');
  clock.advance(90.5 * DAY);
  await membership.recheck();
  clock.advance(0.6 * DAY);
  membership.tick();
  await delay(0);
  expect(membership.tick()).toEqual({ status: 'ended' });
});

test('a refund ends Pro', async () => {
  const app = await install();
  await app.membership.purchase('lifetime');
  await app.launchAfter(8 * DAY);
  app.billing.setPlan(null);
  expect(await app.launchAfter(SECOND)).toEqual({ status: 'ended' });
});

test.each(['cancelled', 'failed', 'pending'])('a %s purchase changes nothing', async (outcome) => {
  const { membership, billing, secureStorage } = await install();
  const before = new Map(secureStorage.values);
  billing.outcome = outcome;
  await membership.purchase('lifetime');
  expect(secureStorage.values).toEqual(before);
});

test('a slow answer from before a purchase does not undo it', async () => {
  const { membership, billing } = await install();
  jest
    .spyOn(billing, 'getEntitlement')
    .mockImplementation(() => membership.purchase('lifetime').then(() => null));
  await membership.recheck();
  expect(membership.tick()).toEqual({ status: 'pro', plan: 'lifetime' });
});

test('an unreadable secure store is not a first launch', async () => {
  const app = await install();
  jest.spyOn(app.secureStorage, 'read').mockRejectedValueOnce(new Error('Locked'));
  expect(await app.launchAfter(8 * DAY)).toEqual({ status: 'unknown' });
  expect(await app.launchAfter(SECOND)).toEqual({ status: 'ended' });
});

test('with the secure store unreadable, the store’s word still unlocks', async () => {
  const app = await install();
  await app.membership.purchase('lifetime');
  app.secureStorage.isLocked = true;
  expect(await app.launchAfter(30 * DAY)).toEqual({ status: 'pro', plan: 'lifetime' });
});

test('a damaged record starts no new trial', async () => {
  const app = await install();
  app.secureStorage.values.set('entitlement', '{"trialSta');
  expect(await app.launchAfter(SECOND)).toEqual({ status: 'ended' });
});
