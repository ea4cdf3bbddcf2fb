import { useCallback, useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@Components/Base/IconButton';
import { SegmentedControl } from '@Components/Form/SegmentedControl';
import { Screen } from '@Components/Layout/Screen';
import { DateSheet } from '@Components/Pickers/DateSheet';
import { SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { formatMonth } from '@Domain/Time/dateFormatter';
import type { LocalDate } from '@Domain/Time/localDate';
import { useLayoutWidth } from '@Hooks/useLayoutWidth';
import { useToday } from '@Hooks/useTime';
import type { ScreenProps } from '@Types/navigation';

import { PERIOD_OPTIONS, type CalendarPeriod } from './calendarPeriod';
import { PeriodView } from './Components/PeriodView';
import type { PeriodViewHandle } from './hooks/useHourScrolling';

const MIN_WIDTH_FOR_LONG_TITLE = 384;

export function CalendarScreen({ route, navigation }: ScreenProps<'Calendar'>): ReactNode {
  const { showSheet } = useSheet();
  const { width, onLayout } = useLayoutWidth();
  const [period, setPeriod] = useState<CalendarPeriod>('day');
  const deferredPeriod = useDeferredValue(period);
  const handleRef = useRef<PeriodViewHandle>(null);
  const today = useToday();
  const selectedDate = route.params?.date ?? today;

  // Today is stored as no date, so that the selection follows the clock past midnight.
  const selectDate = useCallback(
    (date: LocalDate) => navigation.setParams({ date: date === today ? undefined : date }),
    [navigation, today],
  );

  const openDay = useCallback(
    (date: LocalDate) => {
      selectDate(date);
      setPeriod('day');
    },
    [selectDate],
  );

  function goToToday(): void {
    selectDate(today);
    handleRef.current?.scrollToCurrentTime();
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
      </View>
      <PeriodView
        period={deferredPeriod}
        width={width}
        handleRef={handleRef}
        selectedDate={selectedDate}
        onSelectDate={selectDate}
        onOpenDay={openDay}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: SPACING.lg, paddingBottom: 6 } });
