import sql from 'sql-template-tag';

import { FIRST_RELEASE } from './migrations/001-first-release';
import { readNumber, type Transaction } from './query';

/** Only ever append: a migration's number is its place in this list. */
const MIGRATIONS = [FIRST_RELEASE];

export class NewerDatabaseError extends Error {}

export async function migrate(tx: Transaction): Promise<void> {
  const version = await readNumber(tx, sql`PRAGMA user_version`);
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`Database format ${version} is newer than this app`);
  }
  if (version === MIGRATIONS.length) return;

  for (const migration of MIGRATIONS.slice(version)) await tx.runScript(migration);
  await tx.runScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
