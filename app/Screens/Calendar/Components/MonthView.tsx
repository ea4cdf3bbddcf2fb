import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Timeline } from '@Components/Agenda/Timeline';
import { AppText } from '@Components/Base/AppText';
import { MonthGrid } from '@Components/Calendar/MonthGrid';
import { CALENDAR_DRAWING } from '@Components/Feedback/drawings';
import { EmptyState } from '@Components/Feedback/EmptyState';
import { HorizontalSwipe } from '@Components/Layout/HorizontalSwipe';
import { TaskList } from '@Components/Tasks/TaskList';
import { MIN_WIDE_GRID_WIDTH } from '@Components/TimeGrid/gridMetrics';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import { getAgenda, listItemKinds, type DayAgenda } from '@Domain/Agenda/dayAgenda';
import { deduplicateTasks } from '@Domain/CalendarGrid/deduplicateTasks';
import { addMonths, getMonthRange, type LocalDate } from '@Domain/Time/localDate';
import { useDateFormatter, useToday } from '@Hooks/useTime';

import { PeriodTransition } from './PeriodTransition';
import { PlanDayChip } from './PlanDayChip';
import { WideMonthGrid } from './WideMonthGrid';

interface MonthViewProps {
  width: number;
  monthAgendas: readonly DayAgenda[];
  isLoadingEvents: boolean;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** The month's grid above the agenda of the selected day. */
export function MonthView({
  width,
  monthAgendas,
  isLoadingEvents,
  selectedDate,
  onSelectDate,
}: MonthViewProps): ReactNode {
  const today = useToday();
  const { formatLongDate } = useDateFormatter();
  const agendas = useMemo(() => deduplicateTasks(monthAgendas), [monthAgendas]);
  const agenda = getAgenda(agendas, selectedDate);
  const { dueTasks } = agenda;
  const gridProps = { agendas, selectedDate, onSelect: onSelectDate };
  const isDayEmpty = !isLoadingEvents && listItemKinds(agenda).length === 0;

  return (
    <TaskList
      sections={[
        { key: 'due', header: { title: 'Due', detail: String(dueTasks.length) }, tasks: dueTasks },
      ]}
      header={
        <>
          <HorizontalSwipe
            style={styles.grid}
            onSwipe={(monthOffset) => onSelectDate(addMonths(selectedDate, monthOffset))}
          >
            <PeriodTransition startDate={getMonthRange(selectedDate).startDate}>
              {width >= MIN_WIDE_GRID_WIDTH ? (
                <WideMonthGrid {...gridProps} />
              ) : (
                <MonthGrid {...gridProps} monthDate={selectedDate} />
              )}
            </PeriodTransition>
          </HorizontalSwipe>
          <View style={styles.agendaHeader}>
            <AppText role="heading" variant="heading" style={styles.agendaTitle}>
              {formatLongDate(selectedDate)}
            </AppText>
            {selectedDate >= today && <PlanDayChip date={selectedDate} />}
          </View>
          {isDayEmpty ? (
            <EmptyState
              drawing={CALENDAR_DRAWING}
              title="Nothing on this day"
              message="No events, classes or tasks."
            />
          ) : (
            <Timeline agenda={agenda} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  grid: { overflow: 'hidden' },
  agendaHeader: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: SPACING.sm,
  },
  agendaTitle: { flex: 1 },
});
