import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useDeferredValue, type ReactNode } from 'react';

import { Chip } from '@Components/Base/Chip';
import { IconButton } from '@Components/Base/IconButton';
import { DayStrip } from '@Components/Calendar/DayStrip';
import { Screen } from '@Components/Layout/Screen';
import { SearchButton } from '@Components/Search/SearchButton';
import { getAgenda } from '@Domain/Agenda/dayAgenda';
import { getWeekRange, type LocalDate } from '@Domain/Time/localDate';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useDayAgendas } from '@Hooks/useDayAgendas';
import { useSizeClass } from '@Hooks/useSizeClass';
import { useDateFormatter, useLocalePreferences, useToday } from '@Hooks/useTime';
import type { TabParamList } from '@Types/navigation';

import { DayContent } from './Components/DayContent';

export function TodayScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Today'>): ReactNode {
  const appNavigation = useAppNavigation();
  const today = useToday();
  const hasSidebarCalendar = useSizeClass() === 'expanded';
  const date = route.params?.date ?? today;
  // The title and the strip respond to a tap before the day's content renders.
  const deferredDate = useDeferredValue(date);
  const { firstWeekday } = useLocalePreferences();
  const { agendas: weekAgendas, calendarStatus } = useDayAgendas(
    getWeekRange(deferredDate, firstWeekday),
  );
  const { formatRelativeDate, formatLongDate } = useDateFormatter();

  // Without a date parameter, the screen follows the current day past midnight.
  function selectDate(selectedDate: LocalDate): void {
    navigation.setParams({ date: selectedDate === today ? undefined : selectedDate });
  }

  return (
    <Screen
      title={formatRelativeDate(date)}
      subtitle={formatLongDate(date)}
      actions={
        <>
          {date === today ? (
            <SearchButton />
          ) : (
            <Chip
              label="Today"
              aria-label="Go to today"
              tint="accentText"
              onPress={() => selectDate(today)}
            />
          )}
          <IconButton
            icon="calendar-outline"
            label="Open calendar"
            onPress={() => appNavigation.navigate('Calendar', { date })}
          />
        </>
      }
    >
      {!hasSidebarCalendar && (
        <DayStrip agendas={weekAgendas} selectedDate={date} onSelect={selectDate} />
      )}
      <DayContent agenda={getAgenda(weekAgendas, deferredDate)} calendarStatus={calendarStatus} />
    </Screen>
  );
}
