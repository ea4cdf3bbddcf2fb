import { buildDayAgenda, type DayAgenda } from '@Domain/Agenda/dayAgenda';
import { proposeFirstSlot } from '@Domain/Onboarding/proposeFirstSlot';
import type { Task } from '@Domain/Tasks/task';
import { getInitialTimeSlot, hasTimeSlot, type TimeSlot } from '@Domain/Tasks/timeSlot';
import { toLocalDate } from '@Domain/Time/instant';
import { getDurationMin } from '@Domain/Time/interval';
import { addDays, DAYS_PER_WEEK } from '@Domain/Time/localDate';
import { useCalendarEvents, type CalendarStatus } from '@Hooks/useCalendarEvents';
import { useDayAgendas } from '@Hooks/useDayAgendas';
import { useRecords } from '@Hooks/useRecords';
import { useSettings } from '@Hooks/useSettings';
import { useCurrentMinute, useToday } from '@Hooks/useTime';

interface SlotPreview {
  timeSlot: TimeSlot;
  /** The slot's day as it would be with the task in it. */
  agenda: DayAgenda;
  calendarStatus: CalendarStatus;
}

/** The slot is `editedSlot`, else the one typed at capture, else the first free one. */
export function useSlotPreview(task: Task, editedSlot: TimeSlot | undefined): SlotPreview {
  const today = useToday();
  const now = useCurrentMinute();
  const settings = useSettings();
  const records = useRecords((state) => state);
  const { agendas, calendarStatus } = useDayAgendas({
    startDate: today,
    endDate: addDays(today, DAYS_PER_WEEK),
  });

  const initialSlot = getInitialTimeSlot(task, today, settings.defaultEstimateMin);
  const freeSlot = hasTimeSlot(task)
    ? undefined
    : proposeFirstSlot(agendas, getDurationMin(initialSlot), now, settings);
  const timeSlot = editedSlot ?? freeSlot ?? initialSlot;

  const date = toLocalDate(timeSlot.start);
  const { events } = useCalendarEvents({ startDate: date, endDate: date });
  const tasks = new Map(records.tasks).set(task.id, { ...task, ...timeSlot });
  return { timeSlot, calendarStatus, agenda: buildDayAgenda(date, { ...records, tasks, events }) };
}
