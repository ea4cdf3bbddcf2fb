import type { CategoryOption } from '@Components/Base/CategoryGrid';
import { CATEGORIES } from '@Constants/categories';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { Task } from '@Domain/Tasks/task';
import { setTaskStatus, trashTask } from '@Domain/Tasks/taskCommands';
import type { Instant } from '@Domain/Time/instant';

/** Outcomes that ask further questions. */
export type ClarifyStep = 'next' | 'project' | 'doNow' | 'appointment' | 'delegate';
type ImmediateOutcome = 'someday' | 'reference' | 'trash';
export type ClarifyOutcome = ClarifyStep | ImmediateOutcome;

export function isImmediateOutcome(outcome: ClarifyOutcome): outcome is ImmediateOutcome {
  return outcome === 'someday' || outcome === 'reference' || outcome === 'trash';
}

export function applyImmediateOutcome(
  task: Task,
  outcome: ImmediateOutcome,
  now: Instant,
): RecordChange[] {
  return outcome === 'trash' ? trashTask(task) : setTaskStatus(task, outcome, now);
}

export const CLARIFY_OPTIONS: readonly CategoryOption<ClarifyOutcome>[] = [
  { ...CATEGORIES.next, value: 'next', description: 'I can do it soon' },
  { ...CATEGORIES.project, value: 'project', description: 'It takes several steps' },
  {
    value: 'doNow',
    label: 'Do now',
    description: 'Under 2 minutes',
    icon: 'timer',
    color: CATEGORIES.done.color,
  },
  {
    ...CATEGORIES.event,
    value: 'appointment',
    label: 'Appointment',
    description: 'It has a fixed time',
  },
  {
    value: 'delegate',
    label: 'Delegate',
    description: 'Someone else does it',
    icon: 'people',
    color: CATEGORIES.waiting.color,
  },
  { ...CATEGORIES.someday, value: 'someday', description: 'Maybe, not now' },
  { ...CATEGORIES.reference, value: 'reference', description: 'Keep it to look up' },
  { ...CATEGORIES.trashed, value: 'trash', description: 'No longer needed' },
];
