import { expect, jest, test } from '@jest/globals';
import { PermissionStatus } from 'expo';
import {
  getPermissionsAsync,
  type PermissionResponse,
  requestPermissionsAsync,
} from 'expo-media-library';

import { getAccess, requestAccess } from './access';

jest.mock('expo-media-library', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

function systemAnswers(status: PermissionStatus, details: Partial<PermissionResponse> = {}) {
  const granted = status === PermissionStatus.GRANTED;
  const answer = { status, granted, canAskAgain: true, expires: 'never', ...details } as const;
  jest.mocked(getPermissionsAsync).mockResolvedValue(answer);
  jest.mocked(requestPermissionsAsync).mockResolvedValue(answer);
}

test('access is unasked before the first prompt', async () => {
  systemAnswers(PermissionStatus.UNDETERMINED);
  expect(await getAccess()).toEqual({ level: 'unasked', canAsk: true });
});

test('a grant of all photos is full access', async () => {
  systemAnswers(PermissionStatus.GRANTED, { accessPrivileges: 'all' });
  expect(await getAccess()).toMatchObject({ level: 'full' });
});

test('a grant of selected photos is limited access', async () => {
  systemAnswers(PermissionStatus.GRANTED, { accessPrivileges: 'limited' });
  expect(await getAccess()).toMatchObject({ level: 'limited' });
});

test('a first refusal on Android leaves room to ask again', async () => {
  systemAnswers(PermissionStatus.DENIED);
  expect(await requestAccess()).toEqual({ level: 'denied', canAsk: true });
});

test('an undetermined permission that can no longer be asked for is denied', async () => {
  systemAnswers(PermissionStatus.UNDETERMINED, { canAskAgain: false });
  expect(await getAccess()).toEqual({ level: 'denied', canAsk: false });
});

test('the prompt asks for photos, and not for video or audio', async () => {
  systemAnswers(PermissionStatus.GRANTED);
  await requestAccess();
  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(false, ['photo']);
});
