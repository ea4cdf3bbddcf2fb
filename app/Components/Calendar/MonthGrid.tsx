import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { splitIntoChunks } from '@Domain/Collections/splitIntoChunks';
import {
  DAYS_PER_WEEK,
  getDateParts,
  getMonthGridRange,
  listDates,
  type LocalDate,
} from '@Domain/Time/localDate';
import { useLocalePreferences } from '@Hooks/useTime';

import { DayCell } from './DayCell';
import { WeekdayLabels } from './WeekdayLabels';

interface MonthGridProps {
  /** Any date in the month to show. */
  monthDate: LocalDate;
  selectedDate?: LocalDate;
  agendas?: readonly DayAgenda[];
  isCompact?: boolean;
  onSelect: (date: LocalDate) => void;
}

export function MonthGrid({
  monthDate,
  selectedDate,
  agendas,
  isCompact,
  onSelect,
}: MonthGridProps): ReactNode {
  const { firstWeekday } = useLocalePreferences();
  const weeks = splitIntoChunks(
    listDates(getMonthGridRange(monthDate, firstWeekday)),
    DAYS_PER_WEEK,
  );
  const { month } = getDateParts(monthDate);
  return (
    <View>
      <WeekdayLabels />
      {weeks.map((dates) => (
        <View key={dates[0]} style={[styles.week, agendas && !isCompact && styles.weekWithDots]}>
          {dates.map((date) => (
            <DayCell
              key={date}
              date={date}
              agenda={agendas?.find((agenda) => agenda.date === date)}
              isSelected={date === selectedDate}
              isCompact={isCompact}
              isOutsideMonth={getDateParts(date).month !== month}
              onPress={() => onSelect(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekWithDots: { paddingBottom: 6 },
});
