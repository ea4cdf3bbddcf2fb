import type { LabeledAction } from '@Components/Base/TextButton';
import { DueDateSheet } from '@Components/Selection/DueDateSheet';
import { formatTasks, toBulkCommand, useBulkCommand } from '@Components/Selection/useBulkCommand';
import { createCountedSection } from '@Components/Tasks/createStatusSections';
import type { TaskSection } from '@Components/Tasks/TaskList';
import type { TaskRowOptions } from '@Components/Tasks/TaskRow';
import { useSheet } from '@Contexts/SheetContext';
import type { TodayTasks } from '@Domain/Agenda/todayTasks';
import { updateTask } from '@Domain/Tasks/taskCommands';
import { CLEAR_TIME_SLOT_PATCH } from '@Domain/Tasks/timeSlot';
import { useToday } from '@Hooks/useTime';

import { UnfinishedTaskActions } from '../Components/UnfinishedTaskActions';

const UNFINISHED_ROW_OPTIONS: TaskRowOptions = { Footer: UnfinishedTaskActions };

/** The lists below today's timeline. A backlog gets one action for all of its tasks. */
export function useTodaySections({
  unfinishedTasks,
  dueAndFlaggedTasks,
  followUpTasks,
}: TodayTasks): TaskSection[] {
  const today = useToday();
  const { showSheet } = useSheet();
  const executeBulkCommand = useBulkCommand();
  const overdueTasks = dueAndFlaggedTasks.filter(({ due }) => due !== undefined && due < today);

  const unscheduleAction: LabeledAction = {
    label: 'Unschedule all',
    onPress: () =>
      executeBulkCommand(
        unfinishedTasks,
        toBulkCommand((task) => updateTask(task, CLEAR_TIME_SLOT_PATCH)),
        `Unscheduled ${formatTasks(unfinishedTasks)}`,
      ),
  };
  const moveOverdueAction: LabeledAction = {
    label: `Move ${overdueTasks.length} overdue`,
    onPress: () => showSheet(<DueDateSheet tasks={overdueTasks} />),
  };

  return [
    createCountedSection(
      'Unfinished',
      unfinishedTasks,
      UNFINISHED_ROW_OPTIONS,
      unfinishedTasks.length > 1 ? unscheduleAction : undefined,
    ),
    createCountedSection(
      'Due and flagged',
      dueAndFlaggedTasks,
      undefined,
      overdueTasks.length > 1 ? moveOverdueAction : undefined,
    ),
    createCountedSection('Follow up', followUpTasks),
  ];
}
