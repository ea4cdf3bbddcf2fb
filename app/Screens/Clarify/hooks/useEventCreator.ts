import { useRef, useState } from 'react';

import { useDialog } from '@Contexts/DialogContext';
import { useRuntime } from '@Contexts/RuntimeContext';
import type { EventDraft } from '@Domain/Calendar/calendarEvent';
import { useErrorToast } from '@Hooks/useErrorToast';
import { withTimeout } from '@Services/withTimeout';
import { CALENDAR_TIMEOUT_MS } from '@Store/loadCalendarEvents';

interface EventCreator {
  isCreating: boolean;
  /** Resolves with whether the event exists. Without `calendarId`, opens the system's editor. */
  createEventOnce: (draft: EventDraft, calendarId: string | undefined) => Promise<boolean>;
}

export function useEventCreator(): EventCreator {
  const { services, events } = useRuntime();
  const showDialog = useDialog();
  const showError = useErrorToast();
  const [isCreating, setIsCreating] = useState(false);
  // A pending or successful attempt is reused, so a double tap or a retry adds no second event.
  const attempt = useRef<Promise<boolean>>(undefined);

  async function createEvent(draft: EventDraft, calendarId: string | undefined): Promise<boolean> {
    if (calendarId !== undefined) {
      await services.deviceCalendar.createEvent(calendarId, draft);
      return true;
    }
    const result = await services.deviceCalendar.openEventEditor(draft);
    if (result !== 'unknown') return result === 'saved';
    const answer = await showDialog({
      title: 'Did you save the event?',
      message: 'If you did, this item leaves your Inbox.',
      actions: [{ value: 'saved', label: 'Yes, it’s in my calendar' }],
      cancelLabel: 'No, keep it here',
    });
    return answer === 'saved';
  }

  async function createEventOnce(
    draft: EventDraft,
    calendarId: string | undefined,
  ): Promise<boolean> {
    setIsCreating(true);
    attempt.current ??= createEvent(draft, calendarId).catch((error) => {
      showError('Couldn’t add the event', error);
      return false;
    });
    try {
      // The system's editor waits for the user, so it has no timeout.
      const isCreated = await (calendarId === undefined
        ? attempt.current
        : withTimeout(attempt.current, CALENDAR_TIMEOUT_MS));
      if (isCreated) events.emit('calendarChange');
      else attempt.current = undefined;
      return isCreated;
    } catch (error) {
      showError('Your calendar hasn’t confirmed the event', error);
      return false;
    } finally {
      setIsCreating(false);
    }
  }

  return { isCreating, createEventOnce };
}
