import type { Area } from '@Domain/Areas/area';
import { selectAreas } from '@Domain/Areas/areaContents';
import { getArea } from '@Domain/Areas/getTaskArea';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { compareByOrder } from '@Domain/Records/order';

import { isProjectOpen, type Project } from './project';
import { needsNextAction, type ProjectSummary } from './projectSummary';

export type ProjectFilter = 'active' | 'withoutNextAction' | 'onHold' | 'closed';

interface ProjectGroup {
  area: Area | undefined;
  summaries: ProjectSummary[];
}

export function selectAllProjects(projects: OpenRecords['projects']): Project[] {
  return [...projects.values()].sort(compareByOrder);
}

/** Each list keeps the order of `summaries`, except `closed`, which has the most recent first. */
export function splitProjectsByFilter(
  summaries: readonly ProjectSummary[],
): Record<ProjectFilter, ProjectSummary[]> {
  return {
    active: summaries.filter(({ project }) => project.status === 'active'),
    withoutNextAction: summaries.filter(needsNextAction),
    onHold: summaries.filter(({ project }) => project.status === 'onHold'),
    closed: summaries
      .filter(({ project }) => !isProjectOpen(project))
      .sort((first, second) => (second.project.closedAt ?? 0) - (first.project.closedAt ?? 0)),
  };
}

/** Omits empty groups. Projects without an area are last. */
export function groupProjectsByArea(
  summaries: readonly ProjectSummary[],
  areas: OpenRecords['areas'],
): ProjectGroup[] {
  return [...selectAreas(areas), undefined]
    .map((area) => ({
      area,
      summaries: summaries.filter(({ project }) => getArea(project.areaId, areas) === area),
    }))
    .filter((group) => group.summaries.length > 0);
}
