import { MAX_NOTES_LENGTH } from '@Constants/limits';
import { readOpenSessions } from '@Database/focusQueries';
import { UserFacingError } from '@Domain/Errors/userFacingError';
import type { ExternalCommand, ScreenTarget } from '@Domain/ExternalCommands/externalCommand';
import { toTaskText, type SharedText } from '@Domain/ExternalCommands/sharedText';
import {
  pauseSession,
  resumeSession,
  skipPhase,
  startSession,
  updateActiveSession,
} from '@Domain/Focus/focusCommands';
import { getDefaultPlan } from '@Domain/Focus/focusPlan';
import { snoozeReminder } from '@Domain/Notifications/taskReminders';
import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { CommandContext } from '@Domain/Records/syncedRecord';
import { addTask } from '@Domain/Tasks/addTask';
import { completeTask } from '@Domain/Tasks/taskCommands';
import { formatCount } from '@Domain/Text/formatCount';
import type { OverlayRequest } from '@Store/overlayRequestStore';
import { createCommandContext } from '@Store/runCommand';
import type { StoreRuntime } from '@Store/storeRuntime';
import type { NavigationRequest } from '@Types/navigation';

import { handleLogRoutine } from '../Routines/handleLogRoutine';

interface CommandEffect {
  changes?: RecordChange[];
  navigationRequest?: NavigationRequest;
  overlayRequest?: OverlayRequest;
}

const TEXT_LIMIT_MESSAGE = `An item holds up to ${formatCount(MAX_NOTES_LENGTH, 'character')}. Send a shorter selection.`;

function toNavigationRequest(target: ScreenTarget): NavigationRequest {
  switch (target.name) {
    case 'Today':
      // Without the explicit `date`, the tab would keep the day that the user last selected.
      return { name: 'Tabs', params: { screen: 'Today', params: { date: undefined } } };
    case 'Inbox':
      return { name: 'Tabs', params: { screen: 'Inbox' } };
    default:
      return target;
  }
}

function rejectCapture(reason: string): CommandEffect {
  const error = new UserFacingError(reason);
  return { overlayRequest: { kind: 'error', message: 'Couldn’t add to Inbox', error } };
}

function captureText(
  sharedText: SharedText,
  records: OpenRecords,
  commandContext: CommandContext,
  { opensEditor }: { opensEditor: boolean },
): CommandEffect {
  const taskText = toTaskText(sharedText);
  if (taskText.title === '') return rejectCapture('There was no text or link to save.');
  if (taskText.notes.length > MAX_NOTES_LENGTH) return rejectCapture(TEXT_LIMIT_MESSAGE);
  const changes = addTask(taskText, records, commandContext);
  if (!opensEditor) return { changes };
  return { changes, overlayRequest: { kind: 'sharedTask', taskId: changes[0].record.id } };
}

/** A command takes effect as of its `createdAt`. One whose record no longer exists has no effect. */
export function resolveCommandEffect(
  runtime: StoreRuntime,
  { type, payload, createdAt }: ExternalCommand,
): CommandEffect {
  const { database, settingsStore, entitlementStore } = runtime;
  const records = runtime.recordStore.getState();
  const commandContext = { ...createCommandContext(runtime), now: createdAt };
  switch (type) {
    case 'openScreen':
      return { navigationRequest: toNavigationRequest(payload) };
    case 'openCapture':
      if ((payload.text ?? '').length > MAX_NOTES_LENGTH) return rejectCapture(TEXT_LIMIT_MESSAGE);
      return { overlayRequest: { kind: 'capture', text: payload.text } };
    case 'captureDictation':
      return captureText(payload, records, commandContext, { opensEditor: false });
    case 'captureShare':
      return captureText(payload, records, commandContext, { opensEditor: true });
    case 'completeTask': {
      const task = records.tasks.get(payload.taskId);
      return { changes: task && completeTask(task, createdAt) };
    }
    case 'snoozeTask': {
      const task = records.tasks.get(payload.taskId);
      return { changes: task && snoozeReminder(task, createdAt) };
    }
    case 'logRoutine':
      // Only Pro offers this action. A lapse before it is applied must not lose the check-in.
      return { changes: handleLogRoutine(runtime, payload, commandContext) };
    case 'startFocus': {
      // Without Pro, the Focus route shows the paywall.
      if (!entitlementStore.getState().isPro) return { navigationRequest: { name: 'Focus' } };
      const plan = getDefaultPlan(settingsStore.getState());
      return {
        changes: startSession(readOpenSessions(database), plan, commandContext),
        navigationRequest: { name: 'Focus' },
      };
    }
    case 'updateFocus': {
      const transitions = { pause: pauseSession, resume: resumeSession, skip: skipPhase };
      const transition = transitions[payload.transition];
      return {
        changes: updateActiveSession(readOpenSessions(database), transition, createdAt),
        navigationRequest: { name: 'Focus' },
      };
    }
  }
}
