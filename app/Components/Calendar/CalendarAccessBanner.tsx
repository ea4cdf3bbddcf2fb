import type { ReactNode } from 'react';

import { Banner } from '@Components/Feedback/Banner';
import { useRuntime } from '@Contexts/RuntimeContext';
import type { CalendarStatus } from '@Hooks/useCalendarEvents';
import { useErrorToast } from '@Hooks/useErrorToast';

interface CalendarAccessBannerProps {
  status: CalendarStatus;
  /** What the missing events mean on this screen. */
  message?: string;
}

/** Explains why events are missing, with the action that fixes it. Renders nothing otherwise. */
export function CalendarAccessBanner({
  status,
  message = 'Only your tasks are shown.',
}: CalendarAccessBannerProps): ReactNode {
  const { services, events } = useRuntime();
  const showError = useErrorToast();

  function reloadEvents(): void {
    events.emit('calendarChange');
  }

  function requestAccess(): void {
    services.deviceCalendar
      .requestPermission()
      .then(reloadEvents, (error) => showError('Couldn’t ask for access', error));
  }

  function openSettings(): void {
    services.system.openAppSettings().catch((error) => showError('Couldn’t open Settings', error));
  }

  switch (status) {
    case 'undetermined':
      return (
        <Banner
          icon="calendar-clear"
          color="event"
          title="Connect your calendar"
          message={message}
          action={{ label: 'Connect', onPress: requestAccess }}
        />
      );
    case 'denied':
      return (
        <Banner
          icon="calendar-clear"
          title="Calendar access is off"
          message={message}
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      );
    case 'failed':
      return (
        <Banner
          icon="alert-circle"
          color="danger"
          title="Couldn’t read your calendar"
          message={message}
          action={{ label: 'Try again', onPress: reloadEvents }}
        />
      );
    default:
      return null;
  }
}
