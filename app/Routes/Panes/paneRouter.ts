import {
  CommonActions,
  StackRouter,
  type NavigationAction,
  type ParamListBase,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import { shallow } from 'zustand/vanilla/shallow';

import { isLargeDisplay } from '@Hooks/useSizeClass';
import type { NavigationRequest } from '@Types/navigation';

import { getPaneRole } from './paneRoles';

export type PaneState = StackNavigationState<ParamListBase>;

/**
 * `isInDetailPane` is fixed when the route opens. Moving a screen to the other pane would remount
 * it and discard its unsaved input.
 */
export type PaneRoute = PaneState['routes'][number] & { isInDetailPane?: boolean };

type PaneRouter = ReturnType<typeof StackRouter>;
type PaneAction = Parameters<PaneRouter['getStateForAction']>[1];

const SIDEBAR_SOURCE = 'sidebar';

/** Opens `request` directly above the tabs, and closes every other screen. */
export function createSidebarAction({ name, params }: NavigationRequest): NavigationAction {
  return { ...CommonActions.navigate(name, params), source: SIDEBAR_SOURCE };
}

/** Returns the route that the list pane shows, and the stack of the detail pane beside it. */
export function getVisibleRoutes(routes: readonly PaneRoute[]): {
  listRoute: PaneRoute;
  detailRoutes: PaneRoute[];
} {
  const listRoute = routes.findLast((route) => !route.isInDetailPane);
  if (!listRoute) throw new Error('routes must contain a route outside the detail pane');
  return { listRoute, detailRoutes: routes.slice(routes.indexOf(listRoute) + 1) };
}

function shouldCloseDetails(action: PaneAction, detailRoutes: readonly PaneRoute[]): boolean {
  // Sheets, keyboard shortcuts and Android's back button dispatch actions without a source.
  if (action.source === undefined)
    return action.type === 'NAVIGATE' && getPaneRole(action.payload.name) === 'detail';
  const isFromListPane = !detailRoutes.some((route) => route.key === action.source);
  return isFromListPane && ['NAVIGATE', 'GO_BACK', 'POP'].includes(action.type);
}

/** Returns the number of `routes`, from the bottom of the stack, that `action` applies to. */
function countRetainedRoutes(routes: readonly PaneRoute[], action: PaneAction): number {
  if (action.type === 'NAVIGATE' && action.source === SIDEBAR_SOURCE)
    return routes[1]?.name === action.payload.name ? 2 : 1;

  const { detailRoutes } = getVisibleRoutes(routes);
  if (!shouldCloseDetails(action, detailRoutes)) return routes.length;

  const isDetailAlreadyOpen =
    action.type === 'NAVIGATE' &&
    action.payload.name === detailRoutes[0]?.name &&
    shallow(action.payload.params, detailRoutes[0].params);
  return routes.length - detailRoutes.length + (isDetailAlreadyOpen ? 1 : 0);
}

function assignPane(route: PaneRoute, previousRoutes: readonly PaneRoute[]): PaneRoute {
  const isNew = !previousRoutes.some(({ key }) => key === route.key);
  return isNew && getPaneRole(route.name) === 'detail' ? { ...route, isInDetailPane: true } : route;
}

/** A stack router in which navigating from the list pane replaces the detail pane's screens. */
export function createPaneRouter(routerOptions: StackRouterOptions): PaneRouter {
  const stackRouter = StackRouter(routerOptions);
  return {
    ...stackRouter,
    getStateForAction(state, action, options) {
      const routes = state.routes.slice(0, countRetainedRoutes(state.routes, action));
      const retainedState =
        routes.length < state.routes.length
          ? { ...state, routes, index: routes.length - 1 }
          : state;
      const nextState = stackRouter.getStateForAction(retainedState, action, options);
      if (nextState?.stale !== false || !isLargeDisplay()) return nextState;
      return { ...nextState, routes: nextState.routes.map((route) => assignPane(route, routes)) };
    },
  };
}
