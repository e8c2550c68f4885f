import { ExtensionStorage } from '@bacons/apple-targets';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { WidgetStore } from '@/services/widgetStore';

import { favoritesWidget } from '../../modules/favorites-widget';

// WidgetList.swift and WidgetList.kt read widget/list.json and widget/images/ by these names.
const APP_GROUP = 'group.app.tideline.photos';
const FOLDER = 'widget';
const IMAGES = 'images';
const LIST = 'list.json';

export const widgetStore: WidgetStore = {
  async listImages() {
    const files = openFolder(IMAGES).list();
    return files.map(({ name }) => name);
  },

  async addImage(name, fileUri) {
    await new File(fileUri).move(new File(openFolder(IMAGES), name), { overwrite: true });
  },

  async removeImage(name) {
    const image = new File(openFolder(IMAGES), name);
    if (image.exists) image.delete();
  },

  async writeList(list) {
    // Written aside first, so that a full disk or a kill leaves the widgets their old list.
    const draft = new File(openFolder(), `draft-${LIST}`);
    draft.write(JSON.stringify(list));
    await draft.move(new File(openFolder(), LIST), { overwrite: true });

    if (Platform.OS === 'ios') ExtensionStorage.reloadWidget();
    else await favoritesWidget().redraw();
  },
};

function openFolder(...path: string[]): Directory {
  // An Android widget runs as part of the app, so it can read the app's private files.
  const root = Platform.OS === 'ios' ? Paths.appleSharedContainers[APP_GROUP] : Paths.document;
  if (!root) throw new Error(`This build was signed without the App Group ${APP_GROUP}`);
  const folder = new Directory(root, FOLDER, ...path);
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}
