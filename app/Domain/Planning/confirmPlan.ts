import { selectBusyItems, type DayAgenda } from '@Domain/Agenda/dayAgenda';
import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordChange } from '@Domain/Records/recordTypes';
import { updateTask } from '@Domain/Tasks/taskCommands';
import { createTimeSlotPatch } from '@Domain/Tasks/timeSlot';
import { hasOverlap } from '@Domain/Time/interval';

import { omitMovedTasks } from './dayPlan';
import type { Proposal } from './proposal';

/** Returns whether the task of `proposal` is unchanged and its slot is still free in `agenda`. */
export function isProposalValid(
  proposal: Proposal,
  agenda: DayAgenda,
  tasks: OpenRecords['tasks'],
): boolean {
  const busyItems = omitMovedTasks(selectBusyItems(agenda), [proposal.task]);
  const isSlotBusy = busyItems.some((item) => item.end > item.start && hasOverlap(item, proposal));
  return !isSlotBusy && tasks.get(proposal.task.id) === proposal.task;
}

export function scheduleProposals(proposals: readonly Proposal[]): RecordChange[] {
  return proposals.flatMap(({ task, ...timeSlot }) =>
    updateTask(task, createTimeSlotPatch(task, timeSlot, 'planner')),
  );
}
