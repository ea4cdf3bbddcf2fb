import { getCalendars, getLocales } from 'expo-localization';

import { deviceSystem } from './deviceSystem';

jest.mock('expo-constants', () => ({}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-system-ui', () => ({}));
jest.mock('react-native', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));

test('reads the preferences of a device in the United States', () => {
  getLocales.mockReturnValue([{ regionCode: 'US' }]);
  getCalendars.mockReturnValue([{ firstWeekday: 1, uses24hourClock: false }]);

  expect(deviceSystem.getLocalePreferences()).toEqual({
    dateOrder: 'monthFirst',
    firstWeekday: 0,
    uses24HourClock: false,
  });
});

test('uses day first, Monday and 24 hours if the device reports no preferences', () => {
  getLocales.mockReturnValue([{ regionCode: null }]);
  getCalendars.mockReturnValue([{ firstWeekday: null, uses24hourClock: null }]);

  expect(deviceSystem.getLocalePreferences()).toEqual({
    dateOrder: 'dayFirst',
    firstWeekday: 1,
    uses24HourClock: true,
  });
});
