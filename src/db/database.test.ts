import { expect, test } from '@jest/globals';
import { NodeSqlite } from '@test/fakes/nodeSqlite';
import { delay } from 'es-toolkit';
import sql from 'sql-template-tag';

import { prepareDatabase } from './database';
import { NewerDatabaseError } from './migrate';

const insert = (key) => sql`INSERT INTO Settings VALUES (${key}, '1')`;
const KEYS = sql`SELECT key FROM Settings ORDER BY key`;

async function insertThenFail(tx) {
  await tx.run(insert('lost'));
  await delay(1);
  throw new Error('Failed halfway');
}

test('a write that fails does not take an overlapping one with it', async () => {
  const db = await prepareDatabase(new NodeSqlite());
  await Promise.allSettled([db.write(insertThenFail), db.write((tx) => tx.run(insert('kept')))]);
  expect(await db.all(KEYS)).toEqual([{ key: 'kept' }]);
});

test('a read never sees half of a write', async () => {
  const db = await prepareDatabase(new NodeSqlite());
  const [, read] = await Promise.allSettled([
    db.write(insertThenFail),
    delay(0).then(() => db.all(KEYS)),
  ]);
  expect(read).toMatchObject({ value: [] });
});

test('opening a database again keeps what it holds', async () => {
  const sqlite = new NodeSqlite();
  await (await prepareDatabase(sqlite)).write((tx) => tx.run(insert('kept')));
  expect(await (await prepareDatabase(sqlite)).all(KEYS)).toEqual([{ key: 'kept' }]);
});

test('a database from a newer version is refused and left untouched', async () => {
  const sqlite = new NodeSqlite();
  await sqlite.execAsync('PRAGMA user_version = 99');
  await expect(prepareDatabase(sqlite)).rejects.toThrow(NewerDatabaseError);
  expect(await sqlite.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([]);
});

test('a really full database says so, and takes the next write', async () => {
  const sqlite = new NodeSqlite();
  const db = await prepareDatabase(sqlite);
  await sqlite.execAsync('PRAGMA max_page_count = 1');

  await expect(db.write((tx) => tx.run(insert('x'.repeat(100_000))))).rejects.toThrow(/full/);

  expect(await db.write((tx) => tx.run(insert('small')))).toBe(1);
});
