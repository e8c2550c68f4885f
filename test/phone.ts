import { prepareDatabase, type Database } from '@/db/database';
import { createIndexer, statusOf } from '@/features/indexing/api/indexer.api';
import { writeSettings } from '@/features/preferences/api/settings.api';
import { seededRandom, type Random } from '@/lib/random';
import { createLifecycle, type Lifecycle } from '@/services/lifecycle';

import { FakeAppState, FakeClock, FakeLocale } from './fakes/fakeDevice';
import { FakeGeocoder, type NamedPoint } from './fakes/fakeGeocoder';
import { FakeLibrary, type FakeAsset } from './fakes/fakeLibrary';
import { NodeSqlite } from './fakes/nodeSqlite';

/** A phone without a screen: all that the code below the queries needs. */
export interface Phone {
  sqlite: NodeSqlite;
  db: Database;
  library: FakeLibrary;
  geocoder: FakeGeocoder;
  clock: FakeClock;
  locale: FakeLocale;
  appState: FakeAppState;
  lifecycle: Lifecycle;
  random: Random;
  newId(): string;
}

export interface PhoneOptions {
  /** What the geocoder knows. By default, whatever names the photos' locations carry. */
  places?: NamedPoint[];
  now?: string;
  zone?: string;
  seed?: number;
}

/** Access is granted and place names are on, but nothing is indexed yet. */
export async function newPhone(assets: FakeAsset[], options: PhoneOptions = {}): Promise<Phone> {
  const sqlite = new NodeSqlite();
  const db = await prepareDatabase(sqlite);
  await db.write((tx) => writeSettings(tx, { placeNames: 'on' }));
  const appState = new FakeAppState();
  let lastId = 0;
  return {
    sqlite,
    db,
    appState,
    lifecycle: createLifecycle(appState),
    library: new FakeLibrary(assets),
    geocoder: new FakeGeocoder(options.places ?? assets.flatMap((asset) => asset.location ?? [])),
    clock: new FakeClock(options.now, options.zone),
    locale: new FakeLocale(),
    random: seededRandom(options.seed),
    newId: () => `id-${(lastId += 1)}`,
  };
}

/** Runs every pass, as a foreground does, and throws if one fails. */
export async function rescan(phone: Phone): Promise<void> {
  const indexer = createIndexer(phone);
  await indexer.rescan();
  const { failure } = statusOf(indexer.state.getState());
  if (failure) throw failure.error;
}

export async function indexedPhone(assets: FakeAsset[], options?: PhoneOptions): Promise<Phone> {
  const phone = await newPhone(assets, options);
  await rescan(phone);
  return phone;
}
