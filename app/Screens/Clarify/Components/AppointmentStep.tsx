import { useState, type ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { Icon } from '@Components/Base/Icon';
import { ListGroup } from '@Components/Base/ListGroup';
import { CalendarAccessBanner } from '@Components/Calendar/CalendarAccessBanner';
import { FormField } from '@Components/Form/FormField';
import { OptionRow } from '@Components/Form/OptionRow';
import { TimeSlotFields } from '@Components/Form/TimeSlotFields';
import { useRuntime } from '@Contexts/RuntimeContext';
import { useToast } from '@Contexts/ToastContext';
import { selectWritableCalendars } from '@Domain/Calendar/calendarEvent';
import { clarifyAsAppointment } from '@Domain/Clarify/clarifyCommands';
import { getUpcomingTimeSlot } from '@Domain/Tasks/timeSlot';
import { useCalendars } from '@Hooks/useCalendars';
import { useSettings } from '@Hooks/useSettings';
import { useCurrentMinute, useDateFormatter } from '@Hooks/useTime';
import { getTask } from '@Store/getTask';

import { StepLayout, type StepProps } from './StepLayout';
import { useEventCreator } from '../hooks/useEventCreator';

export function AppointmentStep({ applyDecision, ...layoutProps }: StepProps): ReactNode {
  const { task } = layoutProps;
  const runtime = useRuntime();
  const showToast = useToast();
  const now = useCurrentMinute();
  const { formatDateTime } = useDateFormatter();
  const { defaultEstimateMin } = useSettings();
  const { status, calendars } = useCalendars();
  const { isCreating, createEventOnce } = useEventCreator();
  const [timeSlot, setTimeSlot] = useState(() =>
    getUpcomingTimeSlot(task, now, defaultEstimateMin),
  );
  const [pickedCalendarId, setPickedCalendarId] = useState<string>();
  const writableCalendars = selectWritableCalendars(calendars);
  const calendarId = pickedCalendarId ?? writableCalendars[0]?.id;

  async function submitAppointment(): Promise<void> {
    runtime.events.emit('flushDrafts');
    const { title, notes } = getTask(runtime, task.id) ?? task;
    if (!(await createEventOnce({ title, notes, ...timeSlot }, calendarId))) return;
    showToast({ message: 'Added to your calendar', description: formatDateTime(timeSlot.start) });
    applyDecision((current, { now }) => clarifyAsAppointment(current, now), {
      isReversible: false,
    });
  }

  return (
    <StepLayout
      {...layoutProps}
      question="When is it?"
      footer={
        <Button
          label="Add to calendar"
          isLoading={isCreating || status === 'loading'}
          onPress={submitAppointment}
        />
      }
    >
      <TimeSlotFields timeSlot={timeSlot} onChange={setTimeSlot} />
      <CalendarAccessBanner
        status={status}
        message="Your calendar app will open to save this event."
      />
      {writableCalendars.length > 0 && (
        <FormField label="Calendar">
          <ListGroup>
            {writableCalendars.map(({ id, title, accountName, color }) => (
              <OptionRow
                key={id}
                title={title}
                subtitle={accountName}
                leading={<Icon name="ellipse" size={14} color="event" customColor={color} />}
                isSelected={id === calendarId}
                onPress={() => setPickedCalendarId(id)}
              />
            ))}
          </ListGroup>
        </FormField>
      )}
    </StepLayout>
  );
}
