import { useMemo, useState, type ReactNode, type Ref } from 'react';

import { DayStrip } from '@Components/Calendar/DayStrip';
import { GridMetricsContext, useGridLayout } from '@Components/TimeGrid/gridMetrics';
import { getAgenda, type DayAgenda } from '@Domain/Agenda/dayAgenda';
import { deduplicateTasks } from '@Domain/CalendarGrid/deduplicateTasks';
import { addDays, type LocalDate } from '@Domain/Time/localDate';

import { ColumnHeaders } from './ColumnHeaders';
import { DayAllDayRow } from './DayAllDayRow';
import { SchedulingGrid } from './SchedulingGrid';
import type { PeriodViewHandle } from '../hooks/useHourScrolling';

interface TimeGridViewProps {
  /** Shows only `selectedDate` as a column, and `agendas` as the day strip. */
  isSingleDay: boolean;
  width: number;
  handleRef: Ref<PeriodViewHandle>;
  agendas: readonly DayAgenda[];
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onOpenDay: (date: LocalDate) => void;
}

/** Days as columns of hours. All periods share one grid, so switching keeps the scroll position. */
export function TimeGridView({
  isSingleDay,
  width,
  handleRef,
  agendas,
  selectedDate,
  onSelectDate,
  onOpenDay,
}: TimeGridViewProps): ReactNode {
  const [isZoomed, setIsZoomed] = useState(false);
  const selectedAgenda = getAgenda(agendas, selectedDate);
  const columnAgendas = useMemo(
    () => (isSingleDay ? [selectedAgenda] : deduplicateTasks(agendas)),
    [isSingleDay, agendas, selectedAgenda],
  );
  const columnCount = columnAgendas.length;
  const metrics = useGridLayout({ width, columnCount, startHour: 0, endHour: 24 }, isZoomed);

  function shiftPeriod(periodOffset: number): void {
    onSelectDate(addDays(selectedDate, periodOffset * columnCount));
  }

  return (
    <GridMetricsContext value={metrics}>
      {isSingleDay ? (
        <>
          <DayStrip agendas={agendas} selectedDate={selectedDate} onSelect={onSelectDate} />
          <DayAllDayRow agenda={selectedAgenda} />
        </>
      ) : (
        <ColumnHeaders agendas={columnAgendas} onShiftPeriod={shiftPeriod} onOpenDay={onOpenDay} />
      )}
      <SchedulingGrid
        handleRef={handleRef}
        agendas={columnAgendas}
        selectedDate={selectedDate}
        isZoomed={isZoomed}
        onZoomChange={setIsZoomed}
        onSwipe={shiftPeriod}
      />
    </GridMetricsContext>
  );
}
