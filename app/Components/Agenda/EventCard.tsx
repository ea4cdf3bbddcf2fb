import { memo, type ReactNode } from 'react';

import { CATEGORIES } from '@Constants/categories';
import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import { useEventOpener } from '@Hooks/useEventOpener';
import { useDateFormatter } from '@Hooks/useTime';

import { AgendaCard } from './AgendaCard';

export const EventCard = memo(function EventCard({
  event,
  isNarrow,
}: {
  event: CalendarEvent;
  isNarrow?: boolean;
}): ReactNode {
  const openEvent = useEventOpener();
  const { formatTimeRange } = useDateFormatter();
  const isDeclined = event.status === 'declined';
  return (
    <AgendaCard
      {...CATEGORIES.event}
      title={event.title}
      details={[
        event.allDay ? undefined : formatTimeRange(event),
        isDeclined ? 'Declined' : (event.location ?? event.calendarTitle),
      ]}
      iconColor={event.calendarColor}
      isNarrow={isNarrow}
      isStruckThrough={isDeclined}
      onPress={() => openEvent(event)}
    />
  );
});
