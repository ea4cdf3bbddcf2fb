import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { isProjectOpen } from '@Domain/Projects/project';
import type { ProjectSummary } from '@Domain/Projects/projectSummary';

export interface UpcomingDay extends DayAgenda {
  dueProjects: ProjectSummary[];
}

export function countDayItems({
  allDayEvents,
  timedItems,
  dueTasks,
  dueProjects,
}: UpcomingDay): number {
  return allDayEvents.length + timedItems.length + dueTasks.length + dueProjects.length;
}

/** Adds the projects that are due on each day, and omits days without items. */
export function buildUpcomingDays(
  agendas: readonly DayAgenda[],
  summaries: readonly ProjectSummary[],
): UpcomingDay[] {
  return agendas
    .map((agenda) => ({
      ...agenda,
      dueProjects: summaries.filter(
        ({ project }) => project.due === agenda.date && isProjectOpen(project),
      ),
    }))
    .filter((day) => countDayItems(day) > 0);
}
