import { useRuntime } from '@Contexts/RuntimeContext';
import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';

import { useErrorToast } from './useErrorToast';

/** Returns a function that shows an event in the system's calendar UI, where it can be edited. */
export function useEventOpener(): (event: CalendarEvent) => void {
  const { services, events } = useRuntime();
  const showError = useErrorToast();
  return (event) => {
    services.deviceCalendar.openEvent(event).then(
      () => events.emit('calendarChange'),
      (error) => showError('Couldn’t open the event', error),
    );
  };
}
