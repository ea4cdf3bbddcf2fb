import { useRuntime } from '@Contexts/RuntimeContext';
import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { Task } from '@Domain/Tasks/task';
import { formatCount } from '@Domain/Text/formatCount';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import type { Instant } from '@Domain/Time/instant';
import { useCommand } from '@Hooks/useCommand';
import type { TaskCommand } from '@Hooks/useTaskActions';
import { getTask } from '@Store/getTask';

type BulkCommand = (tasks: Task[], now: Instant, records: OpenRecords) => RecordChange[];
type ExecuteBulkCommand = (
  tasks: readonly Task[],
  command: BulkCommand,
  undoMessage: string,
) => void;

/** The props of a sheet that changes one or more tasks. */
export interface BulkSheetProps {
  tasks: readonly Task[];
  onSaved?: () => void;
}

export function toBulkCommand(command: TaskCommand): BulkCommand {
  return (tasks, now, records) => tasks.flatMap((task) => command(task, now, records));
}

/** Formats one task as its quoted title, and several as "3 tasks". */
export function formatTasks(tasks: readonly Task[]): string {
  return tasks.length === 1 && tasks[0]
    ? quoteTitle(tasks[0].title)
    : formatCount(tasks.length, 'task');
}

/** Returns a function that changes the current versions of `tasks` as one undo step. */
export function useBulkCommand(onSaved?: () => void): ExecuteBulkCommand {
  const runtime = useRuntime();
  const executeCommand = useCommand();
  return (tasks, command, undoMessage) => {
    const commit = executeCommand((records, { now }) => {
      const currentTasks = tasks.flatMap((task) => getTask(runtime, task.id) ?? []);
      return command(currentTasks, now, records);
    }, undoMessage);
    if (commit) onSaved?.();
  };
}
