import type { OpenRecords } from '@Domain/Records/openRecords';
import { getTaskProject } from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';

import type { Area } from './area';

/** A task without an area of its own belongs to its project's area. */
export function getTaskArea(
  task: Task,
  { areas, projects }: Pick<OpenRecords, 'areas' | 'projects'>,
): Area | undefined {
  const getArea = (areaId: string | undefined): Area | undefined =>
    areaId === undefined ? undefined : areas.get(areaId);
  return getArea(task.areaId) ?? getArea(getTaskProject(task, projects)?.areaId);
}
