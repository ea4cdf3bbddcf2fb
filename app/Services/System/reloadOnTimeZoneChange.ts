import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { isReloadLocked } from './reloadLock';

/** Lets a share or a notification action that opened the app be committed first. */
const RELOAD_DELAY_MS = 1_500;

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/**
 * Call this in the entry point. Hermes caches the time zone for the life of a runtime and React
 * Native never resets that cache, so `Date` uses a new zone only after a reload.
 * See https://github.com/facebook/hermes/issues/1751.
 */
export function reloadOnTimeZoneChange(): void {
  const runtimeTimeZone = getTimeZone();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleReload(): void {
    timer = setTimeout(() => {
      if (isReloadLocked()) scheduleReload();
      else void reloadAppAsync('The time zone changed');
    }, RELOAD_DELAY_MS);
  }

  AppState.addEventListener('change', (state) => {
    clearTimeout(timer);
    if (state === 'active' && getTimeZone() !== runtimeTimeZone) scheduleReload();
  });
}
