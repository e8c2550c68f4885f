import { ENTITLEMENT_KEY } from '@/features/pro/api/entitlement.api';
import { PhoneRoot } from '@/platform/PhoneRoot';
import { createPhoneServices } from '@/platform/phoneServices';
import type { LibraryAccess } from '@/services/photoLibrary';
import type { Services } from '@/services/services';
import { reloadAppAsync } from 'expo';
import { deleteItemAsync } from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { createDevKit, DEV_DATABASE_NAME, emptyDatabase, type DevControls } from '../devKit';
import { DevDrawer } from '../panel/DevDrawer';

const phone = createPhoneServices({ databaseName: DEV_DATABASE_NAME });
const kit = createDevKit(
  {
    getItem: (key) => Storage.getItemSync(key),
    setItem: (key, value) => Storage.setItemSync(key, value),
  },
  phone.clock,
);
const devKey = (key: string): string => `dev.${key}`;

/** The panel can make access look narrower than it is. Only the phone's Settings can widen it. */
let pretendedAccess: LibraryAccess | null = null;

const services: Services = {
  ...phone,
  clock: kit.clock,
  billing: kit.billing,
  appState: kit.appState,
  library: {
    ...phone.library,
    getAccess: async () => pretendedAccess ?? phone.library.getAccess(),
  },
  secureStorage: {
    read: (key) => phone.secureStorage.read(devKey(key)),
    write: (key, value) => phone.secureStorage.write(devKey(key), value),
  },
};
phone.appState.subscribe(kit.appState.set);

const controls: DevControls = {
  ...kit,
  setAccess(level) {
    pretendedAccess = level === 'full' ? null : { level, canAsk: false };
  },
  async reset() {
    await emptyDatabase(await phone.openDatabase());
    await deleteItemAsync(devKey(ENTITLEMENT_KEY));
    await Storage.clearAsync();
    await reloadAppAsync();
  },
};

export default function DevPhoneRoot(): ReactNode {
  return (
    <>
      <PhoneRoot services={services} />
      <View style={{ paddingBottom: initialWindowMetrics?.insets.bottom }}>
        <DevDrawer controls={controls} />
      </View>
    </>
  );
}
