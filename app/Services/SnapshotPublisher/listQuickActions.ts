import type { Action } from 'expo-quick-actions';

import type { Snapshot } from '@Domain/Snapshot/snapshot';

/** Android launchers show four shortcuts. */
const MAX_ACTION_COUNT = 4;

// The id of a fixed action is its command type. The id of a routine action is the routine's.
const CAPTURE_ACTION = { id: 'openCapture', title: 'Capture to Inbox' };
const FOCUS_ACTION = { id: 'startFocus', title: 'Start Pomodoro' };

export const IOS_QUICK_ACTIONS: Action[] = [
  { ...CAPTURE_ACTION, icon: 'symbol:tray.and.arrow.down' },
  { ...FOCUS_ACTION, icon: 'symbol:timer' },
];

/** Adds today's first unfinished routines. The icons are drawables of modules/external-commands. */
export function listAndroidQuickActions({ days }: Snapshot): Action[] {
  const routineActions = (days[0]?.routineRows ?? [])
    .filter(({ states: [state] }) => state?.canLog && !state.isDone)
    .map(({ id, title }) => ({ id, title: `Log ${title}`, icon: 'daybraid_routine' }));
  return [
    { ...CAPTURE_ACTION, icon: 'daybraid_capture' },
    { ...FOCUS_ACTION, icon: 'daybraid_focus' },
    ...routineActions,
  ].slice(0, MAX_ACTION_COUNT);
}
