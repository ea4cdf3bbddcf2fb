import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CalendarAccessBanner } from '@Components/Calendar/CalendarAccessBanner';
import { EmptyState } from '@Components/Feedback/EmptyState';
import { SPACING } from '@Constants/theme';
import type { UpcomingDay } from '@Domain/Review/upcomingDays';
import type { CalendarStatus } from '@Hooks/useCalendarEvents';

import { STEP_DEFINITIONS } from '../stepDefinitions';
import { StepHeading } from './StepHeading';
import { UpcomingDaySection } from './UpcomingDaySection';

interface CalendarStepProps {
  days: readonly UpcomingDay[];
  calendarStatus: CalendarStatus;
}

export function CalendarStep({ days, calendarStatus }: CalendarStepProps): ReactNode {
  return (
    <FlashList
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => <UpcomingDaySection day={item} />}
      ListHeaderComponent={
        <>
          <StepHeading step="calendar" />
          <CalendarAccessBanner status={calendarStatus} />
        </>
      }
      ListEmptyComponent={
        calendarStatus === 'loading' ? (
          <ActivityIndicator aria-label="Reading your calendar" />
        ) : (
          <EmptyState {...STEP_DEFINITIONS.calendar.emptyState} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.xs },
});
