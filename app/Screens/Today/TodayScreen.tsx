import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Timeline } from '@Components/Agenda/Timeline';
import { Chip } from '@Components/Base/Chip';
import { IconButton } from '@Components/Base/IconButton';
import { CalendarAccessBanner } from '@Components/Calendar/CalendarAccessBanner';
import { DayStrip } from '@Components/Calendar/DayStrip';
import { CorruptRowBanner } from '@Components/Feedback/CorruptRowBanner';
import { FocusButton } from '@Components/Focus/FocusButton';
import { Screen } from '@Components/Layout/Screen';
import { NotificationAccessBanner } from '@Components/Notifications/NotificationAccessBanner';
import { FreeIntervalRow } from '@Components/Planning/FreeIntervalRow';
import { PlanningOverview } from '@Components/Planning/PlanningOverview';
import { ReviewDueBanner } from '@Components/Review/ReviewDueBanner';
import { TodayRoutinesSection } from '@Components/Routines/TodayRoutinesSection';
import { SearchButton } from '@Components/Search/SearchButton';
import { TrialEndingBanner } from '@Components/Subscription/TrialEndingBanner';
import { TaskList } from '@Components/Tasks/TaskList';
import type { LocalDate } from '@Domain/Time/localDate';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useSizeClass } from '@Hooks/useSizeClass';
import { useDateFormatter, useToday } from '@Hooks/useTime';
import type { TabParamList } from '@Types/navigation';

import { DayEmptyState } from './Components/DayEmptyState';
import { NextStepCard } from './Components/NextStepCard';
import { useDayOverview } from './hooks/useDayOverview';
import { styles } from './styles';

export function TodayScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Today'>): ReactNode {
  const appNavigation = useAppNavigation();
  const today = useToday();
  const hasSidebarCalendar = useSizeClass() === 'expanded';
  const date = route.params?.date ?? today;
  const {
    weekAgendas,
    agenda,
    calendarStatus,
    sections,
    shouldSuggestNextStep,
    isDayEmpty,
    hasTimeline,
  } = useDayOverview(date);
  const { formatRelativeDate, formatLongDate } = useDateFormatter();
  const scheduledTasks = agenda.timedItems.flatMap((item) =>
    item.kind === 'task' ? item.task : [],
  );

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
      <TaskList
        sections={sections}
        headerTasks={scheduledTasks}
        header={
          <View style={styles.overview}>
            <CorruptRowBanner />
            <CalendarAccessBanner status={calendarStatus} />
            <NotificationAccessBanner isDismissible />
            <TrialEndingBanner />
            <PlanningOverview agenda={agenda} calendarStatus={calendarStatus} />
            {date === today && <ReviewDueBanner />}
            {shouldSuggestNextStep && <NextStepCard />}
            {hasTimeline && (
              <Timeline
                agenda={agenda}
                FreeInterval={FreeIntervalRow}
                TaskAccessory={date === today ? FocusButton : undefined}
              />
            )}
          </View>
        }
        footer={date === today ? <TodayRoutinesSection /> : undefined}
        emptyState={
          scheduledTasks.length === 0 ? (
            <DayEmptyState date={date} isDayEmpty={isDayEmpty} />
          ) : undefined
        }
      />
    </Screen>
  );
}
