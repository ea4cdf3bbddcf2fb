import type { EventEmitter } from 'eventemitter3';

import type { Commit } from './commit';

export type AppEvents = EventEmitter<{
  commit: [commit: Commit];
  foreground: [];
  background: [];
  /** Asks autosaving inputs to store their typed text now. */
  flushDrafts: [];
  /** Device events or the calendar permission may have changed. */
  calendarChange: [];
  /** The local date, the UTC offset or the locale preferences have changed. */
  dayChange: [];
}>;
