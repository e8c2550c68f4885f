import { beforeEach, expect, jest, test } from '@jest/globals';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { LibraryAccess } from '@/services/photoLibrary';

import { iosLibrary } from './iosLibrary';

const mockScreenshots = Array.from({ length: 4500 }, (_, index) => ({ id: `shot-${index}` }));
let mockLevel: LibraryAccess['level'];
let mockAllowsAdding: boolean;

jest.mock('./access', () => ({ getAccess: async () => ({ level: mockLevel }) }));

jest.mock('expo-media-library', () => ({
  Asset: Object.assign(
    jest.fn((id) => ({ id })),
    { delete: jest.fn() },
  ),
  requestPermissionsAsync: jest.fn(async (isAddOnly) => ({
    granted: isAddOnly && mockAllowsAdding,
  })),
}));

jest.mock('expo-media-library/legacy', () => ({
  async getAlbumsAsync() {
    if (mockLevel !== 'full') throw new Error('Access to all photos is required');
    return [{ id: 'lisbon', title: 'Lisbon' }];
  },
  async getAssetsAsync(options: { first: number; after?: string }) {
    const start = mockScreenshots.findIndex(({ id }) => id === options.after) + 1;
    const end = start + options.first;
    const assets = mockScreenshots.slice(start, end);
    return { assets, endCursor: assets.at(-1)?.id, hasNextPage: end < mockScreenshots.length };
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockLevel = 'full';
  mockAllowsAdding = false;
});

test('albums are listed under full access', async () => {
  expect(await iosLibrary.listAlbums()).toEqual([{ albumId: 'lisbon', title: 'Lisbon' }]);
});

test('albums are unknown under limited access', async () => {
  mockLevel = 'limited';
  expect(await iosLibrary.listAlbums()).toBeNull();
});

test('the last of thousands of screenshots is found', async () => {
  const isScreenshot = await iosLibrary.findScreenshots();
  expect(isScreenshot({ assetId: 'ph://shot-4499', filename: 'IMG_1.PNG' })).toBe(true);
});

test('a photo that the system does not flag is no screenshot', async () => {
  const isScreenshot = await iosLibrary.findScreenshots();
  expect(isScreenshot({ assetId: 'ph://tram', filename: 'IMG_2.PNG' })).toBe(false);
});

test('photos are deleted behind one prompt', async () => {
  expect(await iosLibrary.moveToTrash(['ph://a', 'ph://b'])).toBe('confirmed');
  expect(jest.mocked(Asset.delete).mock.calls).toEqual([[[{ id: 'ph://a' }, { id: 'ph://b' }]]]);
});

test('refusing the delete prompt is a cancel and no error', async () => {
  jest.mocked(Asset.delete).mockRejectedValueOnce(new Error('(PHPhotosErrorDomain error 3072.)'));
  expect(await iosLibrary.moveToTrash(['ph://a'])).toBe('cancelled');
});

test('any other failure to delete is thrown', async () => {
  jest.mocked(Asset.delete).mockRejectedValueOnce(new Error('(PHPhotosErrorDomain error 3300.)'));
  await expect(iosLibrary.moveToTrash(['ph://a'])).rejects.toThrow('3300');
});

test('read access allows saving without another prompt', async () => {
  mockLevel = 'limited';
  expect(await iosLibrary.requestSaveAccess()).toBe(true);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('add-only access is enough to save', async () => {
  mockLevel = 'denied';
  mockAllowsAdding = true;
  expect(await iosLibrary.requestSaveAccess()).toBe(true);
});

test('saving is refused with neither kind of access', async () => {
  mockLevel = 'denied';
  expect(await iosLibrary.requestSaveAccess()).toBe(false);
});
