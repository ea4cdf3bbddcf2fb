import { act, render } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import initSqlJs from 'sql.js';

import { createExpoSqliteMock } from './NativeMocks/createExpoSqliteMock';
import { installNativeModules } from './NativeMocks/installNativeModules';
import { advanceTime, captureText, pressControl } from './userActions';
import { setWindowSize } from './windowSizes';

jest.unmock('react-native-webview');
// jest-expo imitates Expo Go, in which expo-calendar replaces its native module with a stub.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../app.config').default }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
// Under Jest, react-native-mmkv stores in memory and does not call Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

const ONBOARDING_CONTROLS = ['Try it with one task', 'Skip the tour', 'Not now', 'Not now'];

describe('after index.ts starts and the user captures a task', () => {
  const networkApi = jest.fn();
  let database, warnSpy, errorSpy;

  // The entry point runs once per process, so the tests share one session.
  beforeAll(async () => {
    jest.useFakeTimers({
      now: new Date('2027-03-10T08:50'),
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    database = createExpoSqliteMock(new (await initSqlJs()).Database());
    openDatabaseSync.mockReturnValue(database);
    installNativeModules();
    setWindowSize('phone');
    jest
      .spyOn(Paths, 'appleSharedContainers', 'get')
      .mockReturnValue({ 'group.app.daybraid': Paths.document });
    Object.assign(globalThis, {
      fetch: networkApi,
      XMLHttpRequest: networkApi,
      WebSocket: networkApi,
    });
    warnSpy = jest.spyOn(console, 'warn');
    errorSpy = jest.spyOn(console, 'error');
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

    jest.requireActual('../index');
    const [, getRootComponent] = registerComponent.mock.lastCall;
    const RootComponent = getRootComponent();
    render(<RootComponent />);
    await advanceTime(0);
    for (const name of ONBOARDING_CONTROLS) await pressControl(name);
    await captureText('Read https://example.com tomorrow 2pm');
    for (const tabName of ['Inbox', 'Next', 'Browse', 'Today']) await pressControl(tabName);
    await act(() => jest.advanceTimersByTimeAsync(5_000));
  });

  test('the splash screen is hidden', () => {
    expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled();
  });

  test('the task is in SQLite', () => {
    expect(database.getAllSync("SELECT data ->> 'title' AS title FROM task")).toEqual([
      { title: 'Read https://example.com' },
    ]);
  });

  test('the calendar permission is read', () => {
    expect(globalThis.expo.modules.CalendarNext.getCalendarPermissions).toHaveBeenCalled();
  });

  test('the reminder is scheduled', () => {
    expect(NativeModules.NotifeeApiModule.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Read https://example.com' }),
      expect.anything(),
    );
  });

  test('no network request was made', () => {
    expect(networkApi).not.toHaveBeenCalled();
  });

  test('no warning or error was logged', () => {
    expect([...warnSpy.mock.calls, ...errorSpy.mock.calls]).toEqual([]);
  });

  if (Platform.OS === 'ios') {
    test('the task is saved to CloudKit', () => {
      const [, content] = globalThis.expo.modules.CloudKitSync.saveBatch.mock.lastCall;

      expect(content).toContain('Read https://example.com');
    });
  }
});
