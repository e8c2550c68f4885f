import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Services } from '@/services/services';

import { appState } from './appState';
import { createBilling } from './billing';
import { clock } from './clock';
import { createDatabaseOpener } from './database';
import { geocoder } from './geocoder';
import { imageExport } from './imageExport';
import { createLinks } from './links';
import { locale } from './locale';
import { Pager } from './Pager';
import { androidLibrary } from './photoLibrary/androidLibrary';
import { iosLibrary } from './photoLibrary/iosLibrary';
import { createPhotoLibrary } from './photoLibrary/photoLibrary';
import { secureStorage } from './secureStorage';
import { widgetStore } from './widgetStore';
import { storeBilling } from '../../modules/store-billing';

export function createPhoneServices({ databaseName }: { databaseName: string }): Services {
  return {
    openDatabase: createDatabaseOpener(databaseName),
    library: createPhotoLibrary(Platform.OS === 'ios' ? iosLibrary : androidLibrary),
    geocoder,
    billing: createBilling(storeBilling(), appState),
    widgetStore,
    secureStorage,
    imageExport,
    clock,
    locale,
    appState,
    links: createLinks(),
    random: Math.random,
    newId: randomUUID,
    Pager,
  };
}
