import { useMemo } from 'react';

import { createCountedSection } from '@Components/Tasks/createStatusSections';
import type { TaskSection } from '@Components/Tasks/TaskList';
import { getAgenda, listItemKinds, type DayAgenda } from '@Domain/Agenda/dayAgenda';
import { isNothingPlanned, selectTodayTasks } from '@Domain/Agenda/todayTasks';
import { getWeekRange, type LocalDate } from '@Domain/Time/localDate';
import type { CalendarStatus } from '@Hooks/useCalendarEvents';
import { useDayAgendas } from '@Hooks/useDayAgendas';
import { useRecords } from '@Hooks/useRecords';
import { useLocalePreferences, useToday } from '@Hooks/useTime';

import { useTodaySections } from './useTodaySections';

interface DayOverview {
  weekAgendas: DayAgenda[];
  agenda: DayAgenda;
  calendarStatus: CalendarStatus;
  /** The task lists below the timeline. */
  sections: TaskSection[];
  shouldSuggestNextStep: boolean;
  /** Whether the day has no event, class or task. False until the calendar has loaded. */
  isDayEmpty: boolean;
  /** False if there is neither an item to show nor a task that could fill the free time. */
  hasTimeline: boolean;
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
  const todaySections = useTodaySections(todayTasks);
  const hasItems = listItemKinds(agenda).length > 0;

  return {
    weekAgendas: agendas,
    agenda,
    calendarStatus,
    sections: date === today ? todaySections : [createCountedSection('Due', agenda.dueTasks)],
    shouldSuggestNextStep: date === today && isNothingPlanned(todayTasks, today),
    isDayEmpty: calendarStatus !== 'loading' && !hasItems,
    hasTimeline: hasItems || tasks.size > 0,
  };
}
