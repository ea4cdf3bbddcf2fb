import { isProjectOpen, type Project } from '@Domain/Projects/project';
import { selectOpenProjects } from '@Domain/Projects/selectOpenProjects';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { compareByOrder } from '@Domain/Records/order';
import { getTaskProject, type TaskRecords } from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';
import { formatCount } from '@Domain/Text/formatCount';

import type { Area } from './area';

export interface AreaContents {
  projects: Project[];
  /** The area's open tasks that are in none of `projects`. */
  tasks: Task[];
}

export function selectAreas(areas: OpenRecords['areas']): Area[] {
  return [...areas.values()].sort(compareByOrder);
}

export function selectAreaContents({ tasks, projects }: TaskRecords, areaId: string): AreaContents {
  const isInAreaProject = (task: Task): boolean => {
    const project = getTaskProject(task, projects);
    return project?.areaId === areaId && isProjectOpen(project);
  };
  return {
    projects: selectOpenProjects(projects).filter((project) => project.areaId === areaId),
    tasks: [...tasks.values()]
      .filter((task) => task.areaId === areaId && !isInAreaProject(task))
      .sort(compareByOrder),
  };
}

/** Formats as "2 projects · 1 task". */
export function describeAreaContents({ projects, tasks }: AreaContents): string {
  const counts = [
    projects.length > 0 && formatCount(projects.length, 'project'),
    tasks.length > 0 && formatCount(tasks.length, 'task'),
  ];
  return counts.filter(Boolean).join(' · ') || 'Nothing open';
}
