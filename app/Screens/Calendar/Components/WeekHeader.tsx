import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@Components/Base/Touchable';
import { DayStrip } from '@Components/Calendar/DayStrip';
import { useGridMetrics } from '@Components/TimeGrid/gridMetrics';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { listAllDayLabels } from '@Domain/CalendarGrid/itemLabels';
import { formatCount } from '@Domain/Text/formatCount';
import type { LocalDate } from '@Domain/Time/localDate';
import { useDateFormatter } from '@Hooks/useTime';

import { ItemPillStack } from './ItemPills';

interface WeekHeaderProps {
  agendas: readonly DayAgenda[];
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onOpenDay: (date: LocalDate) => void;
}

/** The dates and all-day items of a week, aligned with the columns of the grid. */
export function WeekHeader({
  agendas,
  selectedDate,
  onSelectDate,
  onOpenDay,
}: WeekHeaderProps): ReactNode {
  const { columnsLeft, columnWidth, columnCount, isNarrow } = useGridMetrics();
  const { formatRelativeDate } = useDateFormatter();

  // A swipe on the strip selects a date in another week; a tap selects a visible one.
  function handleStripSelection(date: LocalDate): void {
    if (agendas.some((agenda) => agenda.date === date)) onOpenDay(date);
    else onSelectDate(date);
  }

  function renderAllDayItems(agenda: DayAgenda): ReactNode {
    const labels = listAllDayLabels(agenda);
    if (labels.length === 0) return null;
    return (
      <Touchable
        aria-label={`${formatRelativeDate(agenda.date)}, ${formatCount(labels.length, 'all-day item')}`}
        style={styles.allDayItems}
        onPress={() => onOpenDay(agenda.date)}
      >
        <ItemPillStack labels={labels} size={isNarrow ? 'small' : 'medium'} maxLineCount={2} />
      </Touchable>
    );
  }

  return (
    <View style={{ marginLeft: columnsLeft, width: columnWidth * columnCount }}>
      <View style={styles.strip}>
        <DayStrip agendas={agendas} selectedDate={selectedDate} onSelect={handleStripSelection} />
      </View>
      <View style={styles.allDayRow}>
        {agendas.map((agenda) => (
          <View key={agenda.date} style={{ width: columnWidth }}>
            {renderAllDayItems(agenda)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the strip's own padding.
  strip: { marginHorizontal: -SPACING.sm },
  allDayRow: { flexDirection: 'row' },
  allDayItems: { minHeight: MIN_TOUCH_SIZE, paddingBottom: SPACING.xs },
});
