import { expect, jest, test } from '@jest/globals';
import { PermissionsAndroid } from 'react-native';

import { androidLibrary } from './androidLibrary';

const mockTrash = {
  requestTrash: jest.fn<(uris: string[]) => Promise<boolean>>(),
  isTrashed: async (uri: string) => uri === 'content://trashed',
};

jest.mock('../../../modules/system-trash', () => ({ systemTrash: () => mockTrash }));

jest.mock('./albums', () => ({
  listAlbums: async () => [
    { albumId: 'camera', title: 'Camera' },
    { albumId: 'captures', title: 'Screenshots' },
  ],
  listAlbumAssetIds: async (albumId: string) => [`content://${albumId}/1`],
}));

test('a photo in the Screenshots folder is a screenshot', async () => {
  const isScreenshot = await androidLibrary.findScreenshots();
  expect(isScreenshot({ assetId: 'content://captures/1', filename: '0412.png' })).toBe(true);
});

test('a screenshot moved to another folder is known by its name', async () => {
  const isScreenshot = await androidLibrary.findScreenshots();
  expect(isScreenshot({ assetId: 'content://camera/1', filename: 'Screenshot_1.png' })).toBe(true);
});

test('a camera photo is no screenshot', async () => {
  const isScreenshot = await androidLibrary.findScreenshots();
  expect(isScreenshot({ assetId: 'content://camera/1', filename: 'PXL_1.jpg' })).toBe(false);
});

test('locations cannot be read without the media location permission', async () => {
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (name) => name !== 'android.permission.ACCESS_MEDIA_LOCATION');
  expect(await androidLibrary.canReadLocations()).toBe(false);
});

test('deleted photos go to the system trash', async () => {
  mockTrash.requestTrash.mockResolvedValueOnce(true);
  expect(await androidLibrary.moveToTrash(['content://1', 'content://2'])).toBe('confirmed');
  expect(mockTrash.requestTrash).toHaveBeenLastCalledWith(['content://1', 'content://2']);
});

test('refusing the trash prompt is a cancel', async () => {
  mockTrash.requestTrash.mockResolvedValueOnce(false);
  expect(await androidLibrary.moveToTrash(['content://1'])).toBe('cancelled');
});

test('a photo that the system has trashed is in the trash', async () => {
  expect(await androidLibrary.isInTrash('content://trashed')).toBe(true);
});
