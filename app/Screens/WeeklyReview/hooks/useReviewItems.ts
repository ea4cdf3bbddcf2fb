import { useMemo } from 'react';

import { selectAllProjects } from '@Domain/Projects/projectLists';
import { needsNextAction, type ProjectSummary } from '@Domain/Projects/projectSummary';
import type { ReviewStep } from '@Domain/Review/reviewProgress';
import { getUpcomingWeekRange } from '@Domain/Review/reviewSchedule';
import { buildUpcomingDays, countDayItems, type UpcomingDay } from '@Domain/Review/upcomingDays';
import { selectTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import type { Task } from '@Domain/Tasks/task';
import type { CalendarStatus } from '@Hooks/useCalendarEvents';
import { useDayAgendas } from '@Hooks/useDayAgendas';
import { useProjectSummaries } from '@Hooks/useProjectSummaries';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useTime';

export interface ReviewItems {
  tasksByStep: Record<'inbox' | 'waiting' | 'someday', Task[]>;
  projectSummaries: ProjectSummary[];
  upcomingDays: UpcomingDay[];
  calendarStatus: CalendarStatus;
  itemCounts: Record<ReviewStep, number>;
}

/** Returns the live records that the steps of the review show. */
export function useReviewItems(): ReviewItems {
  const tasks = useRecords((records) => records.tasks);
  const projects = useRecords((records) => records.projects);
  const projectSummaries = useProjectSummaries(
    useMemo(() => selectAllProjects(projects), [projects]),
  );
  const { agendas, calendarStatus } = useDayAgendas(getUpcomingWeekRange(useToday()));

  return useMemo(() => {
    const inbox = selectTasksByStatus(tasks, 'inbox');
    const waiting = selectTasksByStatus(tasks, 'waiting');
    const someday = selectTasksByStatus(tasks, 'someday');
    const upcomingDays = buildUpcomingDays(agendas, projectSummaries);
    return {
      tasksByStep: { inbox, waiting, someday },
      projectSummaries,
      upcomingDays,
      calendarStatus,
      itemCounts: {
        inbox: inbox.length,
        projects: projectSummaries.filter(needsNextAction).length,
        waiting: waiting.length,
        someday: someday.length,
        calendar: upcomingDays.reduce((itemCount, day) => itemCount + countDayItems(day), 0),
      },
    };
  }, [tasks, projectSummaries, agendas, calendarStatus]);
}
