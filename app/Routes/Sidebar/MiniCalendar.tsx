import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthGrid } from '@Components/Calendar/MonthGrid';
import { MonthStepper } from '@Components/Calendar/MonthStepper';
import { SPACING } from '@Constants/theme';
import { getMonthGridRange, type LocalDate } from '@Domain/Time/localDate';
import { useDayAgendas } from '@Hooks/useDayAgendas';
import { useLocalePreferences, useToday } from '@Hooks/useTime';

import type { SidebarNavigation } from './DestinationList';
import { createDayRequest, findDestinationRoute } from './destinations';
import { getScreenName, getStringParameter } from '../Panes/listContents';
import type { PaneRoute } from '../Panes/paneRouter';

/** Returns the `date` parameter of Calendar or Today, if `route` shows one of them. */
function getOpenDate(route: PaneRoute): LocalDate | undefined {
  const todayRoute = route.state?.routes.find(({ name }) => name === 'Today');
  return getStringParameter(getScreenName(route) === 'Today' ? todayRoute : route, 'date');
}

/** A pressed day opens in Calendar while that is the destination, and otherwise in Today. */
export function MiniCalendar({ routes, onNavigate }: SidebarNavigation): ReactNode {
  const today = useToday();
  const { firstWeekday } = useLocalePreferences();
  const destinationRoute = findDestinationRoute(routes);
  const selectedDate = (destinationRoute && getOpenDate(destinationRoute)) ?? today;
  // A month chosen with the stepper applies until the selected date changes.
  const [stepperState, setStepperState] = useState({ selectedDate, monthDate: selectedDate });
  if (stepperState.selectedDate !== selectedDate)
    setStepperState({ selectedDate, monthDate: selectedDate });
  const { monthDate } = stepperState;
  const { agendas } = useDayAgendas(getMonthGridRange(monthDate, firstWeekday));

  function openDate(pressedDate: LocalDate): void {
    const date = pressedDate === today ? undefined : pressedDate;
    const isCalendarOpen = destinationRoute?.name === 'Calendar';
    onNavigate(isCalendarOpen ? { name: 'Calendar', params: { date } } : createDayRequest(date));
  }

  return (
    <View>
      <View style={styles.stepper}>
        <MonthStepper
          monthDate={monthDate}
          onChange={(newDate) => setStepperState({ selectedDate, monthDate: newDate })}
        />
      </View>
      <MonthGrid
        monthDate={monthDate}
        selectedDate={selectedDate}
        agendas={agendas}
        isCompact
        onSelect={openDate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
});
