import { expect, jest, test } from '@jest/globals';
import { Linking } from 'react-native';

import { createLinks } from './links';

const X = 'tideline://photo/x';
const Y = 'tideline://photo/y';

function launchedBy(link: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  const links = createLinks();
  const onUrl = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  return { links, tap: (url: string) => onUrl?.({ url }) };
}

test('the link that launched the app is the initial one', async () => {
  expect(await launchedBy(X).links.getInitial()).toBe(X);
});

test('a tap while the app is still starting wins over the launch link', async () => {
  const { links, tap } = launchedBy(X);
  tap(Y);
  expect(await links.getInitial()).toBe(Y);
});

test('a tap while the app is still starting is opened only once', async () => {
  const { links, tap } = launchedBy(null);
  tap(Y);
  await links.getInitial();
  expect(await links.getInitial()).toBeNull();
});

test('taps reach a running app in their order', () => {
  const { links, tap } = launchedBy(null);
  const onLink = jest.fn();
  links.subscribe(onLink);
  tap(X);
  tap(Y);
  expect(onLink.mock.calls).toEqual([[X], [Y]]);
});

test('a tap that was heard does not come back as the initial link', async () => {
  const { links, tap } = launchedBy(null);
  links.subscribe(() => {});
  tap(X);
  expect(await links.getInitial()).toBeNull();
});
