import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@Components/Base/Touchable';
import { IntervalAxis } from '@Components/Charts/IntervalAxis';
import { HorizontalSwipe } from '@Components/Layout/HorizontalSwipe';
import { SPACING } from '@Constants/theme';
import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { deduplicateTasks } from '@Domain/CalendarGrid/deduplicateTasks';
import { createIntervalFromTimes, type Interval } from '@Domain/Time/interval';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '@Domain/Time/localDate';
import { createStyles } from '@Hooks/createStyles';
import { useSettings } from '@Hooks/useSettings';
import { useToday } from '@Hooks/useTime';

import { createPagingActions } from '../createPagingActions';
import { DateLabel } from './DateLabel';
import { DaySummary } from './DaySummary';
import { PeriodTransition } from './PeriodTransition';
import type { PeriodViewHandle } from '../hooks/useHourScrolling';

const DATE_WIDTH = 56;

interface WeekListProps {
  handleRef: Ref<PeriodViewHandle>;
  agendas: readonly DayAgenda[];
  isLoadingEvents: boolean;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onOpenDay: (date: LocalDate) => void;
}

/** The week as one row per day, for widths at which seven columns would truncate every title. */
export function WeekList({
  handleRef,
  agendas,
  isLoadingEvents,
  selectedDate,
  onSelectDate,
  onOpenDay,
}: WeekListProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const { planningStartTime, planningEndTime } = useSettings();
  const scrollRef = useRef<ScrollView>(null);
  const rowsRef = useRef<View>(null);
  const todayRowRef = useRef<View>(null);
  const startDate = agendas[0]?.date ?? selectedDate;

  function getBarRange(date: LocalDate): Interval {
    return createIntervalFromTimes(date, planningStartTime, planningEndTime);
  }

  function shiftWeek(weekOffset: number): void {
    onSelectDate(addDays(selectedDate, weekOffset * DAYS_PER_WEEK));
  }

  function scrollToToday(): void {
    if (!rowsRef.current) return;
    todayRowRef.current?.measureLayout(rowsRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: y - SPACING.sm, animated: false }),
    );
  }

  useImperativeHandle(handleRef, () => ({ scrollToCurrentTime: scrollToToday }));

  return (
    <PeriodTransition startDate={startDate} style={styles.container}>
      <IntervalAxis range={getBarRange(startDate)} hasMidpoint style={styles.axis} />
      <ScrollView
        key={startDate}
        ref={scrollRef}
        contentContainerStyle={styles.content}
        onContentSizeChange={scrollToToday}
      >
        <HorizontalSwipe
          style={[styles.content, { paddingBottom: insets.bottom }]}
          onSwipe={shiftWeek}
        >
          <View ref={rowsRef} collapsable={false} style={styles.rows}>
            {deduplicateTasks(agendas).map((agenda) => (
              <View
                key={agenda.date}
                ref={agenda.date === today ? todayRowRef : undefined}
                collapsable={false}
              >
                <Touchable
                  {...createPagingActions(DAYS_PER_WEEK, shiftWeek)}
                  accessibilityHint="Opens the day"
                  style={styles.row}
                  onPress={() => onOpenDay(agenda.date)}
                >
                  <View style={styles.date}>
                    <DateLabel date={agenda.date} direction="column" />
                  </View>
                  <DaySummary
                    agenda={agenda}
                    barRange={getBarRange(agenda.date)}
                    isLoadingEvents={isLoadingEvents}
                  />
                </Touchable>
              </View>
            ))}
          </View>
        </HorizontalSwipe>
      </ScrollView>
    </PeriodTransition>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  // The padding aligns the axis with the bars inside the cards.
  axis: {
    paddingLeft: DATE_WIDTH + SPACING.md,
    paddingRight: SPACING.lg + SPACING.md,
    paddingBottom: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  content: { flexGrow: 1 },
  rows: { gap: SPACING.sm, paddingVertical: SPACING.sm, paddingRight: SPACING.lg },
  row: { flexDirection: 'row' },
  date: { width: DATE_WIDTH, paddingTop: SPACING.xs },
}));
