import { useMemo } from 'react';

import { createCountedSection } from '@Components/Tasks/createStatusSections';
import type { TaskSection } from '@Components/Tasks/TaskList';
import { listItemKinds, type DayAgenda } from '@Domain/Agenda/dayAgenda';
import { isNothingPlanned, selectTodayTasks } from '@Domain/Agenda/todayTasks';
import type { Task } from '@Domain/Tasks/task';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useTime';

import { useTodaySections } from './useTodaySections';

interface DayOverview {
  isToday: boolean;
  /** The tasks on the timeline. */
  scheduledTasks: Task[];
  /** The task lists below the timeline. */
  sections: TaskSection[];
  shouldSuggestNextStep: boolean;
  /** Whether the day has an event, a class or a task. */
  hasItems: boolean;
  /** False if there is neither an item to show nor a task that could fill the free time. */
  hasTimeline: boolean;
}

export function useDayOverview(agenda: DayAgenda): DayOverview {
  const today = useToday();
  const tasks = useRecords((records) => records.tasks);
  const projects = useRecords((records) => records.projects);
  const todayTasks = useMemo(
    () => selectTodayTasks({ tasks, projects }, today),
    [tasks, projects, today],
  );
  const todaySections = useTodaySections(todayTasks);
  const isToday = agenda.date === today;
  const hasItems = listItemKinds(agenda).length > 0;

  return {
    isToday,
    scheduledTasks: agenda.timedItems.flatMap((item) => (item.kind === 'task' ? item.task : [])),
    sections: isToday ? todaySections : [createCountedSection('Due', agenda.dueTasks)],
    shouldSuggestNextStep: isToday && isNothingPlanned(todayTasks, today),
    hasItems,
    hasTimeline: hasItems || tasks.size > 0,
  };
}
