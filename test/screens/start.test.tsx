import { expect, jest, test } from '@jest/globals';
import { freshInstall, launch, meanwhile, newDevice, openApp, tap, wait } from '@test/app';
import { daily, LISBON, photo } from '@test/builders';
import { fails, fillDisk, neverAnswers } from '@test/faults';
import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { prepareDatabase } from '@/db/database';
import { MINUTE, SECOND } from '@/lib/time';

async function allowAccess(assets, prepare = () => undefined) {
  const device = await freshInstall(assets);
  prepare(device);
  await launch(device);
  await tap('Continue');
  await wait(2 * SECOND);
  return device;
}

test('a new user goes from Onboarding to a Home with place names', async () => {
  await allowAccess(daily('a', 12, '2020-06-01', { location: LISBON }));
  await tap('Name places and continue');
  await wait(3 * SECOND);
  expect(screen.getByLabelText(/^Featured photo, Summer in Lisbon/)).toBeOnTheScreen();
});

test('going on without place names looks nothing up', async () => {
  const device = await allowAccess(daily('a', 3, '2020-06-01', { location: LISBON }));
  await tap('Continue without place names');
  expect(screen.getByLabelText(/^Featured photo, Summer of 2020/)).toBeOnTheScreen();
  expect(device.geocoder.lookups).toEqual([]);
});

test('Home is closed until the first batch is in', async () => {
  await allowAccess(daily('a', 3), ({ library }) =>
    jest.spyOn(library, 'listAssets').mockImplementation(neverAnswers),
  );
  expect(screen.getByRole('button', { name: 'Name places and continue' })).toBeDisabled();
});

test('Home opens after the first batch, and says that work goes on', async () => {
  const assets = daily('a', 600);
  await allowAccess(assets, ({ library }) =>
    jest
      .spyOn(library, 'listAssets')
      .mockResolvedValueOnce(assets.slice(100))
      .mockImplementation(neverAnswers),
  );
  await tap('Continue without place names');
  expect(screen.getByLabelText(/^Featured photo/)).toBeOnTheScreen();
  expect(screen.getByText('Reading photos · 500 of 600')).toBeOnTheScreen();
});

test('an empty library has its own state', async () => {
  await allowAccess([]);
  await tap('Continue without place names');
  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});

test('access granted in Settings is noticed on return', async () => {
  const device = await newDevice(daily('a', 3));
  device.library.setAccess('denied');
  await launch(device);
  device.library.setAccess('full');
  await meanwhile(() => device.appState.leaveAndReturn());
  await wait(3 * SECOND);
  expect(screen.getByLabelText(/^Featured photo/)).toBeOnTheScreen();
});

test('under limited access, Manage brings in the newly selected photos', async () => {
  const device = await newDevice([photo('a'), photo('b', '2019-01-07')]);
  device.library.setAccess('limited', ['a']);
  device.library.answers.selection = async () => ['a', 'b'];
  await launch(device);
  expect(screen.getByText('Only selected photos are visible')).toBeOnTheScreen();

  await tap('Manage');
  await wait(3 * SECOND);

  expect(screen.getByTestId('on this day')).toBeOnTheScreen();
});

test('a change in the library shows up while the app is open', async () => {
  const device = await openApp([photo('a')]);
  device.library.add([photo('b', '2019-01-07')]);
  device.library.announceChange();
  await wait(3 * SECOND);
  expect(screen.getByTestId('on this day')).toBeOnTheScreen();
});

test('Home draws at once while the scan is stalled', async () => {
  const device = await newDevice(daily('a', 3));
  jest.spyOn(device.library, 'listAssets').mockImplementation(neverAnswers);
  await launch(device);
  expect(screen.getByLabelText(/^Featured photo/)).toBeOnTheScreen();
});

test.each([
  ['countAssets', fails],
  ['listAssets', neverAnswers],
  ['listAlbums', fails],
  ['listAlbumAssetIds', neverAnswers],
  ['getLocation', neverAnswers],
  ['canReadLocations', fails],
])('when the library’s %s %p, Home says so and offers Retry', async (method, fault) => {
  const device = await newDevice([photo('a')]);
  device.library.add(daily('new', 3, '2021-01-01', { albums: ['Dogs'] }));
  jest.spyOn(device.library, method).mockImplementation(fault);
  await launch(device);
  await wait(3 * MINUTE);
  expect(screen.getByText(/Couldn’t read all of your library/)).toBeOnTheScreen();
});

test('Retry clears a failed scan', async () => {
  const device = await newDevice([photo('a')]);
  jest.spyOn(device.library, 'countAssets').mockImplementationOnce(fails);
  await launch(device);
  await tap('Retry');
  expect(screen.queryByText(/Couldn’t read/)).toBeNull();
});

test.each([fails, neverAnswers])(
  'when opening the database %p, Try again gets in',
  async (fault) => {
    const device = await newDevice([photo('a')]);
    jest.spyOn(device, 'openDatabase').mockImplementationOnce(fault);
    await launch(device);
    await wait(MINUTE);
    await tap('Try again');
    expect(screen.getByLabelText(/^Featured photo/)).toBeOnTheScreen();
  },
);

test('a database from a newer version asks for an update', async () => {
  const device = await newDevice([]);
  await device.sqlite.execAsync('PRAGMA user_version = 99');
  await launch({ ...device, openDatabase: () => prepareDatabase(device.sqlite) });
  expect(screen.getByText('Update Tideline')).toBeOnTheScreen();
});

test('a screen that crashes leaves a way on', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const device = await newDevice([photo('a')]);
  const uriOf = jest.spyOn(device.library, 'uriOf').mockImplementation(() => {
    throw new Error('Broken');
  });
  await launch(device);
  uriOf.mockRestore();
  await tap('Try again');
  expect(screen.getByLabelText(/^Featured photo/)).toBeOnTheScreen();
});

test('with the disk full, a new day says what to do', async () => {
  const device = await newDevice([photo('a')]);
  fillDisk(device);
  await launch(device);
  expect(screen.getByText(/Your phone is out of storage/)).toBeOnTheScreen();
});

test('the photos on Home are the next to get their location', async () => {
  const assets = [photo('oldest', '2010-01-07', { location: LISBON }), ...daily('a', 600)];
  await allowAccess(assets, ({ library }) => {
    const getLocation = library.getLocation.bind(library);
    library.getLocation = (assetId) => delay(100).then(() => getLocation(assetId));
  });
  await tap('Name places and continue');
  await wait(35 * SECOND);
  expect(screen.getByTestId('on this day')).toHaveTextContent(/2010Lisbon/);
});

test.each([
  ['geocoder', 'lookUp'],
  ['secureStorage', 'read'],
  ['widgetStore', 'listImages'],
])('Home works while %s.%s never answers', async (service, method) => {
  await allowAccess(daily('a', 3, '2020-06-01', { location: LISBON }), (device) =>
    jest.spyOn(device[service], method).mockImplementation(neverAnswers),
  );
  await tap('Name places and continue');
  await wait(MINUTE);
  expect(screen.getByLabelText(/^Featured photo/)).toBeOnTheScreen();
});
