import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { RecordState } from '@Store/recordStore';

/**
 * `selector` must return a stored value or a primitive. Derive lists from it with `useMemo`.
 * In an inactive tab, the caller skips commits and renders once when the tab is selected again.
 */
export function useRecords<Selection>(selector: (records: RecordState) => Selection): Selection {
  const { recordStore } = useRuntime();
  const navigation = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key;

  const subscribe = useCallback(
    (listener: () => void) => {
      if (navigation?.getState().type !== 'tab') return recordStore.subscribe(listener);
      const notifyIfActive = (): void => {
        const { routes, index } = navigation.getState();
        if (routes[index]?.key === routeKey) listener();
      };
      const unsubscribeRecords = recordStore.subscribe(notifyIfActive);
      const unsubscribeNavigation = navigation.addListener('state', notifyIfActive);
      return () => {
        unsubscribeRecords();
        unsubscribeNavigation();
      };
    },
    [recordStore, navigation, routeKey],
  );
  return useSyncExternalStore(subscribe, () => selector(recordStore.getState()));
}
