import { expect, jest, test } from '@jest/globals';
import { FakeAppState } from '@test/fakes/fakeDevice';

import { createLifecycle } from './lifecycle';

function watch() {
  const appState = new FakeAppState();
  const lifecycle = createLifecycle(appState);
  const onForeground = jest.fn();
  lifecycle.onForeground(onForeground);
  return { appState, lifecycle, onForeground };
}

test('leaving and returning is a foreground', () => {
  const { appState, onForeground } = watch();
  appState.leaveAndReturn();
  expect(onForeground).toHaveBeenCalledTimes(1);
});

test('an iOS alert is not a foreground', () => {
  const { appState, onForeground } = watch();
  appState.set('inactive');
  appState.set('active');
  expect(onForeground).not.toHaveBeenCalled();
});

test('an Android prompt that answers before the app resumes is not a foreground', async () => {
  const { appState, lifecycle, onForeground } = watch();
  await lifecycle.duringPrompt(async () => appState.set('background'));
  appState.set('active');
  expect(onForeground).not.toHaveBeenCalled();
});
