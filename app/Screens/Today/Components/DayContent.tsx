import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Timeline } from '@Components/Agenda/Timeline';
import { FocusButton } from '@Components/Focus/FocusButton';
import { FreeIntervalRow } from '@Components/Planning/FreeIntervalRow';
import { PlanningOverview } from '@Components/Planning/PlanningOverview';
import { ReviewDueBanner } from '@Components/Review/ReviewDueBanner';
import { TodayRoutinesSection } from '@Components/Routines/TodayRoutinesSection';
import { TaskList } from '@Components/Tasks/TaskList';
import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import type { CalendarStatus } from '@Hooks/useCalendarEvents';

import { DayBanners } from './DayBanners';
import { DayEmptyState } from './DayEmptyState';
import { NextStepCard } from './NextStepCard';
import { useDayOverview } from '../hooks/useDayOverview';
import { styles } from '../styles';

// A constant element does not render again with the list.
const ROUTINES_SECTION = <TodayRoutinesSection />;

interface DayContentProps {
  agenda: DayAgenda;
  calendarStatus: CalendarStatus;
}

export const DayContent = memo(function DayContent({
  agenda,
  calendarStatus,
}: DayContentProps): ReactNode {
  const { isToday, scheduledTasks, sections, shouldSuggestNextStep, hasItems, hasTimeline } =
    useDayOverview(agenda);
  return (
    <TaskList
      sections={sections}
      headerTasks={scheduledTasks}
      header={
        <View style={styles.overview}>
          <DayBanners calendarStatus={calendarStatus} />
          <PlanningOverview agenda={agenda} calendarStatus={calendarStatus} />
          {isToday && <ReviewDueBanner />}
          {shouldSuggestNextStep && <NextStepCard />}
          {hasTimeline && (
            <Timeline
              agenda={agenda}
              FreeInterval={FreeIntervalRow}
              TaskAccessory={isToday ? FocusButton : undefined}
            />
          )}
        </View>
      }
      footer={isToday ? ROUTINES_SECTION : undefined}
      emptyState={
        scheduledTasks.length === 0 && calendarStatus !== 'loading' ? (
          <DayEmptyState date={agenda.date} isDayEmpty={!hasItems} />
        ) : undefined
      }
    />
  );
});
