import type { Database } from '@/db/database';
import { readColumn } from '@/db/query';
import type { Clock } from '@/services/device';
import type { LibraryAccess } from '@/services/photoLibrary';
import { FakeAppState } from '@test/fakes/fakeDevice';
import sql, { raw } from 'sql-template-tag';

import { FakeBilling } from './fakeBilling';

export const DEV_DATABASE_NAME = 'tideline-dev.db';

/** The stand-ins that the phone and the browser share. */
interface DevKit {
  clock: Clock;
  billing: FakeBilling;
  appState: FakeAppState;
  moveClock(milliseconds: number): void;
}

/** What the dev panel works with. */
export interface DevControls extends DevKit {
  setAccess(level: LibraryAccess['level']): void;
  reset(): Promise<void>;
}

/** The clock's offset is kept in `storage`, so that it holds across a reload. */
export function createDevKit(
  storage: Pick<Storage, 'getItem' | 'setItem'>,
  realClock: Clock,
): DevKit {
  let offset = Number(storage.getItem('clockOffset'));
  const clock = { ...realClock, now: () => realClock.now() + offset };
  return {
    clock,
    billing: new FakeBilling(clock),
    appState: new FakeAppState(),
    moveClock(milliseconds) {
      offset += milliseconds;
      storage.setItem('clockOffset', String(offset));
    },
  };
}

/** Leaves the file as a first launch finds it. */
export function emptyDatabase(db: Database): Promise<void> {
  return db.write(async (tx) => {
    const tables = await readColumn<string>(
      tx,
      sql`SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid DESC`,
    );
    for (const table of tables) await tx.run(sql`DROP TABLE ${raw(table)}`);
    await tx.runScript('PRAGMA user_version = 0');
  });
}
