import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { SwitchRow } from '@Components/Form/SwitchRow';
import { TimeRow } from '@Components/Form/TimeRow';
import { NotificationAccessBanner } from '@Components/Notifications/NotificationAccessBanner';
import type { ClockTime } from '@Domain/Time/instant';

const DEFAULT_REMINDER_TIME = '09:00';

interface ReminderFieldsProps {
  time: ClockTime | undefined;
  onChange: (time: ClockTime | undefined) => void;
}

export function ReminderFields({ time, onChange }: ReminderFieldsProps): ReactNode {
  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Remind me"
          subtitle="On its days, unless it’s already done"
          icon="notifications-outline"
          isOn={time !== undefined}
          onChange={(isOn) => onChange(isOn ? DEFAULT_REMINDER_TIME : undefined)}
        />
        {time !== undefined && (
          <TimeRow title="Reminder time" icon="time-outline" time={time} onChange={onChange} />
        )}
      </ListGroup>
      {time !== undefined && <NotificationAccessBanner />}
    </>
  );
}
