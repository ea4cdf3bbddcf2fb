import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Timeline } from '@Components/Agenda/Timeline';
import { Button } from '@Components/Base/Button';
import { CalendarAccessBanner } from '@Components/Calendar/CalendarAccessBanner';
import { Banner } from '@Components/Feedback/Banner';
import { TimeSlotFields } from '@Components/Form/TimeSlotFields';
import type { Task } from '@Domain/Tasks/task';
import { createTimeSlotPatch, hasTimeSlot, type TimeSlot } from '@Domain/Tasks/timeSlot';
import { useTaskActions } from '@Hooks/useTaskActions';
import { useDateFormatter } from '@Hooks/useTime';

import { OnboardingPage } from './OnboardingPage';
import { useOnboarding } from '../hooks/useOnboarding';
import { useSlotPreview } from '../hooks/useSlotPreview';

export function SchedulePage({ task }: { task: Task }): ReactNode {
  const { goToStep } = useOnboarding();
  const { updateTask } = useTaskActions();
  const { formatRelativeDate, formatTimeRange } = useDateFormatter();
  const [editedSlot, setEditedSlot] = useState<TimeSlot>();
  const { timeSlot, agenda, calendarStatus } = useSlotPreview(task, editedSlot);
  const isLoading = calendarStatus === 'loading';

  function confirmSlot(): void {
    if (updateTask(task.id, createTimeSlotPatch(task, timeSlot, 'user')))
      goToStep('notificationAccess');
  }

  return (
    <OnboardingPage
      title="Organize"
      stepNumber={3}
      explanation="Here is your task in your day. Daybraid only proposes a time; you decide."
      footer={
        <>
          {!hasTimeSlot(task) && (
            <Button
              label="Leave it without a time"
              variant="plain"
              isCompact
              onPress={() => goToStep('notificationAccess')}
            />
          )}
          <Button label="Confirm this time" disabled={isLoading} onPress={confirmSlot} />
        </>
      }
    >
      {isLoading ? (
        <ActivityIndicator aria-label="Reading your calendar" />
      ) : (
        <>
          <CalendarAccessBanner
            status={calendarStatus}
            message="This time may clash with an appointment."
          />
          {editedSlot ? (
            <TimeSlotFields timeSlot={editedSlot} onChange={setEditedSlot} />
          ) : (
            <Banner
              icon="sparkles"
              color="accentText"
              title={`${formatRelativeDate(agenda.date)} ${formatTimeRange(timeSlot)}`}
              message={hasTimeSlot(task) ? 'The time you typed' : 'Proposed time'}
              action={{ label: 'Change', onPress: () => setEditedSlot(timeSlot) }}
            />
          )}
          {/* TalkBack can press a control that ignores touches. The banner states the time. */}
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Timeline agenda={agenda} />
          </View>
        </>
      )}
    </OnboardingPage>
  );
}
