import { expect, jest, test } from '@jest/globals';
import { AppState, type AppStateStatus } from 'react-native';

import { appState } from './appState';

function systemReports(status: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);
}

test('a subscriber hears that the app has left the screen', () => {
  const onChange = jest.fn();
  appState.subscribe(onChange);
  systemReports('background');
  expect(onChange).toHaveBeenCalledWith('background');
});

test('an unknown status is not passed on', () => {
  const onChange = jest.fn();
  appState.subscribe(onChange);
  systemReports('unknown');
  expect(onChange).not.toHaveBeenCalled();
});
