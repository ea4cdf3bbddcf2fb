import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import { MetadataLine } from '@Components/Tasks/MetadataLine';
import { SPACING } from '@Constants/theme';
import type { ImportedTask } from '@Domain/Import/importedTask';
import { describeTask } from '@Domain/Tasks/describeTask';
import type { Task } from '@Domain/Tasks/task';
import { useDateFormatter, useToday } from '@Hooks/useTime';

export interface PreviewTask {
  /** The record as the import will store it. */
  task: Task;
  importedTask: ImportedTask;
  isNew: boolean;
}

export function PreviewTaskRow({ task, importedTask, isNew }: PreviewTask): ReactNode {
  const today = useToday();
  const dateFormatter = useDateFormatter();
  const { contextNames, hasUnsupportedSchedule } = importedTask;
  const parts = [
    ...(isNew ? [] : [{ text: 'Updated', color: 'routine' } as const]),
    ...(task.status === 'done' ? [{ text: 'Completed' }] : []),
    ...(hasUnsupportedSchedule ? [{ text: 'Check date', color: 'warning' } as const] : []),
    ...describeTask(task, { today, dateFormatter, projectTitle: undefined, contextNames }),
  ];
  return (
    <View accessible style={styles.row}>
      <View style={styles.labels}>
        <AppText numberOfLines={2}>{task.title}</AppText>
        <MetadataLine parts={parts} />
      </View>
      {task.flagged && <Icon name="flag" size={16} color="warning" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1 },
});
