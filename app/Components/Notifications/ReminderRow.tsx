import type { ReactNode } from 'react';

import { PropertyRow } from '@Components/Form/PropertyRow';
import { OptionSheet } from '@Components/Pickers/OptionSheet';
import { setReminderOffset } from '@Domain/Notifications/taskReminders';
import type { ScheduledTask } from '@Domain/Tasks/timeSlot';
import { formatDuration } from '@Domain/Time/formatDuration';
import { useTaskActions } from '@Hooks/useTaskActions';
import { useCurrentMinute, useDateFormatter } from '@Hooks/useTime';

import { NotificationAccessBanner } from './NotificationAccessBanner';
import { useNotificationIssue } from './useNotificationIssue';

const DAY_MIN = 24 * 60;

function describeOffset(offsetMin: number): string {
  if (offsetMin === 0) return 'At the start';
  return `${offsetMin === DAY_MIN ? '1 day' : formatDuration(offsetMin)} before`;
}

const OPTIONS = [
  { value: undefined, label: 'No reminder' },
  ...[0, 5, 15, 30, 60, DAY_MIN].map((value) => ({ value, label: describeOffset(value) })),
];

function ReminderSheet({ task }: { task: ScheduledTask }): ReactNode {
  const { executeTaskCommand } = useTaskActions();
  return (
    <>
      <OptionSheet
        title="Reminder"
        subtitle={useDateFormatter().formatDateTime(task.start)}
        options={OPTIONS}
        selectedValue={task.reminderOffsetMin}
        onSelect={(offsetMin) =>
          executeTaskCommand(task.id, (currentTask) => setReminderOffset(currentTask, offsetMin))
        }
      />
      <NotificationAccessBanner />
    </>
  );
}

export function ReminderRow({ task }: { task: ScheduledTask }): ReactNode {
  const now = useCurrentMinute();
  const issue = useNotificationIssue();
  const { formatTime } = useDateFormatter();
  const { reminderOffsetMin, snoozedUntil = 0 } = task;

  function describeStatus(): string | undefined {
    if (reminderOffsetMin === undefined) return undefined;
    if (issue === 'denied' || issue === 'undetermined') return 'Notifications are off';
    return snoozedUntil > now ? `Snoozed until ${formatTime(snoozedUntil)}` : undefined;
  }

  return (
    <PropertyRow
      title="Reminder"
      subtitle={describeStatus()}
      icon="notifications-outline"
      value={reminderOffsetMin === undefined ? undefined : describeOffset(reminderOffsetMin)}
      sheet={<ReminderSheet task={task} />}
    />
  );
}
