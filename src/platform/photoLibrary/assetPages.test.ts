import { expect, jest, test } from '@jest/globals';
import { orderBy } from 'es-toolkit';
import { type AssetMetadata, MediaType, type Shape } from 'expo-media-library';

import { createAssetLister } from './assetPages';
import type { ScreenshotTest } from './systemLibrary';

interface Order {
  key: 'creationTime' | 'modificationTime';
  ascending: boolean;
}

let mockRows: AssetMetadata[] = [];
const mockGetShape = jest.fn<() => Promise<Shape | null>>();

jest.mock('expo-media-library', () => ({
  AssetField: { CREATION_TIME: 'creationTime', MODIFICATION_TIME: 'modificationTime' },
  MediaType: { IMAGE: 'image' },
  Asset: jest.fn(() => ({ getShape: mockGetShape })),
  Query: jest.fn(() => mockQuery()),
}));

function mockQuery() {
  const orders: Order[] = [];
  const query = {
    start: 0,
    count: Infinity,
    eq: () => query,
    offset: (start: number): object => Object.assign(query, { start }),
    limit: (count: number): object => Object.assign(query, { count }),
    orderBy(order: Order) {
      orders.push(order);
      return query;
    },
    async exeForMetadata(): Promise<AssetMetadata[]> {
      const keys = orders.map(({ key }) => key);
      const directions = orders.map(({ ascending }) => (ascending ? 'asc' : 'desc'));
      return orderBy(mockRows, keys, directions).slice(query.start, query.start + query.count);
    },
  };
  return query;
}

function libraryOf(...photos: Partial<AssetMetadata>[]) {
  mockRows = photos.map((photo) => ({
    id: 'photo',
    filename: 'IMG_1.jpg',
    mediaType: MediaType.IMAGE,
    width: 3024,
    height: 4032,
    duration: null,
    creationTime: 1000,
    modificationTime: 2000,
    isFavorite: false,
    ...photo,
  }));
  const isScreenshot: ScreenshotTest = ({ assetId }) => assetId === 'screenshot';
  const findScreenshots = jest.fn(async () => isScreenshot);
  const listAssets = createAssetLister(findScreenshots);
  return { findScreenshots, listPage: (offset = 0, limit = 500) => listAssets({ offset, limit }) };
}

test('a photo is listed with its metadata', async () => {
  const { listPage } = libraryOf({ isFavorite: true });
  expect(await listPage()).toEqual([
    {
      assetId: 'photo',
      filename: 'IMG_1.jpg',
      width: 3024,
      height: 4032,
      creationTime: 1000,
      modificationTime: 2000,
      isSystemFavorite: true,
      isScreenshot: false,
    },
  ]);
});

test('pages run from the newest photo to the oldest', async () => {
  const { listPage } = libraryOf(...[2, 4, 1, 3].map((creationTime) => ({ creationTime })));
  expect(await listPage(1, 2)).toMatchObject([{ creationTime: 3 }, { creationTime: 2 }]);
});

test('photos that share a date are ordered by their last change', async () => {
  const { listPage } = libraryOf({ modificationTime: 1 }, { modificationTime: 2 });
  expect(await listPage()).toMatchObject([{ modificationTime: 2 }, { modificationTime: 1 }]);
});

test('a photo listed without a size is measured', async () => {
  mockGetShape.mockResolvedValueOnce({ width: 800, height: 600 });
  const { listPage } = libraryOf({ width: null, height: 0 });
  expect(await listPage()).toMatchObject([{ width: 800, height: 600 }]);
});

test('a photo that cannot be measured is listed with no size', async () => {
  mockGetShape.mockRejectedValueOnce(new Error('Damaged file'));
  const { listPage } = libraryOf({ width: null, height: null });
  expect(await listPage()).toMatchObject([{ width: 0, height: 0 }]);
});

test('screenshots are looked for once in a scan of many pages', async () => {
  const { listPage, findScreenshots } = libraryOf({}, {});
  await listPage(0, 1);
  await listPage(1, 1);
  expect(findScreenshots).toHaveBeenCalledTimes(1);
});

test('a new scan looks for screenshots afresh', async () => {
  const { listPage, findScreenshots } = libraryOf({});
  await listPage(0);
  await listPage(0);
  expect(findScreenshots).toHaveBeenCalledTimes(2);
});

test('a scan that resumes halfway still knows its screenshots', async () => {
  const { listPage } = libraryOf({}, { id: 'screenshot' });
  expect(await listPage(1)).toMatchObject([{ assetId: 'screenshot', isScreenshot: true }]);
});
