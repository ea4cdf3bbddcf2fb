import { useMemo, type ReactNode, type Ref } from 'react';

import { DayStrip } from '@Components/Calendar/DayStrip';
import { GridMetricsContext, useGridLayout } from '@Components/TimeGrid/gridMetrics';
import { getAgenda, type DayAgenda } from '@Domain/Agenda/dayAgenda';
import { deduplicateTasks } from '@Domain/CalendarGrid/deduplicateTasks';
import { addDays, type LocalDate } from '@Domain/Time/localDate';

import { DayAllDayRow } from './DayAllDayRow';
import { SchedulingGrid } from './SchedulingGrid';
import { WeekHeader } from './WeekHeader';
import type { GridHandle } from '../hooks/useHourScrolling';

interface TimeGridViewProps {
  period: 'day' | 'week';
  width: number;
  gridRef: Ref<GridHandle>;
  weekAgendas: readonly DayAgenda[];
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onOpenDay: (date: LocalDate) => void;
}

/** The Day and Week views. They share one grid, so switching keeps the scroll position. */
export function TimeGridView({
  period,
  width,
  gridRef,
  weekAgendas,
  selectedDate,
  onSelectDate,
  onOpenDay,
}: TimeGridViewProps): ReactNode {
  const selectedAgenda = getAgenda(weekAgendas, selectedDate);
  const agendas = useMemo(
    () => (period === 'week' ? deduplicateTasks(weekAgendas) : [selectedAgenda]),
    [period, weekAgendas, selectedAgenda],
  );
  const metrics = useGridLayout({ width, columnCount: agendas.length, startHour: 0, endHour: 24 });
  return (
    <GridMetricsContext value={metrics}>
      {period === 'week' ? (
        <WeekHeader
          agendas={agendas}
          selectedDate={selectedDate}
          onSelectDate={onSelectDate}
          onOpenDay={onOpenDay}
        />
      ) : (
        <>
          <DayStrip agendas={weekAgendas} selectedDate={selectedDate} onSelect={onSelectDate} />
          <DayAllDayRow agenda={selectedAgenda} />
        </>
      )}
      <SchedulingGrid
        handleRef={gridRef}
        agendas={agendas}
        selectedDate={selectedDate}
        onSwipe={(periodOffset) =>
          onSelectDate(addDays(selectedDate, periodOffset * agendas.length))
        }
      />
    </GridMetricsContext>
  );
}
