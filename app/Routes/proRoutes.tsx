import type { ReactElement } from 'react';

import type { ProFeature } from '@Domain/Subscription/proFeature';
import { ProGate } from '@Screens/Paywall/ProGate';
import type { RootStackParamList } from '@Types/navigation';

const FEATURES_BY_ROUTE: Partial<Record<keyof RootStackParamList, ProFeature>> = {
  Calendar: 'calendar',
  ClassSchedule: 'classes',
  ClassForm: 'classes',
  PlanDay: 'planning',
  Deadlines: 'planning',
  Perspective: 'perspectives',
  PerspectiveEditor: 'perspectives',
  Routines: 'routines',
  RoutineDetail: 'routines',
  RoutineForm: 'routines',
  Focus: 'focus',
  Sync: 'sync',
};

export function isProRoute(routeName: string): boolean {
  return routeName in FEATURES_BY_ROUTE;
}

export interface ScreenLayoutProps {
  route: { key: string; name: keyof RootStackParamList };
  children: ReactElement;
}

/** Puts each Pro screen behind the gate, whichever button, link or notification opened it. */
export function renderWithProGate({ route, children }: ScreenLayoutProps): ReactElement {
  const feature = FEATURES_BY_ROUTE[route.name];
  return feature ? <ProGate feature={feature}>{children}</ProGate> : children;
}
