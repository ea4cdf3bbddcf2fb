import { useRuntime } from '@Contexts/RuntimeContext';
import { useErrorToast } from '@Hooks/useErrorToast';

interface SyncActions {
  setEnabled: (isEnabled: boolean) => void;
  setUpLocation: () => void;
  requestSync: () => void;
}

export function useSyncActions(): SyncActions {
  const { syncEngine } = useRuntime();
  const showError = useErrorToast();
  return {
    setEnabled(isEnabled) {
      try {
        syncEngine.setEnabled(isEnabled);
      } catch (error) {
        showError('Couldn’t save the setting', error);
      }
    },
    setUpLocation: () => void syncEngine.setUpLocation(),
    requestSync: () => void syncEngine.requestSync(),
  };
}
