import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarAccessBanner } from '@Components/Calendar/CalendarAccessBanner';
import { MIN_WIDE_GRID_WIDTH } from '@Components/TimeGrid/gridMetrics';
import { SPACING } from '@Constants/theme';
import type { LocalDate } from '@Domain/Time/localDate';
import { useDayAgendas } from '@Hooks/useDayAgendas';
import { useLocalePreferences } from '@Hooks/useTime';

import { MonthView } from './MonthView';
import { TimeGridView } from './TimeGridView';
import { WeekList } from './WeekList';
import { getPeriodRange, type CalendarPeriod } from '../calendarPeriod';
import type { PeriodViewHandle } from '../hooks/useHourScrolling';

interface PeriodViewProps {
  period: CalendarPeriod;
  width: number;
  handleRef: Ref<PeriodViewHandle>;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onOpenDay: (date: LocalDate) => void;
}

/** Loads the agendas of `period` around `selectedDate`, and shows them in the view that fits `width`. */
export const PeriodView = memo(function PeriodView({
  period,
  ...viewProps
}: PeriodViewProps): ReactNode {
  const { firstWeekday } = useLocalePreferences();
  const { agendas, calendarStatus } = useDayAgendas(
    getPeriodRange(period, viewProps.selectedDate, firstWeekday),
  );
  const isLoadingEvents = calendarStatus === 'loading';

  function renderView(): ReactNode {
    if (period === 'month')
      return <MonthView {...viewProps} monthAgendas={agendas} isLoadingEvents={isLoadingEvents} />;
    if (period === 'week' && viewProps.width < MIN_WIDE_GRID_WIDTH)
      return <WeekList {...viewProps} agendas={agendas} isLoadingEvents={isLoadingEvents} />;
    return <TimeGridView {...viewProps} agendas={agendas} isSingleDay={period === 'day'} />;
  }

  return (
    <>
      <View style={styles.banner}>
        <CalendarAccessBanner status={calendarStatus} message="Events aren’t shown." />
      </View>
      {renderView()}
    </>
  );
});

const styles = StyleSheet.create({ banner: { paddingHorizontal: SPACING.lg } });
