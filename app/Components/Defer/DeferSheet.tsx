import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { Banner } from '@Components/Feedback/Banner';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import { DateSheet } from '@Components/Pickers/DateSheet';
import { DueDateSheet } from '@Components/Selection/DueDateSheet';
import {
  formatTasks,
  toBulkCommand,
  useBulkCommand,
  type BulkSheetProps,
} from '@Components/Selection/useBulkCommand';
import { useSheet } from '@Contexts/SheetContext';
import { isTaskDeferred } from '@Domain/Tasks/availability';
import { deferTask, deferTaskToSomeday, updateTask } from '@Domain/Tasks/taskCommands';
import { getDatePresets } from '@Domain/Time/datePresets';
import type { LocalDate } from '@Domain/Time/localDate';
import type { TaskCommand } from '@Hooks/useTaskActions';
import { useDateFormatter, useToday } from '@Hooks/useTime';

const PRESETS = [
  { name: 'tomorrow', title: 'Tomorrow', icon: 'sunny', iconColor: 'focus' },
  { name: 'weekend', title: 'Weekend', icon: 'cafe', iconColor: 'routine' },
  { name: 'nextWeek', title: 'Next week', icon: 'play-forward', iconColor: 'classEntry' },
] as const;

export function DeferSheet({ tasks, onSaved }: BulkSheetProps): ReactNode {
  const { showSheet, closeSheet } = useSheet();
  const { formatShortDate, formatInlineDate } = useDateFormatter();
  const today = useToday();
  const presetDates = getDatePresets(today);
  const executeBulkCommand = useBulkCommand(onSaved);
  const tasksLabel = formatTasks(tasks);
  const dueTasks = tasks.filter((task) => task.due);

  function applyCommand(command: TaskCommand, undoMessage: string): void {
    closeSheet();
    executeBulkCommand(tasks, toBulkCommand(command), undoMessage);
  }

  function deferToDate(date: LocalDate): void {
    applyCommand(
      (task) => deferTask(task, date),
      date > today
        ? `Deferred ${tasksLabel} until ${formatInlineDate(date)}`
        : `Made ${tasksLabel} available`,
    );
  }

  function clearDeferDate(): void {
    applyCommand(
      (task) => updateTask(task, { deferUntil: undefined }),
      `Made ${tasksLabel} available`,
    );
  }

  function showDueDatePicker(): void {
    closeSheet();
    showSheet(<DueDateSheet tasks={dueTasks} onSaved={onSaved} />);
  }

  function showDatePicker(): void {
    const selectedDate = tasks.length === 1 ? tasks[0]?.deferUntil : undefined;
    showSheet(<DateSheet title="Defer until" selectedDate={selectedDate} onSelect={deferToDate} />);
  }

  return (
    <>
      <SheetHeader title="Defer" subtitle={tasksLabel} />
      {dueTasks.length > 0 && (
        <Banner
          icon="alert-circle"
          title="Due dates don’t move"
          message="A task that is due still shows on Today."
          action={{ label: 'Change due date', onPress: showDueDatePicker }}
        />
      )}
      <ListGroup>
        {PRESETS.map(({ name, ...rowProps }) => (
          <ListRow
            key={name}
            {...rowProps}
            value={formatShortDate(presetDates[name])}
            trailing={null}
            onPress={() => deferToDate(presetDates[name])}
          />
        ))}
        <ListRow title="Pick a date" icon="calendar" iconColor="event" onPress={showDatePicker} />
        <ListRow
          title="Someday"
          icon="moon"
          iconColor="warning"
          trailing={null}
          onPress={() => applyCommand(deferTaskToSomeday, `Moved ${tasksLabel} to Someday`)}
        />
      </ListGroup>
      {tasks.some((task) => isTaskDeferred(task, today)) && (
        <Button label="Make available now" variant="secondary" onPress={clearDeferDate} />
      )}
    </>
  );
}
