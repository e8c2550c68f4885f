import { expect, jest, test } from '@jest/globals';
import { openApp, openTab, tap, wait } from '@test/app';
import { daily, LISBON, photo } from '@test/builders';
import { favorite, stored } from '@test/data';
import { neverAnswers } from '@test/faults';
import { fireEvent, screen } from '@testing-library/react-native';

import { DAY, SECOND } from '@/lib/time';

async function openSettings(assets) {
  const device = await openApp(assets);
  await openTab('Settings');
  return device;
}

test('the banner counts the trial’s days', async () => {
  const device = await openSettings([]);
  device.clock.advance(2 * DAY);
  await wait(10 * SECOND);
  expect(screen.getByText('Free trial · 5 days left')).toBeOnTheScreen();
});

test('a new hemisphere renames the seasons on Home at once', async () => {
  await openSettings(daily('a', 30));
  await tap('South', 'radio');
  await openTab('Home');
  expect(screen.getByTestId('home')).toHaveTextContent(/Winter of 2020/);
  expect(screen.getByTestId('home')).not.toHaveTextContent(/Summer/);
});

test('an excluded album leaves Home at once', async () => {
  await openSettings([photo('a', '2019-01-07', { albums: ['Work'] }), photo('b')]);
  await tap('Excluded albums');
  await tap('Work', 'switch');
  await tap('Back');
  await openTab('Home');
  expect(screen.queryByText('On this day')).toBeNull();
});

async function hideMarch2021() {
  await tap('Hidden photos');
  await tap('Hide a span of months');
  fireEvent(screen.getByLabelText('From'), 'valueChange', '2021-03-01');
  fireEvent(screen.getByLabelText('To'), 'valueChange', '2021-03-01');
  await tap('Hide March 2021');
}

test('a month can be hidden ahead of time', async () => {
  const device = await openSettings([photo('a', '2021-03-31')]);
  await hideMarch2021();
  expect(await stored(device, 'a')).toMatchObject({ isHidden: true });
});

test('a hidden month can be shown again', async () => {
  const device = await openSettings([photo('a', '2021-03-31')]);
  await hideMarch2021();
  await tap('Unhide March 2021');
  expect(await stored(device, 'a')).toMatchObject({ isHidden: false });
});

test('Re-index finds a location that was missed', async () => {
  const device = await openSettings([photo('a'), photo('b', '2020-01-01', { location: LISBON })]);
  device.library.add([photo('a', '2020-06-10', { location: LISBON })]);
  await tap('Re-index library');
  expect(await stored(device, 'a')).toMatchObject({ city: 'Lisbon' });
});

test('Re-index keeps the favorites', async () => {
  const device = await openSettings([photo('a')]);
  await favorite(device, 'a');
  await tap('Re-index library');
  expect(await stored(device, 'a')).toMatchObject({ isFavorite: true });
});

test('Re-index shows its progress', async () => {
  const device = await openSettings(daily('a', 3));
  jest.spyOn(device.library, 'listAssets').mockImplementation(neverAnswers);
  await tap('Re-index library');
  expect(screen.getByText('Reading photos · 0 of 3')).toBeOnTheScreen();
});

test('place names stay off when the system’s permission is refused', async () => {
  const device = await openSettings([]);
  await tap('Place names', 'switch');
  device.geocoder.answers.access = async () => false;
  await tap('Place names', 'switch');
  expect(screen.getByRole('switch', { name: 'Place names' })).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/location access/);
});
