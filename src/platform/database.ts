import { openDatabaseAsync } from 'expo-sqlite';

import { type Database, prepareDatabase } from '@/db/database';

/** Every caller gets the same database. A failure is not kept, so the next call tries again. */
export function createDatabaseOpener(name: string): () => Promise<Database> {
  let opening: Promise<Database> | undefined;

  return () => {
    opening ??= open(name).catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
    return opening;
  };
}

async function open(name: string): Promise<Database> {
  const connection = await openDatabaseAsync(name);
  try {
    return await prepareDatabase(connection);
  } catch (error) {
    // A complaint about closing would hide the real error.
    await connection.closeAsync().catch(() => undefined);
    throw error;
  }
}
