import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { MonthStepper } from '@Components/Calendar/MonthStepper';
import { WeekdayLabels } from '@Components/Calendar/WeekdayLabels';
import { HorizontalSwipe } from '@Components/Layout/HorizontalSwipe';
import { SPACING } from '@Constants/theme';
import { splitIntoChunks } from '@Domain/Collections/splitIntoChunks';
import type { Routine } from '@Domain/Routines/routine';
import { addMonths, DAYS_PER_WEEK, getDateParts, getMonthGridRange } from '@Domain/Time/localDate';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useLocalePreferences, useToday } from '@Hooks/useTime';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';
import { loadRoutineDays } from '@Store/routineHistory';

import { HistoryDayCell } from './HistoryDayCell';

export function HistoryCalendar({ routine }: { routine: Routine }): ReactNode {
  const today = useToday();
  const { firstWeekday } = useLocalePreferences();
  const [monthDate, setMonthDate] = useState(today);
  const query = useCallback(
    (database: SqlDatabase) =>
      loadRoutineDays(database, routine, getMonthGridRange(monthDate, firstWeekday), today),
    [routine, monthDate, firstWeekday, today],
  );
  const weeks = splitIntoChunks(useDatabaseQuery('routineLog', query), DAYS_PER_WEEK);
  const { month } = getDateParts(monthDate);

  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <MonthStepper monthDate={monthDate} onChange={setMonthDate} />
      </View>
      <WeekdayLabels />
      <HorizontalSwipe onSwipe={(monthOffset) => setMonthDate(addMonths(monthDate, monthOffset))}>
        {weeks.map((days, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {days.map((day) => (
              <View key={day.date} style={styles.day}>
                {getDateParts(day.date).month === month && (
                  <HistoryDayCell routine={routine} day={day} />
                )}
              </View>
            ))}
          </View>
        ))}
      </HorizontalSwipe>
      <AppText variant="caption" color="textSecondary" isCentered>
        Tap a day to change or skip it.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: 10, paddingTop: SPACING.xs },
  stepper: { paddingLeft: 6 },
  week: { flexDirection: 'row' },
  day: { flex: 1 },
});
