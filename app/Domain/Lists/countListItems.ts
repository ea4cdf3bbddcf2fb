import { selectTodayTasks } from '@Domain/Agenda/todayTasks';
import { selectActiveProjects } from '@Domain/Projects/selectOpenProjects';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { selectAvailableTasks } from '@Domain/Tasks/availability';
import { countTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import type { LocalDate } from '@Domain/Time/localDate';

/** Returns the number of open items in each of the main lists. */
export function countListItems(
  records: Pick<OpenRecords, 'tasks' | 'projects'>,
  today: LocalDate,
): Record<'Today' | 'Inbox' | 'Next' | 'Projects', number> {
  return {
    Today: Object.values(selectTodayTasks(records, today)).flat().length,
    Inbox: countTasksByStatus(records.tasks, 'inbox'),
    Next: selectAvailableTasks(records, today).length,
    Projects: selectActiveProjects(records.projects).length,
  };
}
