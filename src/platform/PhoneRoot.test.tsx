import { expect, jest, test } from '@jest/globals';
import { FakeAppState } from '@test/fakes/fakeDevice';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';

import type { AppStatus } from '@/services/device';
import type { Services } from '@/services/services';

import { PhoneRoot } from './PhoneRoot';

const mockHome = <Text>Home</Text>;

jest.mock('@/App', () => ({ App: () => mockHome }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

function launch(status: AppStatus) {
  const appState = new FakeAppState();
  const services: Partial<Services> = { appState };
  AppState.currentState = status;
  render(<PhoneRoot services={services as Services} />);
  return (next: AppStatus) => {
    AppState.currentState = next;
    act(() => appState.set(next));
  };
}

test('a launch for a background task shows no screen', () => {
  launch('background');
  expect(screen.queryByText('Home')).toBeNull();
});

test('the app appears when it is opened after a background launch', () => {
  const moveTo = launch('background');
  moveTo('active');
  expect(screen.queryByText('Home')).not.toBeNull();
});

test('an opened app stays mounted in the background', () => {
  const moveTo = launch('active');
  moveTo('background');
  expect(screen.queryByText('Home')).not.toBeNull();
});
