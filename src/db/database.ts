import { Mutex } from 'async-mutex';
import type { Sql } from 'sql-template-tag';

import type { SqliteConnection, SqlValue } from '@/services/sqlite';

import { migrate } from './migrate';
import type { Reader, Transaction } from './query';

export interface Database extends Reader {
  /** All or nothing. Inside `work`, read through `tx`: the database itself is waiting for it. */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
}

/**
 * Migrates a connection and puts it behind one queue. Reads wait their turn too, because on a
 * shared connection they would see the half-done work of an open transaction.
 */
export async function prepareDatabase(connection: SqliteConnection): Promise<Database> {
  const queue = new Mutex();
  const tx: Transaction = {
    all: (query) => connection.getAllAsync(query.sql, valuesOf(query)),
    run: async (query) => (await connection.runAsync(query.sql, valuesOf(query))).changes,
    runScript: (statements) => connection.execAsync(statements),
  };
  const db: Database = {
    all: (query) => queue.runExclusive(() => tx.all(query)),
    write: (work) => queue.runExclusive(() => transact(tx, work)),
  };

  await tx.runScript(`
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = NORMAL;
    PRAGMA foreign_keys = ON;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -32000;`);
  await db.write(migrate);
  return db;
}

async function transact<Result>(
  tx: Transaction,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    await tx.runScript('BEGIN');
    const result = await work(tx);
    await tx.runScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and its complaint would hide the real error.
    await tx.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

function valuesOf(query: Sql): SqlValue[] {
  return query.values as SqlValue[];
}
