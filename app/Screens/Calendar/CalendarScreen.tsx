import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@Components/Base/IconButton';
import { CalendarAccessBanner } from '@Components/Calendar/CalendarAccessBanner';
import { SegmentedControl } from '@Components/Form/SegmentedControl';
import { Screen } from '@Components/Layout/Screen';
import { DateSheet } from '@Components/Pickers/DateSheet';
import { useSheet } from '@Contexts/SheetContext';
import { formatMonth } from '@Domain/Time/dateFormatter';
import { getMonthGridRange, getWeekRange, type LocalDate } from '@Domain/Time/localDate';
import { useDayAgendas } from '@Hooks/useDayAgendas';
import { useLayoutWidth } from '@Hooks/useLayoutWidth';
import { useLocalePreferences, useToday } from '@Hooks/useTime';
import type { ScreenProps } from '@Types/navigation';

import { MonthView } from './Components/MonthView';
import { TimeGridView } from './Components/TimeGridView';
import type { GridHandle } from './hooks/useHourScrolling';
import { styles } from './styles';

const PERIOD_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

const MIN_WIDTH_FOR_LONG_TITLE = 384;

type CalendarPeriod = (typeof PERIOD_OPTIONS)[number]['value'];

export function CalendarScreen({ route, navigation }: ScreenProps<'Calendar'>): ReactNode {
  const { showSheet } = useSheet();
  const { width, onLayout } = useLayoutWidth();
  const { firstWeekday } = useLocalePreferences();
  const [period, setPeriod] = useState<CalendarPeriod>('day');
  const gridRef = useRef<GridHandle>(null);
  const today = useToday();
  const selectedDate = route.params?.date ?? today;
  const getRange = period === 'month' ? getMonthGridRange : getWeekRange;
  const { agendas, calendarStatus } = useDayAgendas(getRange(selectedDate, firstWeekday));

  // Today is stored as no date, so that the selection follows the clock past midnight.
  function selectDate(date: LocalDate): void {
    navigation.setParams({ date: date === today ? undefined : date });
  }

  function goToToday(): void {
    selectDate(today);
    gridRef.current?.scrollToCurrentTime();
  }

  function openDay(date: LocalDate): void {
    selectDate(date);
    setPeriod('day');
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
      {period === 'month' ? (
        <MonthView
          width={width}
          monthAgendas={agendas}
          isLoadingEvents={calendarStatus === 'loading'}
          selectedDate={selectedDate}
          onSelectDate={selectDate}
        />
      ) : (
        <TimeGridView
          period={period}
          gridRef={gridRef}
          width={width}
          weekAgendas={agendas}
          selectedDate={selectedDate}
          onSelectDate={selectDate}
          onOpenDay={openDay}
        />
      )}
    </Screen>
  );
}
