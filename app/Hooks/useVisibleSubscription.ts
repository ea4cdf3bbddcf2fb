import {
  NavigationContext,
  NavigationRouteContext,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback, useContext } from 'react';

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
 * Wraps `subscribe` for `useSyncExternalStore`: while the caller's screen is hidden, changes are
 * withheld until the screen appears again.
 */
export function useVisibleSubscription(subscribe: Subscribe): Subscribe {
  const navigation = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key;
  return useCallback(
    (listener) => {
      if (!navigation || routeKey === undefined) return subscribe(listener);
      const notifyIfVisible = (): void => {
        if (isScreenVisible(navigation, routeKey)) listener();
      };
      const stackNavigation = (navigation.getParent() ??
        navigation) as NativeStackNavigationProp<ParamListBase>;
      const unsubscribers = [
        subscribe(notifyIfVisible),
        navigation.addListener('state', notifyIfVisible),
        navigation.addListener('focus', listener),
        // The back gesture of iOS reveals a screen before it receives the focus.
        stackNavigation.addListener('transitionStart', () => {
          if (!isInactiveTab(navigation, routeKey)) listener();
        }),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [subscribe, navigation, routeKey],
  );
}
