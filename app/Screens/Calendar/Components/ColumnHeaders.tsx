import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@Components/Base/Touchable';
import { HorizontalSwipe } from '@Components/Layout/HorizontalSwipe';
import { useGridMetrics } from '@Components/TimeGrid/gridMetrics';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { listAllDayLabels } from '@Domain/CalendarGrid/itemLabels';
import type { LocalDate } from '@Domain/Time/localDate';
import { useDateFormatter } from '@Hooks/useTime';

import { createPagingActions } from '../createPagingActions';
import { DateLabel } from './DateLabel';
import { ItemPillStack } from './ItemPills';

interface ColumnHeadersProps {
  agendas: readonly DayAgenda[];
  onShiftPeriod: (periodOffset: number) => void;
  onOpenDay: (date: LocalDate) => void;
}

/** The date and the all-day items above each column of the grid. */
export function ColumnHeaders({
  agendas,
  onShiftPeriod,
  onOpenDay,
}: ColumnHeadersProps): ReactNode {
  const { columnsLeft, columnWidth } = useGridMetrics();
  const { formatLongDate } = useDateFormatter();
  return (
    <HorizontalSwipe style={[styles.row, { paddingLeft: columnsLeft }]} onSwipe={onShiftPeriod}>
      {agendas.map((agenda, columnIndex) => {
        const labels = listAllDayLabels(agenda);
        return (
          <Touchable
            key={columnIndex}
            {...createPagingActions(agendas.length, onShiftPeriod)}
            aria-label={[formatLongDate(agenda.date), ...labels.map(({ title }) => title)].join(
              ', ',
            )}
            style={[styles.header, { width: columnWidth }]}
            onPress={() => onOpenDay(agenda.date)}
          >
            <DateLabel date={agenda.date} direction="row" />
            <ItemPillStack labels={labels} maxLineCount={2} />
          </Touchable>
        );
      })}
    </HorizontalSwipe>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  header: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs, paddingVertical: SPACING.xs },
});
