import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { startTransition, useCallback, useLayoutEffect, useState } from 'react';

import type { Subscribe } from '@Contexts/RecordSubscriptionContext';

import { isLargeDisplay } from './useSizeClass';

function isInactiveTab(navigation: NavigationProp<ParamListBase>, routeKey: string): boolean {
  const { type, routes, index } = navigation.getState();
  return type === 'tab' && routes[index]?.key !== routeKey;
}

/** On a large display, the list pane is visible while the detail pane has the focus. */
function isScreenVisible(navigation: NavigationProp<ParamListBase>, routeKey: string): boolean {
  return isLargeDisplay() ? !isInactiveTab(navigation, routeKey) : navigation.isFocused();
}

/**
 * Wraps `subscribe` so that changes are withheld while the caller's screen is hidden. When it
 * appears again, the listeners run in a transition, which does not delay the navigation.
 */
export function useVisibleSubscription(subscribe: Subscribe): Subscribe {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const routeKey = useRoute().key;
  const [listeners] = useState(() => new Set<() => void>());

  useLayoutEffect(() => {
    function notifyListeners(): void {
      for (const listener of listeners) listener();
    }
    function notifyIfVisible(): void {
      if (isScreenVisible(navigation, routeKey)) notifyListeners();
    }
    const stackNavigation = (navigation.getParent() ??
      navigation) as NativeStackNavigationProp<ParamListBase>;
    const unsubscribers = [
      subscribe(notifyIfVisible),
      navigation.addListener('state', () => startTransition(notifyIfVisible)),
      navigation.addListener('focus', () => startTransition(notifyListeners)),
      // The back gesture of iOS reveals a screen before it receives the focus.
      stackNavigation.addListener('transitionStart', () => {
        if (!isInactiveTab(navigation, routeKey)) startTransition(notifyListeners);
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [subscribe, navigation, routeKey, listeners]);

  return useCallback(
    (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    [listeners],
  );
}
