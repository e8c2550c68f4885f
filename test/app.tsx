import { afterEach, beforeEach, jest } from '@jest/globals';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { hideToast } from '@/components/ui/toast';
import { writeSettings } from '@/features/preferences/api/settings.api';
import { Pager } from '@/platform/Pager';

import { FakeBilling } from '../dev/fakeBilling';
import { FakeLinks, FakeSecureStorage } from './fakes/fakeDevice';
import { FakeImageExport } from './fakes/fakeImageExport';
import type { FakeAsset } from './fakes/fakeLibrary';
import { FakeWidgetStore } from './fakes/fakeWidgetStore';
import { indexedPhone, newPhone, type Phone, type PhoneOptions } from './phone';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
const SWIPES = {
  right: { translationX: 200 },
  left: { translationX: -200 },
  up: { translationY: -200 },
  down: { translationY: 200 },
};

beforeEach(() => {
  jest.useFakeTimers();
  hideToast();
});
afterEach(() => {
  jest.clearAllTimers();
});

/** Adds what only screens need. The pager is the phone's own. */
export function withScreen(phone: Phone) {
  return {
    ...phone,
    Pager,
    openDatabase: async () => phone.db,
    billing: new FakeBilling(phone.clock),
    widgetStore: new FakeWidgetStore(),
    secureStorage: new FakeSecureStorage(),
    imageExport: new FakeImageExport(),
    links: new FakeLinks(),
  };
}

export async function newDevice(assets: FakeAsset[], options?: PhoneOptions) {
  return withScreen(await indexedPhone(assets, options));
}

/** Nothing has been asked or indexed yet. */
export async function freshInstall(assets: FakeAsset[]) {
  const phone = await newPhone(assets);
  phone.library.setAccess('unasked');
  await phone.db.write((tx) => writeSettings(tx, { placeNames: 'unasked' }));
  return withScreen(phone);
}

export async function launch(device: ReturnType<typeof withScreen>) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={device} />
    </SafeAreaProvider>,
  );
  await settle();
  return device;
}

/** The app on Home, on the first day of its trial, with these photos indexed. */
export async function openApp(assets: FakeAsset[], options?: PhoneOptions) {
  return launch(await newDevice(assets, options));
}

export function relaunch(device: ReturnType<typeof withScreen>) {
  screen.unmount();
  return launch(device);
}

/** Lets queries answer and screens draw. Each round allows one render to start the next query. */
async function settle() {
  for (let round = 0; round < 5; round += 1) await advance(1);
}

export async function wait(milliseconds: number) {
  await advance(milliseconds);
  await settle();
}

function advance(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** For something that happens to the app from outside. */
export async function meanwhile(event: () => unknown) {
  await act(async () => void (await event()));
  await settle();
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await settle();
}

export function openTab(name: string) {
  return tap(new RegExp(`^${name}(,|$)`), Platform.select({ ios: 'button', android: 'tab' }));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export function drag(gestureId: string, direction: keyof typeof SWIPES) {
  const move = {
    translationX: 0,
    translationY: 0,
    velocityX: 0,
    velocityY: 0,
    ...SWIPES[direction],
  };
  return meanwhile(() =>
    fireGestureHandler(getByGestureTestId(gestureId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      move,
      { state: State.END, ...move },
    ]),
  );
}

export function swipeCard(direction: keyof typeof SWIPES) {
  return drag(`swipe ${photoIn('cards')}`, direction);
}

/** The sheet can't move without a real layout, so this plays the release that it would report. */
export function pullPanelDown() {
  return meanwhile(() =>
    screen.UNSAFE_getAllByProps({ enablePanDownToClose: true })[0].props.onAnimate(0, -1),
  );
}

export async function turnPage(pager: 'hero' | 'viewer', position: number) {
  fireEvent(screen.getByTestId(pager), 'pageSelected', { nativeEvent: { position } });
  await settle();
}

/** Runs a screen reader's action on the element with this label. */
export async function speak(label: RegExp, actionName: string) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await settle();
}

/** The id of the photo that is in view, large. */
export function photoIn(stage: 'hero' | 'viewer' | 'cards'): string {
  return within(screen.getByTestId(stage))
    .getByTestId(/^large photo/)
    .props.testID.replace('large photo ', '');
}

/** No image loads in a test until this is called. */
export function drawImages() {
  return meanwhile(() =>
    screen.UNSAFE_getAllByType(Image).forEach((image) => image.props.onDisplay?.()),
  );
}

export function failImage(assetId: string) {
  const image = screen
    .UNSAFE_getAllByType(Image)
    .find(({ props }) => props.recyclingKey === assetId);
  return meanwhile(() => image.props.onError());
}
