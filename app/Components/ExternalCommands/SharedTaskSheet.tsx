import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import { IconBadge } from '@Components/Base/IconBadge';
import { NotesInput } from '@Components/Form/NotesInput';
import { TaskTitleInput } from '@Components/Tasks/TaskTitleInput';
import { CATEGORIES } from '@Constants/categories';
import { RADII, SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { createStyles } from '@Hooks/createStyles';
import { useTask } from '@Hooks/useTask';
import { useTaskActions } from '@Hooks/useTaskActions';

/** The capture sheet for a share. The task is already stored, and its text is not parsed for tokens. */
export function SharedTaskSheet({ taskId }: { taskId: string }): ReactNode {
  const styles = useStyles();
  const task = useTask(taskId);
  const { updateTask, trashTask } = useTaskActions();
  const { closeSheet } = useSheet();
  if (!task) return null;

  return (
    <>
      <View style={styles.row}>
        <IconBadge icon={CATEGORIES.inbox.icon} color={CATEGORIES.inbox.color} />
        <AppText role="heading" variant="bodyStrong" color={CATEGORIES.inbox.color}>
          Added to Inbox
        </AppText>
      </View>
      <TaskTitleInput task={task} />
      <View style={styles.notes}>
        <NotesInput
          notes={task.notes}
          onSave={(notes) => updateTask(taskId, { notes }) !== undefined}
        />
      </View>
      <View style={styles.row}>
        <Button
          label="Discard"
          variant="destructive"
          onPress={() => {
            if (trashTask(task)) closeSheet();
          }}
        />
        <Button label="Done" style={styles.doneButton} onPress={closeSheet} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  notes: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  doneButton: { flex: 1 },
}));
