import type { OpenRecords } from '@Domain/Records/openRecords';
import { getTaskProject } from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';

import type { Area } from './area';

/** A reference to a deleted area resolves to no area. */
export function getArea(areaId: string | undefined, areas: OpenRecords['areas']): Area | undefined {
  return areaId === undefined ? undefined : areas.get(areaId);
}

/** A task without an area of its own belongs to its project's area. */
export function getTaskArea(
  task: Task,
  { areas, projects }: Pick<OpenRecords, 'areas' | 'projects'>,
): Area | undefined {
  return getArea(task.areaId, areas) ?? getArea(getTaskProject(task, projects)?.areaId, areas);
}
