import type { ReactNode } from 'react';

import { IconButton } from '@Components/Base/IconButton';
import { ChecklistEditor } from '@Components/Checklist/ChecklistEditor';
import { TaskFocusRow } from '@Components/Focus/TaskFocusRow';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { CATEGORIES } from '@Constants/categories';
import { SPACING } from '@Constants/theme';
import { useCloseWhenDeleted } from '@Hooks/useCloseWhenDeleted';
import { useTask } from '@Hooks/useTask';
import { useTaskActions } from '@Hooks/useTaskActions';
import type { ScreenProps } from '@Types/navigation';

import { ClosedTaskBanner } from './Components/ClosedTaskBanner';
import { OrganizationFields } from './Components/OrganizationFields';
import { ScheduleFields } from './Components/ScheduleFields';
import { TaskHeading } from './Components/TaskHeading';
import { WaitingFields } from './Components/WaitingFields';

export function TaskDetailScreen({ route, navigation }: ScreenProps<'TaskDetail'>): ReactNode {
  const task = useTask(route.params.taskId);
  const { updateTask, trashTask } = useTaskActions();
  useCloseWhenDeleted(task);
  if (!task) return null;

  return (
    <Screen
      title={CATEGORIES.task.label}
      actions={
        <>
          <IconButton
            icon={task.flagged ? 'flag' : 'flag-outline'}
            color={task.flagged ? 'warning' : 'text'}
            label={task.flagged ? 'Remove flag' : 'Flag'}
            onPress={() => updateTask(task.id, { flagged: !task.flagged })}
          />
          {task.status !== 'trashed' && (
            <IconButton
              icon="trash-outline"
              label="Delete task"
              onPress={() => trashTask(task) && navigation.goBack()}
            />
          )}
        </>
      }
    >
      <ScreenScrollView key={task.id} gap={SPACING.md}>
        <ClosedTaskBanner task={task} />
        <TaskHeading task={task} />
        <ChecklistEditor task={task} />
        <TaskFocusRow task={task} />
        <ScheduleFields task={task} />
        <OrganizationFields task={task} />
        {task.status === 'waiting' && <WaitingFields task={task} />}
      </ScreenScrollView>
    </Screen>
  );
}
