import { useMemo } from 'react';

import type { TaskSection } from '@Components/Tasks/TaskList';
import { getAgenda, type DayAgenda } from '@Domain/Agenda/dayAgenda';
import { isNothingPlanned, selectTodayTasks, type TodayTasks } from '@Domain/Agenda/todayTasks';
import type { Task } from '@Domain/Tasks/task';
import { getWeekRange, type LocalDate } from '@Domain/Time/localDate';
import type { CalendarStatus } from '@Hooks/useCalendarEvents';
import { useDayAgendas } from '@Hooks/useDayAgendas';
import { useRecords } from '@Hooks/useRecords';
import { useLocalePreferences, useToday } from '@Hooks/useTime';

import { UnfinishedTaskActions } from '../Components/UnfinishedTaskActions';

interface DayOverview {
  weekAgendas: DayAgenda[];
  agenda: DayAgenda;
  calendarStatus: CalendarStatus;
  /** The task lists below the timeline. */
  sections: TaskSection[];
  shouldSuggestNextStep: boolean;
}

function createSection(title: string, tasks: readonly Task[]): TaskSection {
  return { key: title, header: { title, detail: String(tasks.length) }, tasks };
}

function createTodaySections(todayTasks: TodayTasks): TaskSection[] {
  return [
    {
      ...createSection('Unfinished', todayTasks.unfinishedTasks),
      rowOptions: { Footer: UnfinishedTaskActions },
    },
    createSection('Due and flagged', todayTasks.dueAndFlaggedTasks),
    createSection('Follow up', todayTasks.followUpTasks),
  ];
}

export function useDayOverview(date: LocalDate): DayOverview {
  const today = useToday();
  const { firstWeekday } = useLocalePreferences();
  const tasks = useRecords((records) => records.tasks);
  const projects = useRecords((records) => records.projects);
  const { agendas, calendarStatus } = useDayAgendas(getWeekRange(date, firstWeekday));
  const agenda = getAgenda(agendas, date);

  const todayTasks = useMemo(
    () => selectTodayTasks({ tasks, projects }, today),
    [tasks, projects, today],
  );
  const sections = useMemo(
    () =>
      date === today ? createTodaySections(todayTasks) : [createSection('Due', agenda.dueTasks)],
    [date, today, todayTasks, agenda],
  );
  return {
    weekAgendas: agendas,
    agenda,
    calendarStatus,
    sections,
    shouldSuggestNextStep: date === today && isNothingPlanned(todayTasks, today),
  };
}
