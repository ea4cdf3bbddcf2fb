import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { startTransition, useLayoutEffect, useState } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import { isLargeDisplay } from '@Hooks/useSizeClass';
import type { RecordState } from '@Store/recordStore';

function isInactiveTab(navigation: NavigationProp<ParamListBase>, routeKey: string): boolean {
  const { type, routes, index } = navigation.getState();
  return type === 'tab' && routes[index]?.key !== routeKey;
}

/** On a large display, the list pane is visible while the detail pane has the focus. */
function isScreenVisible(navigation: NavigationProp<ParamListBase>, routeKey: string): boolean {
  return isLargeDisplay() ? !isInactiveTab(navigation, routeKey) : navigation.isFocused();
}

/**
 * Follows the record store while the caller's screen is visible. A hidden screen keeps its records,
 * and is updated in a transition when it appears again, which does not delay the navigation.
 */
export function useVisibleRecords(): RecordState {
  const { recordStore } = useRuntime();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { key: routeKey, params } = useRoute();
  const [records, setRecords] = useState(recordStore.getState);

  // New parameters can name a record that was created while the screen was hidden.
  const [previousParams, setPreviousParams] = useState(params);
  if (params !== previousParams) {
    setPreviousParams(params);
    setRecords(recordStore.getState());
  }

  useLayoutEffect(() => {
    function updateRecords(): void {
      setRecords(recordStore.getState());
    }
    function updateIfVisible(): void {
      if (isScreenVisible(navigation, routeKey)) updateRecords();
    }
    const stackNavigation = (navigation.getParent() ??
      navigation) as NativeStackNavigationProp<ParamListBase>;
    const unsubscribers = [
      recordStore.subscribe(updateIfVisible),
      navigation.addListener('state', () => startTransition(updateIfVisible)),
      navigation.addListener('focus', () => startTransition(updateRecords)),
      // The back gesture of iOS reveals a screen before it receives the focus.
      stackNavigation.addListener('transitionStart', () => {
        if (!isInactiveTab(navigation, routeKey)) startTransition(updateRecords);
      }),
    ];
    updateRecords();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [recordStore, navigation, routeKey]);

  return records;
}
