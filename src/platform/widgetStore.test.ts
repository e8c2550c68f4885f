import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { widgetStore } from './widgetStore';

const LIST = {
  secondsPerPhoto: 3600,
  entries: [{ image: 'a.jpg', place: 'Naxos', date: 'August 2023', link: 'tideline://photo/a' }],
};

const mockIosWidget = { reload: jest.fn() };
const mockAndroidWidget = { redraw: jest.fn() };

jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: { reloadWidget: () => mockIosWidget.reload() },
}));
jest.mock('../../modules/favorites-widget', () => ({ favoritesWidget: () => mockAndroidWidget }));

const appGroup = new Directory('file:///mock/app-group');
const readByWidget = new Directory(Platform.OS === 'ios' ? appGroup : Paths.document, 'widget');
const redraw = Platform.OS === 'ios' ? mockIosWidget.reload : mockAndroidWidget.redraw;

function signWith(groups: Record<string, Directory>) {
  jest.spyOn(Paths, 'appleSharedContainers', 'get').mockReturnValue(groups);
}

function temporaryFile(contents = 'pixels'): string {
  const file = new File(Paths.cache, 'copy.jpg');
  file.write(contents);
  return file.uri;
}

beforeEach(() => {
  jest.clearAllMocks();
  signWith({ 'group.app.tideline.photos': appGroup });
  if (readByWidget.exists) readByWidget.delete();
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('a new store holds no images', async () => {
  expect(await widgetStore.listImages()).toEqual([]);
});

test('an image is put where the widget reads it', async () => {
  await widgetStore.addImage('a.jpg', temporaryFile('sunset'));
  expect(await new File(readByWidget, 'images/a.jpg').text()).toBe('sunset');
});

test('adding an image leaves no temporary file behind', async () => {
  const uri = temporaryFile();
  await widgetStore.addImage('a.jpg', uri);
  expect(new File(uri).exists).toBe(false);
});

test('the list is not among the images', async () => {
  await widgetStore.addImage('a.jpg', temporaryFile());
  await widgetStore.writeList(LIST);
  expect(await widgetStore.listImages()).toEqual(['a.jpg']);
});

test('a removed image is no longer listed', async () => {
  await widgetStore.addImage('a.jpg', temporaryFile());
  await widgetStore.removeImage('a.jpg');
  expect(await widgetStore.listImages()).toEqual([]);
});

test('removing an image that is already gone is no error', async () => {
  await expect(widgetStore.removeImage('a.jpg')).resolves.toBeUndefined();
});

test('a new list replaces the old one', async () => {
  await widgetStore.writeList({ secondsPerPhoto: 86_400, entries: [] });
  await widgetStore.writeList(LIST);
  expect(JSON.parse(await new File(readByWidget, 'list.json').text())).toEqual(LIST);
});

test('a write that fails halfway leaves the old list', async () => {
  await widgetStore.writeList(LIST);
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.write('{"seco');
    throw new Error('No space left');
  });
  await expect(widgetStore.writeList({ ...LIST, entries: [] })).rejects.toThrow('No space left');
  expect(JSON.parse(await new File(readByWidget, 'list.json').text())).toEqual(LIST);
});

test('writing the list redraws the widgets', async () => {
  await widgetStore.writeList(LIST);
  expect(redraw).toHaveBeenCalledTimes(1);
});

test('an iOS build without the App Group says what is wrong', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  signWith({});
  await expect(widgetStore.listImages()).rejects.toThrow('App Group');
});
