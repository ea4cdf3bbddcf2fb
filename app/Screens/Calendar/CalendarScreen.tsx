import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@Components/Base/IconButton';
import { CalendarAccessBanner } from '@Components/Calendar/CalendarAccessBanner';
import { SegmentedControl } from '@Components/Form/SegmentedControl';
import { Screen } from '@Components/Layout/Screen';
import { DateSheet } from '@Components/Pickers/DateSheet';
import { MIN_WIDE_GRID_WIDTH } from '@Components/TimeGrid/gridMetrics';
import { useSheet } from '@Contexts/SheetContext';
import { formatMonth } from '@Domain/Time/dateFormatter';
import type { LocalDate } from '@Domain/Time/localDate';
import { useDayAgendas } from '@Hooks/useDayAgendas';
import { useLayoutWidth } from '@Hooks/useLayoutWidth';
import { useLocalePreferences, useToday } from '@Hooks/useTime';
import type { ScreenProps } from '@Types/navigation';

import { getPeriodRange, PERIOD_OPTIONS, type CalendarPeriod } from './calendarPeriod';
import { MonthView } from './Components/MonthView';
import { TimeGridView } from './Components/TimeGridView';
import { WeekList } from './Components/WeekList';
import type { PeriodViewHandle } from './hooks/useHourScrolling';
import { styles } from './styles';

const MIN_WIDTH_FOR_LONG_TITLE = 384;

export function CalendarScreen({ route, navigation }: ScreenProps<'Calendar'>): ReactNode {
  const { showSheet } = useSheet();
  const { width, onLayout } = useLayoutWidth();
  const { firstWeekday } = useLocalePreferences();
  const [period, setPeriod] = useState<CalendarPeriod>('day');
  const handleRef = useRef<PeriodViewHandle>(null);
  const today = useToday();
  const selectedDate = route.params?.date ?? today;
  const { agendas, calendarStatus } = useDayAgendas(
    getPeriodRange(period, selectedDate, firstWeekday),
  );

  // Today is stored as no date, so that the selection follows the clock past midnight.
  function selectDate(date: LocalDate): void {
    navigation.setParams({ date: date === today ? undefined : date });
  }

  function goToToday(): void {
    selectDate(today);
    handleRef.current?.scrollToCurrentTime();
  }

  function openDay(date: LocalDate): void {
    selectDate(date);
    setPeriod('day');
  }

  function renderPeriod(): ReactNode {
    const selectionProps = { selectedDate, onSelectDate: selectDate };
    const isLoadingEvents = calendarStatus === 'loading';
    if (period === 'month') {
      return (
        <MonthView
          {...selectionProps}
          width={width}
          monthAgendas={agendas}
          isLoadingEvents={isLoadingEvents}
        />
      );
    }
    if (period === 'week' && width < MIN_WIDE_GRID_WIDTH) {
      return (
        <WeekList
          handleRef={handleRef}
          {...selectionProps}
          agendas={agendas}
          isLoadingEvents={isLoadingEvents}
          onOpenDay={openDay}
        />
      );
    }
    return (
      <TimeGridView
        {...selectionProps}
        isSingleDay={period === 'day'}
        handleRef={handleRef}
        width={width}
        agendas={agendas}
        onOpenDay={openDay}
      />
    );
  }

  return (
    <Screen
      title={formatMonth(selectedDate, width < MIN_WIDTH_FOR_LONG_TITLE ? 'short' : 'long')}
      titleAction={{
        label: 'Go to date',
        onPress: () =>
          showSheet(
            <DateSheet title="Go to date" selectedDate={selectedDate} onSelect={selectDate} />,
          ),
      }}
      captureButton="header"
      actions={<IconButton icon="today-outline" label="Go to today" onPress={goToToday} />}
    >
      <View style={styles.controls} onLayout={onLayout}>
        <SegmentedControl options={PERIOD_OPTIONS} selectedValue={period} onSelect={setPeriod} />
        <CalendarAccessBanner status={calendarStatus} message="Appointments are not shown." />
      </View>
      {renderPeriod()}
    </Screen>
  );
}
