import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { makeMutable, useEvent } from 'react-native-reanimated';

import type { PagerHandle } from '@/services/pager';

import { Pager } from './Pager';

// No native event reaches a worklet here, so the tests take it from `useEvent` and call it.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual<object>('react-native-reanimated'),
  __esModule: true,
  useEvent: jest.fn(),
}));

function renderPager() {
  const props = {
    ref: createRef<PagerHandle>(),
    position: makeMutable(1),
    onPageChange: jest.fn(),
    onMovingChange: jest.fn(),
  };
  render(
    <Pager {...props} initialPage={1} testID="pager">
      <View key="first" />
      <View key="second" />
      <View key="third" />
    </Pager>,
  );
  return props;
}

function send(name: string, nativeEvent: object) {
  fireEvent(screen.getByTestId('pager'), name, { nativeEvent });
}

test('the position follows the finger between pages', () => {
  const { position } = renderPager();
  const halfway = { eventName: 'onPageScroll', position: 1, offset: 0.5 };
  jest.mocked(useEvent).mock.lastCall?.[0](halfway);
  expect(position.get()).toBe(1.5);
});

test('a swipe away and back reports both pages', () => {
  const { onPageChange } = renderPager();
  send('pageSelected', { position: 2 });
  send('pageSelected', { position: 1 });
  expect(onPageChange.mock.calls).toEqual([[2], [1]]);
});

test('the page that the pager starts on is no change', () => {
  const { onPageChange } = renderPager();
  send('pageSelected', { position: 1 });
  expect(onPageChange).not.toHaveBeenCalled();
});

test('the pager is moving from a drag until it rests', () => {
  const { onMovingChange } = renderPager();
  send('pageScrollStateChanged', { pageScrollState: 'dragging' });
  send('pageScrollStateChanged', { pageScrollState: 'settling' });
  send('pageScrollStateChanged', { pageScrollState: 'idle' });
  expect(onMovingChange.mock.calls).toEqual([[true], [false]]);
});

test('jumpTo moves the native view without an animation', () => {
  const { ref } = renderPager();
  const view = screen.UNSAFE_getByType(PagerView).instance as PagerView;
  const move = jest.spyOn(view, 'setPageWithoutAnimation');
  ref.current?.jumpTo(2);
  expect(move).toHaveBeenCalledWith(2);
});
