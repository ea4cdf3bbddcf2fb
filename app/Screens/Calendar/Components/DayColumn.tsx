import { memo, type ReactNode } from 'react';

import { ClassOccurrenceSheet } from '@Components/Agenda/ClassOccurrenceSheet';
import { FittingTasksSheet } from '@Components/Planning/FittingTasksSheet';
import { getTouchFrame } from '@Components/TimeGrid/getTouchFrame';
import { GridBlock } from '@Components/TimeGrid/GridBlock';
import { GridColumn } from '@Components/TimeGrid/GridColumn';
import { getBlockFrame, useGridMetrics } from '@Components/TimeGrid/gridMetrics';
import { useServices } from '@Contexts/RuntimeContext';
import { useSheet } from '@Contexts/SheetContext';
import { useToast } from '@Contexts/ToastContext';
import type { AgendaItem, DayAgenda } from '@Domain/Agenda/dayAgenda';
import { layoutAgendaBlocks, type Block } from '@Domain/CalendarGrid/blockLayout';
import { findFreeIntervalAtHour } from '@Domain/CalendarGrid/findFreeIntervalAtHour';
import { createClassLabel, createEventLabel } from '@Domain/CalendarGrid/itemLabels';
import { useEventOpener } from '@Hooks/useEventOpener';
import { useDateFormatter, useToday } from '@Hooks/useTime';

import { ClockChangeBand } from './ClockChangeBand';
import { CurrentTimeLine } from './CurrentTimeLine';
import { TaskBlock } from './TaskBlock';

export const DayColumn = memo(function DayColumn({ agenda }: { agenda: DayAgenda }): ReactNode {
  const metrics = useGridMetrics();
  const { clock } = useServices();
  const { showSheet } = useSheet();
  const showToast = useToast();
  const openEvent = useEventOpener();
  const { formatInlineDate, formatTimeRange } = useDateFormatter();
  const isToday = useToday() === agenda.date;
  const blocks = layoutAgendaBlocks(agenda);
  const columnFrames = blocks.map((block) => getBlockFrame(block, metrics));

  function offerFittingTasks(hour: number): void {
    const interval = findFreeIntervalAtHour(agenda, hour, clock.getNow());
    if (interval) showSheet(<FittingTasksSheet interval={interval} />);
    else showToast({ message: 'That hour is taken or has passed', isError: true });
  }

  function renderBlock({ item, ...position }: Block<AgendaItem>): ReactNode {
    const frame = getBlockFrame(position, metrics);
    const frames = { frame, touchFrame: getTouchFrame(frame, columnFrames) };
    switch (item.kind) {
      case 'task':
        return (
          <TaskBlock key={item.key} task={item.task} {...frames} dayInterval={agenda.dayInterval} />
        );
      case 'event':
        return (
          <GridBlock
            key={item.key}
            label={createEventLabel(item.event)}
            {...frames}
            timeRange={formatTimeRange(item)}
            details={[item.event.status === 'declined' ? 'Declined' : item.event.location]}
            accessibilityHint={item.event.calendarTitle}
            onPress={() => openEvent(item.event)}
          />
        );
      case 'classEntry':
        return (
          <GridBlock
            key={item.key}
            label={createClassLabel(item.classEntry)}
            {...frames}
            timeRange={formatTimeRange(item)}
            details={[item.classEntry.location]}
            onPress={() => showSheet(<ClassOccurrenceSheet item={item} />)}
          />
        );
    }
  }

  return (
    <GridColumn
      hourActionLabel={`Schedule a task ${formatInlineDate(agenda.date)}`}
      onPressHour={offerFittingTasks}
    >
      <ClockChangeBand agenda={agenda} />
      {blocks.map(renderBlock)}
      {isToday && <CurrentTimeLine dayInterval={agenda.dayInterval} />}
    </GridColumn>
  );
});
