import { buildDayAgenda } from '@Domain/Agenda/dayAgenda';
import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import type { ClassEntry } from '@Domain/Classes/classEntry';
import type { Context } from '@Domain/Contexts/context';
import { selectPlanningCandidates } from '@Domain/Planning/candidates';
import { findUnavailableIntervals } from '@Domain/Planning/contextHours';
import { planDay } from '@Domain/Planning/dayPlan';
import { settingsSchema } from '@Domain/Settings/settings';
import type { Task } from '@Domain/Tasks/task';

import { indexById, parseInstant } from './factories';

interface PlanOptions {
  tasks: Task[];
  /** Defaults to the planner's own selection from `tasks`. */
  candidates?: Task[];
  events?: CalendarEvent[];
  classEntries?: ClassEntry[];
  contexts?: Context[];
  now?: string;
  date?: string;
}

/** Plans with the default settings, by default on Wednesday 2027-03-10 at 10:00. */
export function createPlan({
  tasks,
  candidates,
  events = [],
  classEntries = [],
  contexts = [],
  now = '2027-03-10T10:00',
  date = now.slice(0, 10),
}: PlanOptions) {
  const records = {
    tasks: indexById(tasks),
    classEntries: indexById(classEntries),
    projects: new Map(),
  };
  const settings = settingsSchema.parse({});
  return planDay({
    agenda: buildDayAgenda(date, { ...records, events }),
    candidates: candidates ?? selectPlanningCandidates(records, date, parseInstant(now)),
    now: parseInstant(now),
    hours: settings,
    constraints: {
      defaultEstimateMin: settings.defaultEstimateMin,
      unavailableIntervals: findUnavailableIntervals(indexById(contexts), date),
    },
  });
}
