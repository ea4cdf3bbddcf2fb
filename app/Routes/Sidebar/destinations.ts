import { LIST_KEY_CODES } from '@Domain/Shortcuts/shortcut';
import type { NavigationRequest } from '@Types/navigation';

import type { PaneRoute } from '../Panes/paneRouter';

function createTabRequest(screen: 'Inbox' | 'Next' | 'Browse'): NavigationRequest {
  return { name: 'Tabs', params: { screen } };
}

/** Without `date`, the screen follows the current day. */
export function createDayRequest(date?: string): NavigationRequest {
  return { name: 'Tabs', params: { screen: 'Today', params: { date } } };
}

export interface Destination {
  screenName: string;
  title: string;
  /** Replaces `title` in the navigation rail. */
  shortTitle?: string;
  /** An icon that also has an `-outline` variant. */
  icon:
    | 'sunny'
    | 'file-tray'
    | 'flash'
    | 'folder'
    | 'calendar-clear'
    | 'repeat'
    | 'timer'
    | 'checkmark-done'
    | 'grid';
  request: NavigationRequest;
}

export const DESTINATIONS: readonly Destination[] = [
  { screenName: 'Today', title: 'Today', icon: 'sunny', request: createDayRequest() },
  { screenName: 'Inbox', title: 'Inbox', icon: 'file-tray', request: createTabRequest('Inbox') },
  {
    screenName: 'Next',
    title: 'Next Actions',
    shortTitle: 'Next',
    icon: 'flash',
    request: createTabRequest('Next'),
  },
  { screenName: 'Projects', title: 'Projects', icon: 'folder', request: { name: 'Projects' } },
  {
    screenName: 'Calendar',
    title: 'Calendar',
    icon: 'calendar-clear',
    request: { name: 'Calendar' },
  },
  { screenName: 'Routines', title: 'Routines', icon: 'repeat', request: { name: 'Routines' } },
  { screenName: 'Focus', title: 'Focus', icon: 'timer', request: { name: 'Focus' } },
  {
    screenName: 'WeeklyReview',
    title: 'Weekly Review',
    shortTitle: 'Review',
    icon: 'checkmark-done',
    request: { name: 'WeeklyReview' },
  },
  { screenName: 'Browse', title: 'Browse', icon: 'grid', request: createTabRequest('Browse') },
];

/** The destinations that the digit keys open. */
export const NUMBERED_DESTINATIONS = DESTINATIONS.slice(0, LIST_KEY_CODES.length);

/** Returns the route of the selected destination: the one directly above the tabs, or the tabs. */
export function findDestinationRoute([tabsRoute, nextRoute]: readonly PaneRoute[]):
  PaneRoute | undefined {
  return DESTINATIONS.some(({ screenName }) => screenName === nextRoute?.name)
    ? nextRoute
    : tabsRoute;
}
