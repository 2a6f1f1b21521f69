import 'expo-router/testing-library';

import { resetDevice } from './support/device';
import { failOnConsoleOutput } from './support/failOnConsoleOutput';
import { installFakeKeyboard } from './support/fakeKeyboard';

// The router's testing library replaces Reanimated with this module, and the bottom sheet needs
// the real implementation.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  // This function is native, and a swipe row stays open only when its actions have a width.
  measure: () => ({ x: 0, y: 0, width: 390, height: 80, pageX: 0, pageY: 0 }),
}));
jest.requireActual('react-native-reanimated').setUpTests();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  useKeyboardState: jest.requireActual('./support/fakeKeyboard').useKeyboardState,
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});

installFakeKeyboard();
failOnConsoleOutput();
beforeEach(resetDevice);
