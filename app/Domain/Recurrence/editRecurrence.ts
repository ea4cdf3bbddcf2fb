import type { Task, TaskPatch } from '@Domain/Tasks/task';
import { hasTimeSlot } from '@Domain/Tasks/timeSlot';
import { toClockTime, toLocalDate } from '@Domain/Time/instant';
import { getDurationMin } from '@Domain/Time/interval';
import { countDaysBetween, type LocalDate } from '@Domain/Time/localDate';

import { findFirstOccurrence } from './occurrences';
import type { Recurrence, RecurrenceRule } from './recurrence';
import { createOccurrencePatch, createOccurrenceSlotPatch, getTaskDate } from './series';

/** Returns the rule that the repeat form starts with. Its `anchorDate` is the instance's date. */
export function getInitialRule(task: Task, today: LocalDate): RecurrenceRule {
  const taskDate = getTaskDate(task) ?? task.deferUntil ?? today;
  if (task.recurrence)
    return { ...task.recurrence, anchorDate: task.recurrence.occurrenceDate ?? taskDate };
  return {
    frequency: 'weekly',
    interval: 1,
    basis: 'schedule',
    anchorDate: taskDate,
    startTime: hasTimeSlot(task) ? toClockTime(task.start) : undefined,
  };
}

export function supportsWeekdays({ frequency, basis }: RecurrenceRule): boolean {
  return frequency === 'weekly' && basis === 'schedule';
}

/** Applies `patch`, and removes `weekdays` if the resulting rule does not use them. */
export function updateRule(rule: RecurrenceRule, patch: Partial<RecurrenceRule>): RecurrenceRule {
  const updatedRule = { ...rule, ...patch };
  return supportsWeekdays(updatedRule) ? updatedRule : { ...updatedRule, weekdays: undefined };
}

/** A series on the 30th that is edited on its 28 February instance stays on the 30th. */
function resolveAnchorDate({ recurrence }: Task, rule: RecurrenceRule): LocalDate {
  const isSameSchedule =
    recurrence?.occurrenceDate === rule.anchorDate &&
    recurrence.frequency === rule.frequency &&
    recurrence.interval === rule.interval &&
    recurrence.basis === rule.basis;
  return isSameSchedule ? recurrence.anchorDate : rule.anchorDate;
}

/** An existing series keeps its offset, because the slot of one instance can have been moved. */
function getDueOffsetDays(task: Task): number | undefined {
  if (task.recurrence) return task.recurrence.dueOffsetDays;
  if (!hasTimeSlot(task) || !task.due) return undefined;
  return Math.max(0, countDaysBetween(toLocalDate(task.start), task.due));
}

function buildRecurrence(task: Task, rule: RecurrenceRule, occurrenceDate: LocalDate): Recurrence {
  return {
    ...rule,
    anchorDate: resolveAnchorDate(task, rule),
    occurrenceDate,
    durationMin: hasTimeSlot(task) ? getDurationMin(task) : task.recurrence?.durationMin,
    dueOffsetDays: getDueOffsetDays(task),
  };
}

/**
 * Makes `task` the first occurrence of `rule`. A task that is already on that date keeps its due
 * and defer dates, and a task with neither a due date nor a start time becomes due on it.
 */
export function createRecurrencePatch(task: Task, rule: RecurrenceRule): TaskPatch {
  const date = findFirstOccurrence(rule);
  const recurrence = buildRecurrence(task, rule, date);
  const due = task.due ?? (rule.startTime === undefined ? date : undefined);
  const currentDate = task.recurrence?.occurrenceDate ?? getTaskDate(task);
  if (date !== currentDate) return createOccurrencePatch({ ...task, due }, recurrence, date);

  const hasNewStartTime = rule.startTime !== getInitialRule(task, date).startTime;
  return hasNewStartTime
    ? { recurrence, due, ...createOccurrenceSlotPatch(task, recurrence, date) }
    : { recurrence };
}
