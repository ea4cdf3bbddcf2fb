import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@Contexts/RuntimeContext';
import { useSheet } from '@Contexts/SheetContext';
import { useAppNavigation } from '@Hooks/useAppNavigation';

/** Opens the screen of the last `navigate` event, including one from before the caller mounted. */
export function useNavigationRequests(): void {
  const { navigationRequestStore } = useRuntime();
  const navigation = useAppNavigation();
  const { closeAllSheets } = useSheet();
  const request = useStore(navigationRequestStore, (state) => state.pendingRequest);

  useEffect(() => {
    if (!request) return undefined;
    // On a cold start, the navigator accepts actions only after its own effects have run.
    const timer = setTimeout(() => {
      navigationRequestStore.setState({ pendingRequest: undefined });
      closeAllSheets();
      navigation.dispatch(CommonActions.navigate(request.name, request.params, { pop: true }));
    }, 0);
    return () => clearTimeout(timer);
  }, [request, navigation, navigationRequestStore, closeAllSheets]);
}
