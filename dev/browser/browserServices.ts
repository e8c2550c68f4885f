import { clock } from '@/platform/clock';
import { createDatabaseOpener } from '@/platform/database';
import { locale } from '@/platform/locale';
import type { Services } from '@/services/services';
import { FakeLinks } from '@test/fakes/fakeDevice';
import { FakeGeocoder } from '@test/fakes/fakeGeocoder';
import { FakeWidgetStore } from '@test/fakes/fakeWidgetStore';
import { delay } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { domToJpeg } from 'modern-screenshot';

import { createDevKit, DEV_DATABASE_NAME, emptyDatabase, type DevControls } from '../devKit';
import { createBrowserLibrary } from './browserLibrary';
import { BrowserPager } from './BrowserPager';
import { ask } from './prompts';
import { samplePlaces } from '../samples/sampleLibrary';

// The stand-in geocoder has no rate limit to sleep for.
const kit = createDevKit(localStorage, { ...clock, sleep: () => delay(0) });
const { library, setAccess } = createBrowserLibrary(kit);

const links = new FakeLinks();
links.open = (url) => ask(`A phone would open ${url}`, { OK: undefined });
links.openSettings = async () => {
  await library.requestAccess();
  kit.appState.leaveAndReturn();
};

export const browserServices: Services = {
  openDatabase: createDatabaseOpener(DEV_DATABASE_NAME),
  library,
  links,
  locale,
  clock: kit.clock,
  billing: kit.billing,
  appState: kit.appState,
  geocoder: new FakeGeocoder(samplePlaces),
  widgetStore: new FakeWidgetStore(),
  secureStorage: {
    read: async (key) => localStorage.getItem(key),
    write: async (key, value) => localStorage.setItem(key, value),
  },
  imageExport: {
    // The sample pictures are small already, and carry no metadata.
    copyPhoto: async (assetId) => library.uriOf(assetId),
    captureView(view, { width }) {
      const element = view as unknown as HTMLElement;
      return domToJpeg(element, {
        width: element.offsetWidth,
        height: element.offsetHeight,
        scale: width / element.offsetWidth,
      });
    },
    share: (fileUri) => ask('Share this image', { Send: undefined, Cancel: undefined }, fileUri),
  },
  random: Math.random,
  newId: randomUUID,
  Pager: BrowserPager,
};

export const browserControls: DevControls = {
  ...kit,
  setAccess,
  async reset() {
    await emptyDatabase(await browserServices.openDatabase());
    localStorage.clear();
    location.reload();
  },
};
