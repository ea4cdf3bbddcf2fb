import type { ReactNode } from 'react';

import { IconButton } from '@Components/Base/IconButton';
import { TaskFocusRow } from '@Components/Focus/TaskFocusRow';
import { HandwritingSection } from '@Components/Ink/HandwritingSection';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { CATEGORIES } from '@Constants/categories';
import { SPACING } from '@Constants/theme';
import { isTaskActionable } from '@Domain/Tasks/taskCommands';
import { useCloseWhenDeleted } from '@Hooks/useCloseWhenDeleted';
import { useTask } from '@Hooks/useTask';
import { useTaskActions } from '@Hooks/useTaskActions';
import type { ScreenProps } from '@Types/navigation';

import { ClosedTaskBanner } from './Components/ClosedTaskBanner';
import { TaskFields } from './Components/TaskFields';
import { TaskHeading } from './Components/TaskHeading';

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactNode {
  const task = useTask(route.params.taskId);
  const { updateTask } = useTaskActions();
  useCloseWhenDeleted(task);
  if (!task) return null;
  const isActionable = isTaskActionable(task);

  return (
    <Screen
      title={CATEGORIES.task.label}
      captureButton="header"
      actions={
        <IconButton
          icon={task.flagged ? 'flag' : 'flag-outline'}
          color={task.flagged ? 'warning' : 'text'}
          label={task.flagged ? 'Remove flag' : 'Flag'}
          onPress={() => updateTask(task.id, { flagged: !task.flagged })}
        />
      }
      footer={isActionable && <TaskFocusRow task={task} />}
    >
      <ScreenScrollView key={task.id} gap={SPACING.md}>
        <ClosedTaskBanner task={task} />
        <TaskHeading task={task} />

        {task.status === 'done' && <TaskFocusRow task={task} />}

        <TaskFields task={task} />
        <HandwritingSection taskId={task.id} />
      </ScreenScrollView>
    </Screen>
  );
}
