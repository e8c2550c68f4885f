import { expect, jest, test } from '@jest/globals';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';

import { scheduleBackgroundRescan } from './backgroundTask';

type Task = () => Promise<BackgroundTaskResult>;

const mockDefined = new Map<string, Task>();
let mockRegistered: Task | undefined;

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: Task) => mockDefined.set(name, task),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async (name: string) => {
    mockRegistered = mockDefined.get(name);
  }),
}));

test('the system runs the rescan', async () => {
  const rescan = jest.fn(async () => {});
  await scheduleBackgroundRescan(rescan);
  expect(await mockRegistered?.()).toBe(BackgroundTaskResult.Success);
  expect(rescan).toHaveBeenCalledTimes(1);
});

test('a failed rescan is reported to the system', async () => {
  await scheduleBackgroundRescan(() => Promise.reject(new Error('Disk full')));
  expect(await mockRegistered?.()).toBe(BackgroundTaskResult.Failed);
});

test('a phone that refuses background work causes no error', async () => {
  jest.mocked(registerTaskAsync).mockRejectedValueOnce(new Error('Restricted'));
  await expect(scheduleBackgroundRescan(async () => {})).resolves.toBeUndefined();
});
