import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { Settings } from '@Domain/Settings/settings';

import { useErrorToast } from './useErrorToast';

export function useSettings(): Settings {
  return useStore(useRuntime().settingsStore);
}

export function useSettingsUpdater(): (patch: Partial<Settings>) => void {
  const { settingsStore } = useRuntime();
  const showError = useErrorToast();
  return useCallback(
    (patch) => {
      try {
        settingsStore.updateState(patch);
      } catch (error) {
        showError('Couldn’t save the setting', error);
      }
    },
    [settingsStore, showError],
  );
}
