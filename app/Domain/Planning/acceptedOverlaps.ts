import { z } from 'zod';

import { selectBusyItems, type DayAgenda } from '@Domain/Agenda/dayAgenda';
import type { ScheduledTask } from '@Domain/Tasks/timeSlot';
import { hasOverlap } from '@Domain/Time/interval';

/** The overlaps that the user chose to keep, so that Today no longer offers to replan them. */
export const acceptedOverlapsSchema = z.object({ overlapKeys: z.array(z.string()).catch([]) });

export type AcceptedOverlaps = z.infer<typeof acceptedOverlapsSchema>;

/** Returns one key per event or class that overlaps `task`. Moving either side changes the key. */
export function listOverlapKeys(task: ScheduledTask, agenda: DayAgenda): string[] {
  return selectBusyItems(agenda)
    .filter((item) => item.kind !== 'task' && hasOverlap(item, task))
    .map((item) => [task.id, task.start, task.end, item.key, item.start, item.end].join(':'));
}

/** Returns those of `tasks` that have an overlap outside `acceptedKeys`. */
export function omitAcceptedOverlaps(
  tasks: readonly ScheduledTask[],
  agenda: DayAgenda,
  acceptedKeys: readonly string[],
): ScheduledTask[] {
  return tasks.filter((task) =>
    listOverlapKeys(task, agenda).some((key) => !acceptedKeys.includes(key)),
  );
}
