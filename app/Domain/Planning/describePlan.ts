import { getItemTitle } from '@Domain/Agenda/dayAgenda';
import { resolveContexts } from '@Domain/Contexts/contextIndex';
import type { OpenRecords } from '@Domain/Records/openRecords';
import type { MetadataPart } from '@Domain/Tasks/describeTask';
import type { Task } from '@Domain/Tasks/task';
import { hasTimeSlot, type ScheduledTask } from '@Domain/Tasks/timeSlot';
import { formatCount } from '@Domain/Text/formatCount';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import { formatDuration } from '@Domain/Time/formatDuration';
import { toLocalDate, type Instant } from '@Domain/Time/instant';
import { getDurationMin, sumDurationMin, type Interval } from '@Domain/Time/interval';

import { findRemainingIntervals, type DayPlan } from './dayPlan';
import {
  findFirstFit,
  getRequiredMin,
  listFittingProposals,
  type SlotConstraints,
} from './proposal';
import { findConflictingItem } from './replan';

/** A larger count tells the user nothing more, so counting stops early. */
const MAX_EXACT_FIT_COUNT = 20;

type ProposalReason = Omit<MetadataPart, 'field'>;

interface ReasonContext extends Pick<DayPlan, 'busyItems'> {
  now: Instant;
  dateFormatter: DateFormatter;
}

function describeMoveReason(
  task: ScheduledTask,
  { busyItems, now, dateFormatter }: ReasonContext,
): ProposalReason {
  const slotDate = toLocalDate(task.start);
  const slotLabel =
    slotDate === toLocalDate(now)
      ? `at ${dateFormatter.formatTime(task.start)}`
      : dateFormatter.formatInlineDate(slotDate);
  if (task.end <= now) return { text: `Missed ${slotLabel}`, color: 'warning' };
  const conflictingItem = findConflictingItem(task, busyItems, now);
  return conflictingItem
    ? { text: `Clashed with ${getItemTitle(conflictingItem)}`, color: 'warning' }
    : { text: `Was ${slotLabel}` };
}

/** Returns why the planner proposes `task`. */
export function describeProposalReason(task: Task, context: ReasonContext): ProposalReason {
  if (hasTimeSlot(task)) return describeMoveReason(task, context);
  if (task.flagged) return { text: 'Flagged', icon: 'flag', color: 'warning' };
  if (task.due === undefined) return { text: task.status === 'inbox' ? 'Inbox' : 'Next action' };
  return {
    text: `Due ${context.dateFormatter.formatInlineDate(task.due)}`,
    color: task.due < toLocalDate(context.now) ? 'danger' : undefined,
  };
}

/** Returns why `task` has no proposal, given the time that the accepted proposals leave free. */
export function describeUnplacedTask(
  task: Task,
  remainingIntervals: readonly Interval[],
  constraints: SlotConstraints,
  contexts: OpenRecords['contexts'],
): string {
  const requiredMin = getRequiredMin(task, constraints.defaultEstimateMin);
  const longestGapMin = Math.max(0, ...remainingIntervals.map(getDurationMin));
  const prefix = `Needs ${formatDuration(requiredMin)}`;
  if (longestGapMin === 0) return `${prefix} · the day is full`;
  if (longestGapMin < requiredMin)
    return `${prefix} · the longest gap left is ${formatDuration(longestGapMin)}`;
  if (findFirstFit(task, remainingIntervals, constraints))
    return `${prefix} · other tasks come first`;
  const contextNames = resolveContexts(task.contextIds, contexts)
    .filter((context) => context.availabilityWindow)
    .map((context) => `@${context.name}`);
  return `${prefix} · no gap during ${contextNames.join(' and ')} hours`;
}

/** Formats as "3 tasks fit". Returns `undefined` if no candidate fits `interval`. */
export function describeFittingTasks(
  candidates: readonly Task[],
  interval: Interval,
  constraints: SlotConstraints,
): string | undefined {
  const proposals = listFittingProposals(
    candidates,
    interval,
    constraints,
    MAX_EXACT_FIT_COUNT + 1,
  );
  if (proposals.length === 0) return undefined;
  return proposals.length > MAX_EXACT_FIT_COUNT
    ? `${MAX_EXACT_FIT_COUNT}+ tasks fit`
    : formatCount(proposals.length, 'task fits', 'tasks fit');
}

/** Formats as "8 h 15 min free · 6 tasks fit". */
export function describePlanCapacity(plan: DayPlan): string {
  const freeMin = sumDurationMin(findRemainingIntervals(plan, []));
  if (freeMin === 0) return 'No free time left';
  const freeTime = `${formatDuration(freeMin)} free`;
  if (plan.proposals.length === 0) return freeTime;
  return `${freeTime} · ${formatCount(plan.proposals.length, 'task fits', 'tasks fit')}`;
}
