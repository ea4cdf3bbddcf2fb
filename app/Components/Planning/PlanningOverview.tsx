import type { ReactNode } from 'react';

import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import type { CalendarStatus } from '@Hooks/useCalendarEvents';
import { useIsPro } from '@Hooks/useIsPro';
import { useToday } from '@Hooks/useTime';

import { PlanDayCard } from './PlanDayCard';
import { PlanningAlerts } from './PlanningAlerts';

interface PlanningOverviewProps {
  agenda: DayAgenda;
  calendarStatus: CalendarStatus;
}

/** The planning cards above a day's timeline. A past day has none. */
export function PlanningOverview({ agenda, calendarStatus }: PlanningOverviewProps): ReactNode {
  const today = useToday();
  const isPro = useIsPro();
  if (agenda.date < today) return null;
  return (
    <>
      <PlanDayCard agenda={agenda} isCalendarLoading={calendarStatus === 'loading'} />
      {isPro && agenda.date === today && <PlanningAlerts agenda={agenda} />}
    </>
  );
}
