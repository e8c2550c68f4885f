import { expect, jest, test } from '@jest/globals';
import { launch, meanwhile, newDevice, openApp, openTab, tap } from '@test/app';
import { daily, KYOTO, photo, PORTO } from '@test/builders';
import { favorite } from '@test/data';
import { fails } from '@test/faults';
import { screen } from '@testing-library/react-native';

import { SECOND } from '@/lib/time';

const TWO_PLACES = [
  photo('x', '2020-11-21', { location: KYOTO }),
  photo('y', '2021-05-05', { location: PORTO }),
];

async function openSetup(assets) {
  const device = await newDevice(assets);
  for (const { assetId } of assets) {
    await favorite(device, assetId);
    device.clock.advance(SECOND);
  }
  await launch(device);
  await openTab('Settings');
  await tap('Widget');
  return device;
}

test('Add to Widget puts the photo in shared storage', async () => {
  const device = await openApp([photo('a')]);
  await tap(/^Featured photo/);
  await tap('Add to Widget');
  expect(device.widgetStore.list.entries).toMatchObject([{ link: 'tideline://photo/a' }]);
});

test('without favorites, the preview asks for some', async () => {
  await openSetup([]);
  expect(screen.getByText('Add favorites in the app')).toBeOnTheScreen();
});

test('a toggle takes a favorite off the widget', async () => {
  const device = await openSetup(TWO_PLACES);
  await tap('Kyoto', 'switch');
  expect(device.widgetStore.list.entries).toMatchObject([{ place: 'Porto' }]);
});

test('Hourly reaches the widget', async () => {
  const device = await openSetup(TWO_PLACES);
  await tap('Hourly', 'radio');
  expect(device.widgetStore.list.secondsPerPhoto).toBe(3600);
});

test('the limit of 20 explains itself', async () => {
  await openSetup(daily('a', 21));
  await tap('June 21, 2020', 'switch');
  expect(screen.getByRole('alert')).toHaveTextContent(/The widget holds 20 photos/);
});

test('a widget store that fails is reported, and tried again at the next foreground', async () => {
  const device = await newDevice([]);
  jest.spyOn(device.widgetStore, 'writeList').mockImplementationOnce(fails);
  await launch(device);
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t update the widget/);
  await meanwhile(() => device.appState.leaveAndReturn());
  expect(device.widgetStore.list).not.toBeNull();
});

test('a cold tap on X opens X, and a warm tap on Y then opens Y', async () => {
  const device = await newDevice(TWO_PLACES);
  device.links.initial = 'tideline://photo/x';
  await launch(device);
  expect(screen.getByText('Kyoto, Japan')).toBeOnTheScreen();
  await meanwhile(() => device.links.receive('tideline://photo/y'));
  expect(screen.getByText('Porto, Portugal')).toBeOnTheScreen();
});

test.each(['tideline://photo/gone', 'tideline://photo/%E0%A4%A'])(
  'the link %s opens Home',
  async (link) => {
    const device = await openSetup(TWO_PLACES);
    await meanwhile(() => device.links.receive(link));
    expect(screen.getByLabelText('Home')).toBeSelected();
  },
);
