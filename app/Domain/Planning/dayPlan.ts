import { selectBusyItems, type AgendaItem, type DayAgenda } from '@Domain/Agenda/dayAgenda';
import { getPlanningWindow, type PlanningHours } from '@Domain/Agenda/freeTime';
import type { Task } from '@Domain/Tasks/task';
import type { Instant } from '@Domain/Time/instant';
import { findFreeIntervals, hasOverlap, type Interval } from '@Domain/Time/interval';
import type { LocalDate } from '@Domain/Time/localDate';

import { hasPendingTimeSlot } from './candidates';
import { findFirstFit, type Proposal, type SlotConstraints } from './proposal';

const MIN_SUGGESTION_COUNT = 5;

interface PlanRequest {
  agenda: DayAgenda;
  /** The highest priority first. */
  candidates: readonly Task[];
  now: Instant;
  hours: PlanningHours;
  constraints: SlotConstraints;
}

export interface DayPlan {
  date: LocalDate;
  planningWindow: Interval;
  constraints: SlotConstraints;
  /** The items that block part of `planningWindow`, sorted by start. */
  busyItems: AgendaItem[];
  /** In the order of the candidates. */
  proposals: Proposal[];
  unplacedTasks: Task[];
}

/** Omits the present slots of `movedTasks`, which become free when those tasks get new ones. */
export function omitMovedTasks(
  items: readonly AgendaItem[],
  movedTasks: readonly Task[],
): AgendaItem[] {
  const movedTaskIds = new Set(movedTasks.map((task) => task.id));
  return items.filter((item) => item.kind !== 'task' || !movedTaskIds.has(item.task.id));
}

/**
 * Places `candidates` by greedy first fit. A candidate's present slot is free for that candidate
 * only, so any subset of the proposals can be accepted without an overlap.
 */
export function planDay({ agenda, candidates, now, hours, constraints }: PlanRequest): DayPlan {
  const planningWindow = getPlanningWindow(agenda.date, now, hours);
  const busyItems = selectBusyItems(agenda).filter((item) => hasOverlap(item, planningWindow));
  const proposals: Proposal[] = [];
  const unplacedTasks: Task[] = [];
  let freeIntervals = findFreeIntervals(planningWindow, busyItems);
  for (const task of candidates) {
    const usableIntervals = hasPendingTimeSlot(task, now)
      ? findFreeIntervals(planningWindow, [...omitMovedTasks(busyItems, [task]), ...proposals])
      : freeIntervals;
    const proposal = findFirstFit(task, usableIntervals, constraints);
    if (proposal) {
      proposals.push(proposal);
      freeIntervals = freeIntervals.flatMap((interval) => findFreeIntervals(interval, [proposal]));
    } else {
      unplacedTasks.push(task);
    }
  }
  return { date: agenda.date, planningWindow, constraints, busyItems, proposals, unplacedTasks };
}

/** Returns how many of the first proposals start accepted. Flagged and due tasks rank first. */
export function countSuggestedProposals({ proposals, date }: DayPlan): number {
  const urgentCount = proposals.filter(
    ({ task }) => task.flagged || (task.due !== undefined && task.due <= date),
  ).length;
  return Math.min(proposals.length, Math.max(urgentCount, MIN_SUGGESTION_COUNT));
}

/** Returns the time that stays free if `acceptedProposals` are confirmed. */
export function findRemainingIntervals(
  { planningWindow, busyItems }: DayPlan,
  acceptedProposals: readonly Proposal[],
): Interval[] {
  const movedTasks = acceptedProposals.map((proposal) => proposal.task);
  return findFreeIntervals(planningWindow, [
    ...omitMovedTasks(busyItems, movedTasks),
    ...acceptedProposals,
  ]);
}
