import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { acquireReloadLock } from './reloadLock';
import { reloadOnTimeZoneChange } from './reloadOnTimeZoneChange';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

function changeTimeZone(timeZone, appStates) {
  jest.useFakeTimers().clearAllMocks();
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
  reloadOnTimeZoneChange();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  getCalendars.mockReturnValue([{ timeZone }]);
  appStates.forEach(emitAppState);
  jest.advanceTimersByTime(60_000);
}

test.each([
  ['America/New_York', ['active'], 1],
  ['America/New_York', ['active', 'inactive', 'active'], 1],
  ['America/New_York', ['active', 'background'], 0],
  ['Europe/Berlin', ['active'], 0],
])('started in Berlin, now in %s, states %p reload %i times', (timeZone, states, expectedCount) => {
  changeTimeZone(timeZone, states);

  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});

test('the reload waits until a lock is released', () => {
  const releaseLock = acquireReloadLock();
  changeTimeZone('America/New_York', ['active']);
  expect(reloadAppAsync).not.toHaveBeenCalled();

  releaseLock();
  jest.runAllTimers();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
