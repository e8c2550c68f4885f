import { expect, jest, test } from '@jest/globals';
import {
  failImage,
  launch,
  meanwhile,
  newDevice,
  openApp,
  openTab,
  photoIn,
  pullPanelDown,
  relaunch,
  speak,
  tap,
  turnPage,
  wait,
} from '@test/app';
import { burst, daily, KYOTO, photo, series } from '@test/builders';
import { favorite, rowsOf, stored } from '@test/data';
import { neverAnswers } from '@test/faults';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { uniq } from 'es-toolkit';

import { MINUTE, SECOND } from '@/lib/time';

const IN_TOKYO_AT_2350 = { now: '2027-01-07T23:50:00+09:00', zone: 'Asia/Tokyo' };
const TWO_DATES = [photo('7th', '2019-01-07'), photo('8th', '2019-01-08'), ...daily('a', 40)];

async function passMidnight(device) {
  device.clock.advance(20 * MINUTE);
  await wait(10 * SECOND);
}

test('On this day is hidden when no earlier year has photos', async () => {
  await openApp(daily('a', 3));
  expect(screen.queryByText('On this day')).toBeNull();
});

test('a photo is captioned with its local date', async () => {
  await openApp([photo('a', '2022-12-19T00:30:00Z')], { zone: 'America/New_York' });
  expect(screen.getByText(/^December 18, 2022/)).toBeOnTheScreen();
});

test('a year whose only photo was deleted elsewhere goes without an error', async () => {
  const device = await openApp([photo('a', '2019-01-07'), photo('b', '2022-01-07')]);
  device.library.remove(['a']);
  await failImage('a');
  expect(within(screen.getByTestId('on this day')).getByRole('heading')).toHaveTextContent('2022');
});

test('See all opens the whole day', async () => {
  await openApp(series('a', 14, '2019-01-07', MINUTE));
  await tap('See all from 2019');
  expect(screen.getByText('8 years ago · 14 photos')).toBeOnTheScreen();
});

test('a foreground brings a new lead', async () => {
  const device = await openApp(daily('a', 12));
  const lead = photoIn('hero');
  await meanwhile(() => device.appState.leaveAndReturn());
  expect(photoIn('hero')).not.toBe(lead);
});

test('leads keep changing across kills', async () => {
  const device = await newDevice(daily('a', 12));
  await favorite(device, 'a1');
  await launch(device);
  await relaunch(device);
  await relaunch(device);
  expect(uniq(JSON.parse((await rowsOf(device, 'DailyCollection'))[0].leadIds))).toHaveLength(3);
});

test('a tab switch leaves the hero alone', async () => {
  await openApp(daily('a', 12));
  await turnPage('hero', 1);
  const current = photoIn('hero');
  await openTab('Search');
  await openTab('Home');
  expect(photoIn('hero')).toBe(current);
});

test('coming back from a share sheet leaves the hero alone', async () => {
  const device = await openApp(daily('a', 12));
  jest
    .spyOn(device.imageExport, 'share')
    .mockImplementation(async () => device.appState.leaveAndReturn());
  const lead = photoIn('hero');
  await tap(/^Featured photo/);
  await tap('Share');
  await tap('Back');
  expect(photoIn('hero')).toBe(lead);
});

test('a foreground with the viewer open leaves the hero alone', async () => {
  const device = await openApp(daily('a', 12));
  const lead = photoIn('hero');
  await pullPanelDown();
  await meanwhile(() => device.appState.leaveAndReturn());
  await tap('Close');
  expect(photoIn('hero')).toBe(lead);
});

test('left open past midnight in Tokyo, Home turns to the new day', async () => {
  await passMidnight(await openApp(TWO_DATES, IN_TOKYO_AT_2350));
  expect(screen.getByText('January 8')).toBeOnTheScreen();
});

test('opened again at 06:00 in Tokyo, Home has a new collection', async () => {
  const device = await openApp(TWO_DATES, IN_TOKYO_AT_2350);
  device.clock.set('2027-01-08T06:00:00+09:00');
  await meanwhile(() => device.appState.leaveAndReturn());
  expect(await rowsOf(device, 'DailyCollection')).toMatchObject([
    { date: '2027-01-07' },
    { date: '2027-01-08' },
  ]);
});

test('flying over the date line turns the day', async () => {
  const device = await openApp(TWO_DATES, { now: '2027-01-07T20:00:00Z' });
  device.clock.zone = 'Pacific/Auckland';
  await meanwhile(() => device.appState.leaveAndReturn());
  expect(screen.getByText('January 8')).toBeOnTheScreen();
});

test('the new day waits for the finger to lift', async () => {
  const device = await openApp(TWO_DATES, IN_TOKYO_AT_2350);
  fireEvent(screen.getByTestId('home'), 'touchStart');
  await passMidnight(device);
  expect(screen.getByText('January 7')).toBeOnTheScreen();
  await meanwhile(() => fireEvent(screen.getByTestId('home'), 'touchEnd'));
  expect(screen.getByText('January 8')).toBeOnTheScreen();
});

test('only a page that has settled counts as shown', async () => {
  const device = await openApp(daily('a', 12));
  const lead = photoIn('hero');
  fireEvent(screen.getByTestId('hero'), 'pageScrollStateChanged', {
    nativeEvent: { pageScrollState: 'dragging' },
  });
  await turnPage('hero', 1);
  expect((await rowsOf(device, 'PhotoIndex')).filter((row) => row.shownCount > 0)).toMatchObject([
    { assetId: lead, shownCount: 1 },
  ]);
});

test('only the current page and its neighbors load', async () => {
  await openApp(daily('a', 12));
  await turnPage('hero', 3);
  expect(
    within(screen.getByTestId('hero')).getAllByTestId(/^large photo/, {
      includeHiddenElements: true,
    }),
  ).toHaveLength(3);
});

test('a marked photo leaves the hero, and the next takes its place', async () => {
  await openApp(daily('a', 12));
  await turnPage('hero', 3);
  const next = photoIn('hero');
  await turnPage('hero', 2);
  await tap(/^Featured photo/);
  await tap('Mark for Delete');
  await tap('Back');
  expect(photoIn('hero')).toBe(next);
});

test('closing the viewer leaves the hero on the photo last viewed', async () => {
  await openApp(daily('a', 12));
  await pullPanelDown();
  await turnPage('viewer', 2);
  const viewed = photoIn('viewer');
  await tap('Close');
  expect(photoIn('hero')).toBe(viewed);
});

test('the viewer closes only once its pages are at rest', async () => {
  const report = (pageScrollState) =>
    meanwhile(() =>
      fireEvent(screen.getByTestId('viewer'), 'pageScrollStateChanged', {
        nativeEvent: { pageScrollState },
      }),
    );
  await openApp(daily('a', 3));
  await pullPanelDown();
  await report('dragging');
  await tap('Close');
  expect(screen.getByTestId('viewer')).toBeOnTheScreen();
  await report('idle');
  expect(screen.queryByTestId('viewer')).toBeNull();
});

test('a screen reader can open the viewer and turn its pages', async () => {
  await openApp(daily('a', 3));
  await speak(/^Featured photo/, 'View full screen');
  await speak(/^Photo,/, 'Next photo');
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('the viewer skips a photo that was deleted elsewhere', async () => {
  const device = await openApp(daily('a', 3));
  await pullPanelDown();
  const deleted = photoIn('viewer');
  device.library.remove([deleted]);
  await failImage(deleted);
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('the viewer shares a copy, never the original', async () => {
  const device = await openApp([photo('a')]);
  await pullPanelDown();
  await tap('Share');
  expect(device.imageExport.shared).toEqual(['file:///copy-of-a-4096.jpg']);
});

test('a photo that never loads shows a placeholder, and stays a favorite', async () => {
  const device = await newDevice([photo('a')]);
  await favorite(device, 'a');
  await launch(device);
  await wait(3 * SECOND);
  expect(screen.getByText('This photo isn’t on your phone right now.')).toBeOnTheScreen();
  await failImage('a');
  expect(await stored(device, 'a')).toMatchObject({ isFavorite: true });
});

test('the hint about pulling shows once', async () => {
  const device = await openApp([photo('a')]);
  expect(screen.getByText('Pull down for full screen')).toBeOnTheScreen();
  await wait(8 * SECOND);
  await relaunch(device);
  expect(screen.queryByText('Pull down for full screen')).toBeNull();
});

test('Photo Detail tells the place, time, season and orientation', async () => {
  await openApp([photo('a', '2020-11-21T15:42:10+09:00', { location: KYOTO })]);
  await tap(/^Featured photo/);
  expect(screen.getByText('Kyoto, Japan')).toBeOnTheScreen();
  expect(screen.getByText('Saturday, November 21, 2020 · 3:42 PM')).toBeOnTheScreen();
  expect(screen.getByText('Autumn · Portrait · 6 years ago')).toBeOnTheScreen();
});

test.each(['This photo', 'This day', 'This place'])(
  'hiding "%s" leaves no shot of the moment on Home',
  async (choice) => {
    await openApp(burst('b', 3, '2020-11-21', { location: KYOTO }));
    await tap(/^Featured photo/);
    await tap('Hide');
    await tap(choice);
    await tap('Back');
    expect(screen.getByText('Nothing to show here')).toBeOnTheScreen();
  },
);

test('Undo brings a hidden photo back', async () => {
  await openApp([photo('a')]);
  await tap(/^Featured photo/);
  await tap('Hide');
  await tap('This photo');
  await tap('Undo');
  await tap('Back');
  expect(photoIn('hero')).toBe('a');
});

test('the new day waits for the viewer to close', async () => {
  const device = await openApp(TWO_DATES, IN_TOKYO_AT_2350);
  await pullPanelDown();
  await passMidnight(device);
  expect(screen.getByText('January 7', { includeHiddenElements: true })).toBeOnTheScreen();
  await tap('Close');
  expect(screen.getByText('January 8')).toBeOnTheScreen();
});

test('a copy that never comes ends sharing with a message', async () => {
  const device = await openApp([photo('a')]);
  jest.spyOn(device.imageExport, 'copyPhoto').mockImplementation(neverAnswers);
  await pullPanelDown();
  await tap('Share');
  await wait(30 * SECOND);
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t share this photo/);
});
