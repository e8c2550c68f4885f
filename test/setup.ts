import 'react-native-gesture-handler/jestSetup';

import { afterEach, beforeEach, expect, jest } from '@jest/globals';

jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const window = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: window,
    measureFirstChildLayout: window,
    measureItemLayout: () => ({ x: 0, y: 0, width: 130, height: 140 }),
  };
});

// A warning from React or from a library fails the test that caused it.
let complaints: unknown[] = [];
beforeEach(() => {
  complaints = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(parts.join(' ')));
  }
});
afterEach(() => expect(complaints).toEqual([]));
