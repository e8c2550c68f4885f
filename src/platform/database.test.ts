import { beforeEach, expect, jest, test } from '@jest/globals';
import { openDatabaseAsync } from 'expo-sqlite';

import { prepareDatabase } from '@/db/database';

import { createDatabaseOpener } from './database';

const mockConnection = { closeAsync: jest.fn(async () => {}) };

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockConnection) }));
jest.mock('@/db/database', () => ({ prepareDatabase: jest.fn(async () => ({})) }));

beforeEach(() => {
  jest.clearAllMocks();
});

test('callers that come at once share one database', async () => {
  const open = createDatabaseOpener('photos.db');
  const [forApp, forTask] = await Promise.all([open(), open()]);
  expect(forApp).toBe(forTask);
  expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([['photos.db']]);
});

test('a failed open can be tried again', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('Disk full'));
  const open = createDatabaseOpener('photos.db');
  await expect(open()).rejects.toThrow('Disk full');
  await expect(open()).resolves.toBeDefined();
});

test('a failed migration leaves no connection open', async () => {
  jest.mocked(prepareDatabase).mockRejectedValueOnce(new Error('Disk full'));
  await expect(createDatabaseOpener('photos.db')()).rejects.toThrow('Disk full');
  expect(mockConnection.closeAsync).toHaveBeenCalledTimes(1);
});
