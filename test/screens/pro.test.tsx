import { expect, jest, test } from '@jest/globals';
import {
  drawImages,
  launch,
  meanwhile,
  newDevice,
  openApp,
  openTab,
  photoIn,
  pullPanelDown,
  relaunch,
  tap,
  type,
  wait,
} from '@test/app';
import { daily, LISBON, photo } from '@test/builders';
import { mark, rowsOf } from '@test/data';
import { neverAnswers } from '@test/faults';
import { screen } from '@testing-library/react-native';

import { DAY, SECOND } from '@/lib/time';

const paywall = () => screen.queryByText('Memory cards and Home Screen widgets');

async function returnAfter(device, milliseconds) {
  device.clock.advance(milliseconds);
  await meanwhile(() => device.appState.leaveAndReturn());
}

/** On Home, with the trial over and its one notice closed. */
async function afterTheTrial() {
  const device = await newDevice(daily('a', 3, '2020-06-01', { location: LISBON }));
  await mark(device, 'a3');
  await launch(device);
  await returnAfter(device, 8 * DAY);
  await tap('Close');
  return device;
}

async function walk(tab, buttons) {
  await openTab(tab);
  for (const name of buttons) await tap(name);
}

test('the Paywall opens by itself once, and not again', async () => {
  const device = await afterTheTrial();
  await returnAfter(device, DAY);
  await relaunch(device);
  expect(paywall()).toBeNull();
});

test('a payer back after a month sees no Paywall', async () => {
  const device = await openApp([photo('a')]);
  await meanwhile(() => device.billing.setPlan('lifetime'));
  device.clock.advance(30 * DAY);
  await relaunch(device);
  await openTab('Drift');
  expect(paywall()).toBeNull();
});

test('a store that never answers holds up neither Home nor the trial', async () => {
  const device = await newDevice([photo('a')]);
  jest.spyOn(device.billing, 'getEntitlement').mockImplementation(neverAnswers);
  await launch(device);
  await openTab('Drift');
  expect(photoIn('cards')).toBe('a');
});

test.each([
  ['Search', ['Season']],
  ['Search', ['Lisbon']],
  ['Search', [/^2020,/]],
  ['Review', ['Delete 1']],
  ['Settings', ['Widget']],
  ['Home', [/^Featured/, 'Make Card']],
  ['Home', [/^Featured/, 'Add to Widget']],
  ['Home', [/^Featured/, 'View similar']],
  ['Home', [/^Featured/, /View full screen/, 'Make Card']],
  ['Home', ['Open today’s collection', 'Sort in Drift']],
])('after the trial, %s then %p opens the Paywall', async (tab, buttons) => {
  await afterTheTrial();
  await walk(tab, buttons);
  expect(paywall()).toBeOnTheScreen();
});

test.each([
  ['Home', [/^Featured/, 'Favorite'], 'Favorite', [{ inWidget: 0 }]],
  [
    'Home',
    [/^Featured/, 'Mark for Delete'],
    'ReviewItem',
    [{ state: 'pending' }, { state: 'pending' }],
  ],
  ['Home', [/^Featured/, 'Hide', 'This day'], 'Hidden', [{ kind: 'days' }]],
  ['Review', ['Restore all'], 'ReviewItem', [{ state: 'restored' }]],
])('after the trial, %s then %p still works', async (tab, buttons, table, rows) => {
  const device = await afterTheTrial();
  await walk(tab, buttons);
  expect(await rowsOf(device, table)).toMatchObject(rows);
});

test('after the trial, the viewer still shares a plain photo', async () => {
  const device = await afterTheTrial();
  await pullPanelDown();
  await tap('Share');
  expect(device.imageExport.shared).toHaveLength(1);
});

test('after the trial, keyword search still works', async () => {
  await afterTheTrial();
  await openTab('Search');
  await type('Search photos', 'lisbon');
  expect(screen.getByText('2 photos · Newest first')).toBeOnTheScreen();
});

test('closing the Paywall over Drift leaves a calm locked state', async () => {
  await afterTheTrial();
  await walk('Drift', ['Close']);
  expect(screen.getByText('Drift is part of Pro')).toBeOnTheScreen();
});

test('after a purchase, the user lands on what they asked for', async () => {
  await afterTheTrial();
  await walk('Home', [/^Featured/, 'Make Card', 'Subscribe for €4.99 a quarter']);
  expect(screen.getByLabelText('Card preview')).toBeOnTheScreen();
});

test('a trial that ends mid-card keeps the caption', async () => {
  const device = await openApp([photo('a')]);
  await walk('Home', [/^Featured/, 'Make Card']);
  await drawImages();
  await type('Caption', 'Maples');
  device.clock.advance(8 * DAY);
  await wait(10 * SECOND);
  await tap('Share');
  await tap(/^Subscribe/);
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Maples');
});

test.each([
  ['failed', /didn’t go through/],
  ['pending', /waiting for approval/],
])('a %s purchase is explained on the Paywall', async (outcome, message) => {
  const device = await afterTheTrial();
  device.billing.outcome = outcome;
  await walk('Drift', [/^Subscribe/]);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('a cancelled purchase is silent', async () => {
  const device = await afterTheTrial();
  device.billing.outcome = 'cancelled';
  await walk('Drift', [/^Subscribe/]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an approval that arrives later unlocks Drift', async () => {
  const device = await afterTheTrial();
  await openTab('Drift');
  await meanwhile(() => device.billing.setPlan('quarterly'));
  expect(screen.getByTestId('cards')).toBeOnTheScreen();
});

test('an unreachable store offers Retry, which brings the prices', async () => {
  const device = await afterTheTrial();
  device.billing.isReachable = false;
  await openTab('Drift');
  device.billing.isReachable = true;
  await tap('Retry');
  expect(screen.getByText('€29.99')).toBeOnTheScreen();
});

test('Restore says when it finds nothing', async () => {
  await openApp([]);
  await walk('Settings', ['Restore purchases']);
  expect(screen.getByRole('alert')).toHaveTextContent(
    'No purchase was found for this store account.',
  );
});

test('a subscriber who buys lifetime is led to cancel the subscription', async () => {
  const device = await openApp([]);
  await meanwhile(() => device.billing.setPlan('quarterly'));
  await walk('Settings', ['See plans', 'Buy for €29.99', 'Manage']);
  expect(device.links.opened).toEqual([device.billing.manageUrl]);
});

test('Terms open from the Paywall', async () => {
  await openApp([]);
  await walk('Settings', ['See plans', 'Terms']);
  expect(screen.getByText('What stays free')).toBeOnTheScreen();
});
