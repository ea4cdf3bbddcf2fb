import type { EventEmitter } from 'eventemitter3';

import type { NavigationRequest } from '@Types/navigation';

import type { Commit } from './commit';

export type AppEvents = EventEmitter<{
  commit: [commit: Commit];
  navigate: [request: NavigationRequest];
  foreground: [];
  background: [];
  /** Asks autosaving inputs to store their typed text now. */
  flushDrafts: [];
  /** Device events or the calendar permission may have changed. */
  calendarChange: [];
  /** The notification permission may have changed. */
  notificationAccessChange: [];
  /** The local date, the UTC offset or the locale preferences have changed. */
  dayChange: [];
}>;
