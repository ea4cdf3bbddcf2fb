import type { ReactNode } from 'react';

import { TextPromptSheet } from '@Components/Pickers/TextPromptSheet';
import { addTaskInInterval } from '@Domain/Planning/addTaskInInterval';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import type { Interval } from '@Domain/Time/interval';
import { useCommand } from '@Hooks/useCommand';
import { useSettings } from '@Hooks/useSettings';
import { useDateFormatter } from '@Hooks/useTime';

/** Asks for a title, and schedules that task at the start of `freeInterval`. */
export function NewTaskSheet({ freeInterval }: { freeInterval: Interval }): ReactNode {
  const executeCommand = useCommand();
  const { defaultEstimateMin: durationMin } = useSettings();
  const { formatDateTime, formatTime } = useDateFormatter();

  function scheduleNewTask(title: string): boolean {
    const commit = executeCommand(
      (records, commandContext) =>
        addTaskInInterval({ title, freeInterval, durationMin }, records, commandContext),
      `Scheduled ${quoteTitle(title)} at ${formatTime(freeInterval.start)}`,
    );
    return commit !== undefined;
  }

  return (
    <TextPromptSheet
      title={formatDateTime(freeInterval.start)}
      label="What will you do?"
      submitLabel="Schedule"
      validateText={(text) => (text.trim() === '' ? 'Enter a title.' : undefined)}
      onSubmit={scheduleNewTask}
    />
  );
}
