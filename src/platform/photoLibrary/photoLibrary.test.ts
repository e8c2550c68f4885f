import { beforeEach, expect, jest, test } from '@jest/globals';
import { type Location, presentPermissionsPicker, type Shape } from 'expo-media-library';

import { createSignal } from '@/lib/signal';
import type { LibraryAccess } from '@/services/photoLibrary';

import { createPhotoLibrary } from './photoLibrary';
import type { SystemLibrary } from './systemLibrary';

const mockChange = createSignal();
let mockLevel: LibraryAccess['level'];
let mockTram: { shape: Shape | null; location: Location | null };

function mockAsset(id: string) {
  const read = async () => {
    if (id === 'tram' && mockLevel !== 'denied') return mockTram;
    throw Object.assign(new Error('Asset not found'), { code: 'ERR_ASSET_NOT_FOUND' });
  };
  return {
    getShape: async () => (await read()).shape,
    getLocation: async () => (await read()).location,
    getFilename: async () => 'IMG_1.jpg',
    getCreationTime: async () => 1000,
  };
}

jest.mock('./access', () => ({ getAccess: async () => ({ level: mockLevel }) }));

jest.mock('expo-media-library', () => ({
  Asset: Object.assign(jest.fn(mockAsset), { create: async () => ({ id: 'card' }) }),
  addListener: (listener: () => void) => ({ remove: mockChange.subscribe(listener) }),
  presentPermissionsPicker: jest.fn(),
}));

jest.mock('expo-media-library/legacy', () => ({
  getAssetsAsync: async () => ({ assets: [{ id: 'tram' }], totalCount: 100_000 }),
}));

function libraryOn(system: Partial<SystemLibrary> = {}) {
  return createPhotoLibrary({
    listAlbums: async () => [],
    findScreenshots: async () => () => false,
    canReadLocations: async () => true,
    isInTrash: async () => false,
    moveToTrash: async () => 'confirmed',
    requestSaveAccess: async () => true,
    ...system,
  });
}

beforeEach(() => {
  mockLevel = 'full';
  mockTram = { shape: { width: 400, height: 300 }, location: null };
});

test('the count is that of the whole library', async () => {
  expect(await libraryOn().countAssets()).toBe(100_000);
});

test('a location is given as coordinates', async () => {
  mockTram.location = { latitude: 38.71, longitude: -9.14 };
  expect(await libraryOn().getLocation('tram')).toEqual({ lat: 38.71, lon: -9.14 });
});

test('a photo without a location gives none', async () => {
  mockTram.location = null;
  expect(await libraryOn().getLocation('tram')).toBeNull();
});

test('a fingerprint holds the name, time and size', async () => {
  expect(await libraryOn().getFingerprint('tram')).toEqual({
    filename: 'IMG_1.jpg',
    creationTime: 1000,
    width: 400,
    height: 300,
  });
});

test('a photo of unknown size still has a fingerprint', async () => {
  mockTram.shape = null;
  expect(await libraryOn().getFingerprint('tram')).toMatchObject({ width: 0, height: 0 });
});

test('a photo that the library cannot find is gone', async () => {
  expect(await libraryOn().getFingerprint('deleted')).toBeNull();
});

test('a photo in the system trash is gone', async () => {
  expect(await libraryOn({ isInTrash: async () => true }).getFingerprint('tram')).toBeNull();
});

test('lost access is not taken for a deletion', async () => {
  mockLevel = 'denied';
  await expect(libraryOn().getFingerprint('tram')).rejects.toThrow();
});

test('a failed probe is not taken for a deletion', async () => {
  const library = libraryOn({ isInTrash: () => Promise.reject(new Error('No answer')) });
  await expect(library.getFingerprint('tram')).rejects.toThrow('No answer');
});

test('deleting nothing shows no prompt', async () => {
  const moveToTrash = jest.fn<SystemLibrary['moveToTrash']>();
  await libraryOn({ moveToTrash }).moveToTrash([]);
  expect(moveToTrash).not.toHaveBeenCalled();
});

test('a saved image comes back with its id', async () => {
  expect(await libraryOn().saveImage('file:///a.jpg')).toEqual({
    status: 'saved',
    assetId: 'card',
  });
});

test('saving without permission is reported as denied', async () => {
  const library = libraryOn({ requestSaveAccess: async () => false });
  expect(await library.saveImage('file:///a.jpg')).toEqual({ status: 'denied' });
});

test('the selection picker offers photos only', async () => {
  await libraryOn().manageSelection();
  expect(presentPermissionsPicker).toHaveBeenLastCalledWith(['photo']);
});

test('a subscriber hears of a change in the library', () => {
  const onChange = jest.fn();
  libraryOn().subscribe(onChange);
  mockChange.emit();
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a subscriber hears of a new selection', async () => {
  const library = libraryOn();
  const onChange = jest.fn();
  library.subscribe(onChange);
  await library.manageSelection();
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('nothing is heard after unsubscribing', async () => {
  const library = libraryOn();
  const onChange = jest.fn();
  const unsubscribe = library.subscribe(onChange);
  unsubscribe();
  mockChange.emit();
  await library.manageSelection();
  expect(onChange).not.toHaveBeenCalled();
});
