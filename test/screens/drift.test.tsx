import { expect, jest, test } from '@jest/globals';
import {
  launch,
  meanwhile,
  newDevice,
  openApp,
  openTab,
  photoIn,
  relaunch,
  speak,
  swipeCard,
  tap,
  turnPage,
  wait,
} from '@test/app';
import { burst, daily, photo, series } from '@test/builders';
import { favorite, mark, rowsOf } from '@test/data';
import { fillDisk, neverAnswers, statementsOf } from '@test/faults';
import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Platform } from 'react-native';

import { MINUTE, SECOND } from '@/lib/time';

async function openDrift(assets) {
  const device = await openApp(assets);
  await openTab('Drift');
  return device;
}

async function tapQuickly(name, times) {
  const button = screen.getByRole('button', { name });
  await meanwhile(() => range(times).forEach(() => fireEvent.press(button)));
}

async function openReview(count) {
  const assets = daily('a', count);
  const device = await newDevice(assets);
  await favorite(device, 'a1');
  await mark(device, ...assets.map(({ assetId }) => assetId));
  await launch(device);
  await openTab('Review');
  return device;
}

test.each([
  ['right', 'keep'],
  ['left', 'skip'],
  ['up', 'favorite'],
])('a swipe %s records a %s', async (direction, action) => {
  const device = await openDrift(daily('a', 3));
  const assetId = photoIn('cards');
  await swipeCard(direction);
  expect(await rowsOf(device, 'DriftAction')).toMatchObject([{ assetId, action }]);
});

test('a screen reader can decide from the card', async () => {
  await openDrift(daily('a', 3));
  await speak(/^Photo,/, 'Keep');
  expect(screen.getByText('1 sorted today')).toBeOnTheScreen();
});

test('the guide goes with the first decision', async () => {
  await openDrift(daily('a', 3));
  expect(screen.getByText(/Swiping left deletes nothing/)).toBeOnTheScreen();
  await tap('Skip');
  expect(screen.queryByText(/Swiping left deletes nothing/)).toBeNull();
});

test('ten taps between two renders sort ten photos', async () => {
  await openDrift(daily('a', 12));
  await tapQuickly('Keep', 10);
  expect(screen.getByText('10 sorted today')).toBeOnTheScreen();
});

test('when a write fails, the card returns with a message', async () => {
  const device = await openDrift(daily('a', 3));
  await tap('Keep');
  const card = photoIn('cards');
  fillDisk(device);
  await tap('Keep');
  expect(photoIn('cards')).toBe(card);
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save that.*out of storage/);
});

test.each(['Keep', 'Favorite'])('%s makes neither Home nor Search read again', async (action) => {
  const device = await openApp(daily('a', 30));
  await openTab('Search');
  await openTab('Drift');
  const statements = await statementsOf(device, () => tap(action));
  expect(statements.join()).not.toMatch(/DailyCollection|coverRow/);
});

test('twenty cards bring a summary', async () => {
  await openDrift(daily('a', 40));
  await tapQuickly('Skip', 2);
  await tapQuickly('Keep', 18);
  expect(screen.getByText('Eighteen photos, sorted')).toBeOnTheScreen();
});

test('one tap goes on from the summary', async () => {
  await openDrift(daily('a', 40));
  await tapQuickly('Keep', 20);
  await tap('Sort 20 more');
  expect(screen.getByTestId('cards')).toBeOnTheScreen();
});

test('the comparison starts with favorites kept, and marks the rest', async () => {
  const device = await newDevice(burst('b', 5));
  await favorite(device, 'b2', 'b4');
  await launch(device);
  await openTab('Drift');
  await tap('4 similar shots');
  await tap('Keep 2, mark 3');
  expect((await rowsOf(device, 'ReviewItem')).map(({ assetId }) => assetId)).toEqual([
    'b1',
    'b3',
    'b5',
  ]);
});

test('the strip opens the card’s day', async () => {
  await openDrift(series('a', 3, '2020-06-10', MINUTE));
  await tap('See that day');
  expect(screen.getByText('Wednesday, June 10')).toBeOnTheScreen();
});

test('the end of a deck offers its skipped photos', async () => {
  await openDrift([photo('a')]);
  await tap('Skip');
  await tap('See 1 skipped photo');
  expect(photoIn('cards')).toBe('a');
});

test('the chosen deck is remembered', async () => {
  const device = await openDrift([photo('a'), photo('shot', '2021-01-01', { isScreenshot: true })]);
  await tap(/^Deck/);
  await tap('Screenshots', 'radio');
  await relaunch(device);
  await openTab('Drift');
  expect(photoIn('cards')).toBe('shot');
});

test('Sort in Drift deals a collection and nothing else', async () => {
  await openApp(daily('a', 40));
  await tap('Open today’s collection');
  await tap('Sort in Drift');
  await tapQuickly('Keep', 12);
  expect(screen.getByText('12 of 12 sorted.')).toBeOnTheScreen();
});

test('the Review tab counts the marks', async () => {
  await openDrift(daily('a', 3));
  await tapQuickly('To Review', 2);
  expect(screen.getByLabelText('Review, 2 photos')).toBeOnTheScreen();
});

test('restoring one of 1,000 offers Delete 999', async () => {
  await openReview(1000);
  await tap(/^Restore Photo/);
  expect(screen.getByText('Delete 999')).toBeOnTheScreen();
});

test('any of 1,000 marked photos opens full screen', async () => {
  await openReview(1000);
  await tap(/^Photo,/);
  await turnPage('viewer', 40);
  await turnPage('viewer', 41);
  expect(screen.getByText('42 of 1,000')).toBeOnTheScreen();
});

test('restoring the last photo full screen closes the viewer', async () => {
  await openReview(1);
  await tap(/^Photo,/);
  await tap('Restore');
  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});

test('Restore all empties Review and deletes nothing', async () => {
  const device = await openReview(3);
  await tap('Restore all');
  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  expect(await device.library.countAssets()).toBe(3);
});

test('a marked favorite says that it is one', async () => {
  await openReview(2);
  expect(screen.getByLabelText('Photo, June 1, 2020, a favorite')).toBeOnTheScreen();
});

test('deleting says where the photos went, in the platform’s words', async () => {
  await openReview(2);
  await tap('Delete 2');
  const trash = Platform.select({ ios: 'Recently Deleted', android: 'the trash' });
  expect(screen.getByRole('alert')).toHaveTextContent(`2 photos moved to ${trash}.`);
});

test('a double tap on Delete asks the system once', async () => {
  const device = await openReview(2);
  device.library.answers.trash = jest.fn(async () => false);
  await tapQuickly('Delete 2', 2);
  expect(device.library.answers.trash).toHaveBeenCalledTimes(1);
});

test.each([
  ['getFingerprint', 30 * SECOND],
  ['moveToTrash', 5 * MINUTE],
])('when %s never answers, Review says that nothing went', async (method, patience) => {
  const device = await openReview(2);
  jest.spyOn(device.library, method).mockImplementation(neverAnswers);
  await tap('Delete 2');
  await wait(patience);
  expect(screen.getByRole('alert')).toHaveTextContent('2 couldn’t be deleted and are still here.');
});
