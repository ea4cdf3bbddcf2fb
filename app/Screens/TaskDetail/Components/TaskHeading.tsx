import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotesInput } from '@Components/Form/NotesInput';
import { Checkbox } from '@Components/Tasks/Checkbox';
import { hasCheckbox, StatusIcon } from '@Components/Tasks/StatusIcon';
import { TaskTitleInput } from '@Components/Tasks/TaskTitleInput';
import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { isTaskOpen, type Task } from '@Domain/Tasks/task';
import { useTaskActions } from '@Hooks/useTaskActions';

export function TaskHeading({ task }: { task: Task }): ReactNode {
  const { haptics } = useServices();
  const { completeTask, reopenTask, updateTask } = useTaskActions();
  const isOpen = isTaskOpen(task);

  function toggleCompletion(): void {
    haptics.playImpact();
    if (isOpen) completeTask(task);
    else reopenTask(task);
  }

  return (
    <View style={styles.row}>
      {hasCheckbox(task) ? (
        <Checkbox
          label={isOpen ? 'Complete task' : 'Reopen task'}
          isChecked={task.status === 'done'}
          color="accentText"
          onPress={toggleCompletion}
        />
      ) : (
        <StatusIcon task={task} />
      )}
      <View style={styles.inputs}>
        <TaskTitleInput task={task} />
        <NotesInput
          notes={task.notes}
          onSave={(notes) => updateTask(task.id, { notes }) !== undefined}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginLeft: -SPACING.sm },
  inputs: { flex: 1, gap: SPACING.sm, paddingTop: SPACING.sm },
});
