import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import {
  createDateFormatter,
  type DateFormatter,
  type LocalePreferences,
} from '@Domain/Time/dateFormatter';
import { MINUTE_MS, toLocalDate, type Instant } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';
import type { Services } from '@Services/Services';

export interface TimeState {
  /** The current time, rounded down to the minute. */
  currentMinute: Instant;
  today: LocalDate;
  utcOffsetMin: number;
  locale: LocalePreferences;
  dateFormatter: DateFormatter;
}

export type TimeStore = StoreApi<TimeState>;

function readTimeState({ clock, system }: Services): TimeState {
  const now = clock.getNow();
  const today = toLocalDate(now);
  const locale = system.getLocalePreferences();
  return {
    currentMinute: now - (now % MINUTE_MS),
    today,
    utcOffsetMin: clock.getUtcOffsetMin(),
    locale,
    dateFormatter: createDateFormatter(locale, today),
  };
}

export function createTimeStore(services: Services): TimeStore {
  return createStore(() => readTimeState(services));
}

/** Returns whether the date, the UTC offset or the locale preferences have changed. */
export function refreshTimeStore(timeStore: TimeStore, services: Services): boolean {
  const previousState = timeStore.getState();
  const state = readTimeState(services);
  const hasDayChanged =
    state.today !== previousState.today ||
    state.utcOffsetMin !== previousState.utcOffsetMin ||
    !shallow(state.locale, previousState.locale);
  // Keeping the formatter's identity avoids rendering every row each minute.
  timeStore.setState(hasDayChanged ? state : { currentMinute: state.currentMinute });
  return hasDayChanged;
}
