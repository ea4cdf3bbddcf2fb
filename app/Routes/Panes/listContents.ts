import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

import type { PaneRoute } from './paneRouter';

/** For each record type that a list can contain, its detail route and that route's id parameter. */
export const DETAIL_ROUTES = {
  task: { name: 'TaskDetail', idParameter: 'taskId' },
  project: { name: 'ProjectDetail', idParameter: 'projectId' },
  area: { name: 'AreaDetail', idParameter: 'areaId' },
  context: { name: 'ContextDetail', idParameter: 'contextId' },
  routine: { name: 'RoutineDetail', idParameter: 'routineId' },
} as const;

export type ListedRecordType = keyof typeof DETAIL_ROUTES;

const RECORD_TYPES_BY_SCREEN: Partial<Record<string, ListedRecordType>> = {
  Projects: 'project',
  Areas: 'area',
  Contexts: 'context',
  Routines: 'routine',
};

/** For the tabs, returns the name of the selected tab. */
export function getScreenName(route: PaneRoute): string {
  return route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Today') : route.name;
}

export function getListedRecordType(listRoute: PaneRoute): ListedRecordType {
  return RECORD_TYPES_BY_SCREEN[listRoute.name] ?? 'task';
}

export function getStringParameter(
  route: { params?: object } | undefined,
  parameterName: string,
): string | undefined {
  return (route?.params as Partial<Record<string, string>> | undefined)?.[parameterName];
}

/** Returns the id of the record that `route` shows, if it is one of `DETAIL_ROUTES`. */
export function getRecordId(route: PaneRoute | undefined): string | undefined {
  const detailRoute = Object.values(DETAIL_ROUTES).find(({ name }) => name === route?.name);
  return detailRoute && getStringParameter(route, detailRoute.idParameter);
}
