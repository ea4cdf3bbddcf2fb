import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { IconButton } from '@Components/Base/IconButton';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { Checkbox } from '@Components/Tasks/Checkbox';
import { SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { describeFocusedTime } from '@Domain/Focus/describeFocus';
import { getTaskProject } from '@Domain/Tasks/availability';
import { isTaskOpen, type Task } from '@Domain/Tasks/task';
import { useTaskFocusedMin } from '@Hooks/useFocusStats';
import { useRecords } from '@Hooks/useRecords';
import { useTask } from '@Hooks/useTask';
import { useTaskActions } from '@Hooks/useTaskActions';

import { FocusTaskSheet } from './FocusTaskSheet';

function SelectedTask({ task, children }: { task: Task; children: ReactNode }): ReactNode {
  const { completeTask, reopenTask } = useTaskActions();
  const project = useRecords(({ projects }) => getTaskProject(task, projects));
  const focusedTime = describeFocusedTime(useTaskFocusedMin(task.id), task.estimateMin);
  const isOpen = isTaskOpen(task);
  return (
    <Card style={styles.card}>
      <Checkbox
        label={`${isOpen ? 'Complete' : 'Reopen'} ${task.title}`}
        isChecked={!isOpen}
        onPress={() => (isOpen ? completeTask(task) : reopenTask(task))}
      />
      <View style={styles.labels}>
        <AppText numberOfLines={2} color={isOpen ? 'text' : 'textSecondary'}>
          {task.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {project ? `${focusedTime} · ${project.title}` : focusedTime}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

interface FocusTaskCardProps {
  taskId: string | undefined;
  /** Omit if the task cannot be changed. */
  onChangeTask?: (taskId: string | undefined) => void;
}

export function FocusTaskCard({ taskId, onChangeTask }: FocusTaskCardProps): ReactNode {
  const { showSheet } = useSheet();
  const task = useTask(taskId);
  const openTaskSheet =
    onChangeTask &&
    (() => showSheet(<FocusTaskSheet selectedTaskId={taskId} onSelect={onChangeTask} />));

  if (task && task.status !== 'trashed') {
    return (
      <SelectedTask task={task}>
        {openTaskSheet && (
          <IconButton
            icon="swap-horizontal"
            label="Change task"
            color="textSecondary"
            backgroundColor="none"
            onPress={openTaskSheet}
          />
        )}
      </SelectedTask>
    );
  }
  if (!openTaskSheet) return null;
  return (
    <ListGroup>
      <ListRow
        title="Choose a task"
        subtitle="Optional"
        icon="checkmark-circle-outline"
        onPress={openTaskSheet}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
  },
  labels: { flex: 1, paddingHorizontal: 2, paddingVertical: 3 },
});
