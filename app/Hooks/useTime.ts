import { useStore } from 'zustand';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { DateFormatter, LocalePreferences } from '@Domain/Time/dateFormatter';
import type { Instant } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';

export function useToday(): LocalDate {
  return useStore(useRuntime().timeStore, (state) => state.today);
}

export function useCurrentMinute(): Instant {
  return useStore(useRuntime().timeStore, (state) => state.currentMinute);
}

export function useLocalePreferences(): LocalePreferences {
  return useStore(useRuntime().timeStore, (state) => state.locale);
}

export function useDateFormatter(): DateFormatter {
  return useStore(useRuntime().timeStore, (state) => state.dateFormatter);
}
