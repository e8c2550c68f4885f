import { expect, jest, test } from '@jest/globals';
import {
  freshInstall,
  launch,
  meanwhile,
  openApp,
  openTab,
  photoIn,
  tap,
  type,
  wait,
} from '@test/app';
import { daily, KYOTO, LISBON, photo } from '@test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { SECOND } from '@/lib/time';

const LIBRARY = [
  ...daily('l', 3, '2021-07-01', { location: LISBON }),
  ...daily('k', 2, '2019-11-01', { location: KYOTO }),
  photo('nowhere', '2023-03-03'),
];

async function openSearch() {
  const device = await openApp(LIBRARY);
  await openTab('Search');
  return device;
}

const resultCount = () => screen.getByText(/Newest first/);

test('results follow the typing', async () => {
  await openSearch();
  await type('Search photos', 'ky');
  expect(resultCount()).toHaveTextContent(/^2 photos/);
});

test('the grid stays while the next answer is on its way, and the newest answer wins', async () => {
  const device = await openSearch();
  await type('Search photos', 'lisbon');
  const read = device.db.all;
  jest
    .spyOn(device.db, 'all')
    .mockImplementationOnce(
      (query) => new Promise((resolve) => setTimeout(() => resolve(read(query)), SECOND)),
    );

  await type('Search photos', 'kyoto');
  expect(resultCount()).toHaveTextContent(/^3 photos/);
  await type('Search photos', 'march');
  await wait(2 * SECOND);

  expect(resultCount()).toHaveTextContent(/^1 photo/);
});

test('Clear filters leads out of No photos match', async () => {
  await openSearch();
  await type('Search photos', 'atlantis');
  expect(screen.getByText('No photos match')).toBeOnTheScreen();
  await tap('Clear filters');
  expect(screen.getByText('Places')).toBeOnTheScreen();
});

test('a place’s cover searches for it', async () => {
  await openSearch();
  await tap('Kyoto');
  expect(resultCount()).toHaveTextContent(/^2 photos/);
});

test('the Place list has its own filter, and countries', async () => {
  await openSearch();
  await tap('Place');
  await type('Filter places', 'JAP');
  expect(screen.queryByRole('radio', { name: 'Lisbon' })).toBeNull();
  expect(screen.getByRole('radio', { name: 'Country' })).toHaveTextContent(/Japan/);
});

test('a reversed year range is put right', async () => {
  await openSearch();
  await tap('Year');
  fireEvent(screen.getByLabelText('From'), 'valueChange', '2023');
  fireEvent(screen.getByLabelText('To'), 'valueChange', '2021');
  await tap('Show 2021 to 2023');
  expect(resultCount()).toHaveTextContent(/^4 photos/);
});

test.each([
  ['kyoto', /^2 photos/, 'Place: Kyoto'],
  ['march', /^1 photo/, 'Year: 2023'],
])('View similar on a result of "%s" searches by its city and year', async (text, count, chip) => {
  await openSearch();
  await type('Search photos', text);
  await tap(/^Photo,/);
  await tap('View similar');
  expect(screen.getByLabelText(chip)).toBeOnTheScreen();
  expect(resultCount()).toHaveTextContent(count);
});

test('results can be sorted in Drift', async () => {
  await openSearch();
  await type('Search photos', 'march');
  await tap('Sort in Drift');
  expect(photoIn('cards')).toBe('nowhere');
});

test('with no results, there is nothing to sort in Drift', async () => {
  await openSearch();
  await type('Search photos', 'atlantis');
  expect(screen.queryByText('Sort in Drift')).toBeNull();
});

test('with place names off, Search offers to turn them on', async () => {
  await launch(await freshInstall(LIBRARY));
  await tap('Continue');
  await wait(2 * SECOND);
  await tap('Continue without place names');
  await openTab('Search');
  await tap('Turn on');
  await wait(3 * SECOND);
  expect(screen.getByRole('button', { name: 'Kyoto' })).toBeOnTheScreen();
});

test('screenshots found by name can be sorted, even beside an album of that name', async () => {
  await openApp([photo('a', '2020-06-10', { isScreenshot: true, albums: ['Screenshots'] })]);
  await openTab('Search');
  await type('Search photos', 'screenshots');
  await tap('Sort in Drift');
  expect(photoIn('cards')).toBe('a');
});

test('reaching the end of the grid reads the next page', async () => {
  await openApp(daily('a', 200, '2020-01-01'));
  await openTab('Search');
  await type('Search photos', '2020');
  await meanwhile(() => fireEvent(screen.getByTestId('photo grid'), 'endReached'));
  const [grid] = screen.UNSAFE_getAllByProps({ testID: 'photo grid' });
  expect(grid.props.data.flatMap((row) => row.photos ?? [])).toHaveLength(200);
});
