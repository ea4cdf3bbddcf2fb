import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HorizontalSwipe } from '@Components/Layout/HorizontalSwipe';
import { SPACING } from '@Constants/theme';
import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { addDays, DAYS_PER_WEEK, getWeekday, type LocalDate } from '@Domain/Time/localDate';

import { DayCell } from './DayCell';
import { WeekdayLabels } from './WeekdayLabels';

const WEEK_ACTIONS = [
  { name: 'previousWeek', label: 'Previous week' },
  { name: 'nextWeek', label: 'Next week' },
];

interface DayStripProps {
  /** The seven days of the week that contains `selectedDate`. */
  agendas: readonly DayAgenda[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function DayStrip({ agendas, selectedDate, onSelect }: DayStripProps): ReactNode {
  function moveByWeeks(weekOffset: number): void {
    onSelect(addDays(selectedDate, weekOffset * DAYS_PER_WEEK));
  }

  return (
    <HorizontalSwipe style={styles.strip} onSwipe={moveByWeeks}>
      <WeekdayLabels highlightedWeekday={getWeekday(selectedDate)} />
      <View style={styles.days}>
        {agendas.map((agenda) => (
          <DayCell
            key={agenda.date}
            date={agenda.date}
            agenda={agenda}
            isSelected={agenda.date === selectedDate}
            accessibilityActions={WEEK_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              moveByWeeks(nativeEvent.actionName === 'nextWeek' ? 1 : -1)
            }
            onPress={() => onSelect(agenda.date)}
          />
        ))}
      </View>
    </HorizontalSwipe>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  days: { flexDirection: 'row' },
});
