import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, Linking } from 'react-native';
import { hide as hideBootSplash } from 'react-native-bootsplash';

import type { LocalePreferences } from '@Domain/Time/dateFormatter';

import type { System } from './System';

const MONTH_FIRST_REGIONS = new Set(['US', 'CA', 'PH', 'PR', 'GU', 'AS', 'VI', 'MP', 'MH', 'FM']);
const MONDAY = 1;

function getLocalePreferences(): LocalePreferences {
  const [{ regionCode }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    dateOrder: MONTH_FIRST_REGIONS.has(regionCode ?? '') ? 'monthFirst' : 'dayFirst',
    // expo-localization numbers weekdays from Sunday = 1.
    firstWeekday: firstWeekday === null ? MONDAY : firstWeekday - 1,
    uses24HourClock: uses24hourClock ?? true,
  };
}

export const deviceSystem: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLocalePreferences,
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
  openAppSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  setWindowAppearance(theme, backgroundColor) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    void setBackgroundColorAsync(backgroundColor);
  },
  hideSplashScreen: () => void hideBootSplash({ fade: true }),
};
