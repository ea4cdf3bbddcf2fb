import { memo, type ReactNode } from 'react';

import { CalendarAccessBanner } from '@Components/Calendar/CalendarAccessBanner';
import { CorruptRowBanner } from '@Components/Feedback/CorruptRowBanner';
import { NotificationAccessBanner } from '@Components/Notifications/NotificationAccessBanner';
import { TrialEndingBanner } from '@Components/Subscription/TrialEndingBanner';
import type { CalendarStatus } from '@Hooks/useCalendarEvents';

export const DayBanners = memo(function DayBanners({
  calendarStatus,
}: {
  calendarStatus: CalendarStatus;
}): ReactNode {
  return (
    <>
      <CorruptRowBanner />
      <CalendarAccessBanner status={calendarStatus} />
      <NotificationAccessBanner isDismissible />
      <TrialEndingBanner />
    </>
  );
});
