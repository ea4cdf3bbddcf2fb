import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import '@testing-library/react-native';

import { setUpTests } from 'react-native-reanimated';

import { setWindowSize } from './windowSizes';

// Each export is a getter that calls `require`, which Jest would resolve again on every read.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  const cachedExports = Object.create(null);
  return new Proxy(reactNative, { get: (_, name) => (cachedExports[name] ??= reactNative[name]) });
});
jest.mock('react-native-webview', () => jest.requireActual('./NativeMocks/WebView'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
// The test renderer creates no native views, so it has no layout and no view tags.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: jest.fn(),
}));
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  findNodeHandle: () => 1,
  dispatchCommand: () => undefined,
}));

setUpTests();

// React captures stack traces for 10,000 elements per second of this clock, which dominates the
// duration of a test. The app itself reads the clock of the fake timers.
performance.now = () => 0;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
beforeEach(() => setWindowSize('phone'));
afterEach(() => jest.clearAllTimers());
