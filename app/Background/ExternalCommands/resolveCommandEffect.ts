import type { ExternalCommand, ScreenTarget } from '@Domain/ExternalCommands/externalCommand';
import { snoozeReminder } from '@Domain/Notifications/taskReminders';
import type { RecordChange } from '@Domain/Records/recordTypes';
import { completeTask } from '@Domain/Tasks/taskCommands';
import { createCommandContext } from '@Store/runCommand';
import type { StoreRuntime } from '@Store/storeRuntime';
import type { NavigationRequest } from '@Types/navigation';

import { handleLogRoutine } from '../Routines/handleLogRoutine';

interface CommandEffect {
  changes?: RecordChange[];
  navigationRequest?: NavigationRequest;
}

function toNavigationRequest(target: ScreenTarget): NavigationRequest {
  if (target.name !== 'Today') return target;
  // Without the explicit `date`, the tab would keep the day that the user last selected.
  return { name: 'Tabs', params: { screen: 'Today', params: { date: undefined } } };
}

/** A command takes effect as of its `createdAt`. One whose record no longer exists has no effect. */
export function resolveCommandEffect(
  runtime: StoreRuntime,
  { type, payload, createdAt }: ExternalCommand,
): CommandEffect {
  const { tasks } = runtime.recordStore.getState();
  switch (type) {
    case 'openScreen':
      return { navigationRequest: toNavigationRequest(payload) };
    case 'completeTask': {
      const task = tasks.get(payload.taskId);
      return { changes: task && completeTask(task, createdAt) };
    }
    case 'snoozeTask': {
      const task = tasks.get(payload.taskId);
      return { changes: task && snoozeReminder(task, createdAt) };
    }
    case 'logRoutine': {
      // Only Pro offers this action. A lapse before it is applied must not lose the check-in.
      const commandContext = { ...createCommandContext(runtime), now: createdAt };
      return { changes: handleLogRoutine(runtime, payload, commandContext) };
    }
  }
}
