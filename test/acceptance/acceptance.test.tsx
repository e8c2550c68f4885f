import { expect, jest, test } from '@jest/globals';
import {
  drag,
  drawImages,
  freshInstall,
  launch,
  meanwhile,
  newDevice,
  openApp,
  openTab,
  photoIn,
  pullPanelDown,
  swipeCard,
  tap,
  turnPage,
  type,
} from '@test/app';
import { daily, LANDSCAPE, LISBON, photo, PORTO, PORTRAIT } from '@test/builders';
import { mark, rowsOf } from '@test/data';
import { screen, within } from '@testing-library/react-native';
import { intersection } from 'es-toolkit';

import { DAY } from '@/lib/time';

test('1. denying access on a fresh install shows the empty state with Open Settings', async () => {
  const device = await freshInstall(daily('a', 3));
  device.library.answers.access = async () => 'denied';
  await launch(device);

  await tap('Continue');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('2. photos of today’s date in 2019 and 2022 make two year groups', async () => {
  await openApp([photo('a', '2019-01-07'), photo('b', '2022-01-07'), photo('c', '2020-01-08')]);

  const years = within(screen.getByTestId('on this day')).getAllByRole('heading');

  expect(years.map((year) => year.props.children)).toEqual([2022, 2019]);
});

test('3. swiping the hero shows the next photo in a layout for its orientation', async () => {
  await openApp([
    photo('tall', '2020-06-01', { ...PORTRAIT, location: LISBON }),
    photo('wide', '2020-06-02', LANDSCAPE),
  ]);
  expect(screen.getByTestId(/(cover|masthead) layout/)).toBeOnTheScreen();

  await turnPage('hero', 1);

  expect(photoIn('hero')).toBe('wide');
  expect(screen.getByTestId('backdrop layout')).toBeOnTheScreen();
});

test('4. pulling the panel down opens the viewer, which swipes sideways and closes downward', async () => {
  await openApp(daily('a', 3));
  const lead = photoIn('hero');

  await pullPanelDown();
  expect(photoIn('viewer')).toBe(lead);

  await turnPage('viewer', 1);
  expect(photoIn('viewer')).not.toBe(lead);

  await drag('viewer drag', 'down');
  expect(screen.queryByTestId('viewer')).toBeNull();
});

test('5. Lisbon, summer and landscape together show only matching photos, with a count', async () => {
  await openApp([
    photo('match', '2021-07-10', { ...LANDSCAPE, location: LISBON }),
    photo('upright', '2021-07-11', { ...PORTRAIT, location: LISBON }),
    photo('winter', '2021-01-10', { ...LANDSCAPE, location: LISBON }),
    photo('porto', '2021-07-20', { ...LANDSCAPE, location: PORTO }),
  ]);
  await openTab('Search');

  await tap('Place');
  await tap('Lisbon', 'radio');
  await tap('Season');
  await tap('Summer', 'radio');
  await tap('Orientation');
  await tap('Landscape', 'radio');

  expect(screen.getByText('1 photo · Newest first')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Photo/ })).toHaveAccessibleName(
    'Photo, Lisbon, July 10, 2021',
  );
});

test('6. undo after a left swipe returns the same photo and leaves no DriftAction', async () => {
  const device = await openApp(daily('a', 5));
  await openTab('Drift');
  const first = photoIn('cards');
  await swipeCard('left');
  expect(photoIn('cards')).not.toBe(first);

  await tap('Undo');

  expect(photoIn('cards')).toBe(first);
  expect(await rowsOf(device, 'DriftAction')).toEqual([]);
});

test('7. marking three in Drift and restoring one offers Delete 2', async () => {
  await openApp(daily('a', 5));
  await openTab('Drift');
  await tap('To Review');
  await tap('To Review');
  await tap('To Review');
  await openTab('Review');

  await tap(/^Restore Photo/);

  expect(screen.getByRole('button', { name: 'Delete 2' })).toBeOnTheScreen();
});

test('8. cancelling the system’s prompt leaves the items pending', async () => {
  const device = await newDevice(daily('a', 3));
  device.library.answers.trash = jest.fn(async () => false);
  await mark(device, 'a1', 'a2');
  await launch(device);
  await openTab('Review');

  await tap('Delete 2');

  expect(device.library.answers.trash).toHaveBeenCalledTimes(1);
  expect(await rowsOf(device, 'ReviewItem')).toMatchObject([
    { state: 'pending' },
    { state: 'pending' },
  ]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('9. a Film card’s caption stops at 80, and Share opens the sheet with the image', async () => {
  const device = await openApp([photo('a', '2020-06-10', { width: 3000, height: 2000 })]);
  await tap(/^Featured photo/);
  await tap('Make Card');
  await tap('Film', 'radio');
  await drawImages();

  await type('Caption', 'x'.repeat(81));
  await tap('Share');

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('x'.repeat(80));
  expect(device.imageExport.shared).toEqual([expect.stringMatching(/capture-1080x/)]);
});

test('10. eight days after the first launch, Drift opens the Paywall with localized prices', async () => {
  const device = await openApp(daily('a', 3));
  device.billing.products = [
    { plan: 'quarterly', price: '¥800' },
    { plan: 'lifetime', price: '¥4,800' },
  ];
  device.clock.advance(8 * DAY);

  await openTab('Drift');

  expect(screen.getByRole('radio', { name: 'Quarterly' })).toHaveTextContent(/¥800/);
  expect(screen.getByRole('radio', { name: 'Lifetime' })).toHaveTextContent(/¥4,800/);
});

test('11. after a reinstall, Restore purchases makes a lifetime purchase active', async () => {
  const device = await newDevice(daily('a', 3));
  device.billing.restore = async () => ({ plan: 'lifetime' });
  await launch(device);
  await openTab('Settings');

  await tap('Restore purchases');

  expect(screen.getByText('Lifetime · Active')).toBeOnTheScreen();
});

test('12. the next day has a new collection that shares no photo with the last', async () => {
  const device = await openApp(daily('a', 60));

  device.clock.advance(DAY);
  await meanwhile(() => device.appState.leaveAndReturn());

  const [first, second] = (await rowsOf(device, 'DailyCollection')).map((row) =>
    JSON.parse(row.assetIds),
  );
  expect(second).toHaveLength(12);
  expect(intersection(first, second)).toEqual([]);
});
