import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { DayCell } from '@Components/Calendar/DayCell';
import { WeekdayLabels } from '@Components/Calendar/WeekdayLabels';
import { RADII, SPACING } from '@Constants/theme';
import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { listDayLabels } from '@Domain/CalendarGrid/itemLabels';
import { splitIntoChunks } from '@Domain/Collections/splitIntoChunks';
import { formatCount } from '@Domain/Text/formatCount';
import { DAYS_PER_WEEK, getDateParts, type LocalDate } from '@Domain/Time/localDate';
import { createStyles } from '@Hooks/createStyles';

import { ItemPillStack } from './ItemPills';

interface WideMonthGridProps {
  /** The whole weeks that cover the month of `selectedDate`. */
  agendas: readonly DayAgenda[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** A month whose cells have room for titles instead of dots. */
export function WideMonthGrid({ agendas, selectedDate, onSelect }: WideMonthGridProps): ReactNode {
  const styles = useStyles();

  function renderCell(agenda: DayAgenda): ReactNode {
    const { date } = agenda;
    const labels = listDayLabels(agenda);
    return (
      <Pressable key={date} accessible={false} style={styles.cell} onPress={() => onSelect(date)}>
        <DayCell
          date={date}
          isSelected={date === selectedDate}
          isOutsideMonth={getDateParts(date).month !== getDateParts(selectedDate).month}
          accessibilityHint={formatCount(labels.length, 'item')}
          style={styles.date}
          onPress={() => onSelect(date)}
        />
        <View aria-hidden>
          <ItemPillStack labels={labels} maxLineCount={3} />
        </View>
      </Pressable>
    );
  }

  return (
    <>
      <WeekdayLabels />
      <View style={styles.weeks}>
        {splitIntoChunks(agendas, DAYS_PER_WEEK).map((weekAgendas, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {weekAgendas.map(renderCell)}
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The background shows through the gaps as grid lines.
  weeks: {
    gap: StyleSheet.hairlineWidth,
    marginTop: SPACING.xs,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.border,
  },
  week: { flexDirection: 'row', gap: StyleSheet.hairlineWidth },
  cell: {
    flex: 1,
    minHeight: 88,
    paddingLeft: SPACING.xs,
    paddingRight: 2,
    paddingBottom: SPACING.xs,
    backgroundColor: colors.background,
  },
  date: { alignItems: 'center', paddingVertical: 3 },
}));
