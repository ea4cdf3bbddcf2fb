import type { RootStackParamList } from '@Types/navigation';

/**
 * Where a screen appears in a window with two panes.
 * - `list`: in the list pane, beside the detail pane or its empty state.
 * - `standalone`: centered in the space of both panes, until it opens a detail.
 * - `fullWidth`: like `standalone`, without a maximum content width.
 * - `fullScreen`: like `fullWidth`, without the sidebar.
 * - `detail`: in the detail pane.
 */
export type PaneRole = 'list' | 'standalone' | 'fullWidth' | 'fullScreen' | 'detail';

const PANE_ROLES: Partial<Record<string, PaneRole>> = {
  Tabs: 'list',
  TaskList: 'list',
  Search: 'list',
  Perspective: 'list',
  Projects: 'list',
  Areas: 'list',
  Contexts: 'list',
  Routines: 'list',
  Focus: 'standalone',
  WeeklyReview: 'standalone',
  Calendar: 'fullWidth',
  ClassSchedule: 'fullWidth',
  Onboarding: 'fullScreen',
  Handwriting: 'fullScreen',
} satisfies Partial<Record<keyof RootStackParamList, PaneRole>>;

export function getPaneRole(routeName: string): PaneRole {
  return PANE_ROLES[routeName] ?? 'detail';
}
