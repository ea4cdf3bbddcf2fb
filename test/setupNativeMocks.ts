import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import '@testing-library/react-native';

import { setUpTests } from 'react-native-reanimated';

import { setWindowSize } from './windowSizes';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
// The test renderer creates no native views, so it has no view tags.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  findNodeHandle: () => 1,
  dispatchCommand: () => undefined,
}));

setUpTests();

// React captures a stack trace for every element, and Jest raises this limit to 100.
Error.stackTraceLimit = 8;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
beforeEach(() => setWindowSize('phone'));
afterEach(() => jest.clearAllTimers());
