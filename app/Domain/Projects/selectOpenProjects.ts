import type { OpenRecords } from '@Domain/Records/openRecords';
import { compareByOrder } from '@Domain/Records/order';

import { isProjectOpen, type Project } from './project';

export function selectOpenProjects(projects: OpenRecords['projects']): Project[] {
  return [...projects.values()].filter(isProjectOpen).sort(compareByOrder);
}

export function selectActiveProjects(projects: OpenRecords['projects']): Project[] {
  return selectOpenProjects(projects).filter((project) => project.status === 'active');
}

/** Ignores case and surrounding whitespace. */
export function findOpenProjectByTitle(
  projects: OpenRecords['projects'],
  title: string,
): Project | undefined {
  const lowercaseTitle = title.trim().toLowerCase();
  return selectOpenProjects(projects).find(
    (project) => project.title.toLowerCase() === lowercaseTitle,
  );
}
