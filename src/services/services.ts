import type { ComponentType } from 'react';

import type { Database } from '@/db/database';
import type { Random } from '@/lib/random';

import type { Billing } from './billing';
import type { AppStateSource, Clock, Links, Locale, SecureStorage } from './device';
import type { Geocoder } from './geocoder';
import type { ImageExport } from './imageExport';
import type { Lifecycle } from './lifecycle';
import type { PagerProps } from './pager';
import type { PhotoLibrary } from './photoLibrary';
import type { WidgetStore } from './widgetStore';

/** Everything that an entry point hands to the app. */
export interface Services {
  /** Gives every caller the same database, since two connections would compete for writes. */
  openDatabase(): Promise<Database>;
  library: PhotoLibrary;
  geocoder: Geocoder;
  billing: Billing;
  widgetStore: WidgetStore;
  secureStorage: SecureStorage;
  imageExport: ImageExport;
  clock: Clock;
  locale: Locale;
  appState: AppStateSource;
  links: Links;
  random: Random;
  newId(): string;
  Pager: ComponentType<PagerProps>;
}

/** The services of a started app. */
export interface Runtime extends Services {
  db: Database;
  lifecycle: Lifecycle;
}

/** Names the services that a function needs. */
export type Uses<Name extends keyof Runtime> = Pick<Runtime, Name>;
