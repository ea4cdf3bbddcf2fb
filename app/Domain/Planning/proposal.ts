import type { Task } from '@Domain/Tasks/task';
import { hasTimeSlot, type TimeSlot } from '@Domain/Tasks/timeSlot';
import { MINUTE_MS } from '@Domain/Time/instant';
import { getDurationMin, type Interval } from '@Domain/Time/interval';

import { narrowToContextHours, type UnavailableIntervals } from './contextHours';

/** A time slot that is suggested for `task` and not stored. */
export interface Proposal extends TimeSlot {
  task: Task;
}

export interface SlotConstraints {
  defaultEstimateMin: number;
  unavailableIntervals: UnavailableIntervals;
}

/** A task that has a slot keeps the slot's length, because the user may have resized it. */
export function getRequiredMin(task: Task, defaultEstimateMin: number): number {
  const slotDurationMin = hasTimeSlot(task) ? getDurationMin(task) : 0;
  return slotDurationMin > 0 ? slotDurationMin : (task.estimateMin ?? defaultEstimateMin);
}

/** Returns the earliest slot for `task`. `freeIntervals` must be sorted by start. */
export function findFirstFit(
  task: Task,
  freeIntervals: readonly Interval[],
  { defaultEstimateMin, unavailableIntervals }: SlotConstraints,
): Proposal | undefined {
  const requiredMs = getRequiredMin(task, defaultEstimateMin) * MINUTE_MS;
  for (const freeInterval of freeIntervals) {
    if (freeInterval.end - freeInterval.start < requiredMs) continue;
    for (const { start, end } of narrowToContextHours(freeInterval, task, unavailableIntervals)) {
      if (end - start >= requiredMs) return { task, start, end: start + requiredMs };
    }
  }
  return undefined;
}

/** Returns alternatives for `interval` in the order of `candidates`. They overlap each other. */
export function listFittingProposals(
  candidates: readonly Task[],
  interval: Interval,
  constraints: SlotConstraints,
  maxCount = Infinity,
): Proposal[] {
  const proposals: Proposal[] = [];
  for (const task of candidates) {
    const proposal = findFirstFit(task, [interval], constraints);
    if (proposal) proposals.push(proposal);
    if (proposals.length >= maxCount) break;
  }
  return proposals;
}
