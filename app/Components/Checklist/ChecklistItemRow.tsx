import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@Components/Base/IconButton';
import { GrowingTextInput } from '@Components/Form/GrowingTextInput';
import { Checkbox } from '@Components/Tasks/Checkbox';
import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import {
  removeChecklistItem,
  updateChecklistItem,
  validateChecklistText,
} from '@Domain/Tasks/checklistCommands';
import type { ChecklistItem } from '@Domain/Tasks/task';
import { collapseWhitespace } from '@Domain/Text/collapseWhitespace';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { useAutosavedText } from '@Hooks/useAutosavedText';
import { useTaskActions } from '@Hooks/useTaskActions';

interface ChecklistItemRowProps {
  taskId: string;
  item: ChecklistItem;
}

/** Saves as the user types. A blank title keeps the stored one. */
export const ChecklistItemRow = memo(function ChecklistItemRow({
  taskId,
  item,
}: ChecklistItemRowProps): ReactNode {
  const { haptics } = useServices();
  const { executeTaskCommand } = useTaskActions();

  function saveItem(patch: Partial<ChecklistItem>): boolean {
    const commit = executeTaskCommand(taskId, (task) => updateChecklistItem(task, item.id, patch));
    return commit !== undefined;
  }

  function saveTitle(text: string): boolean {
    const title = collapseWhitespace(text);
    if (validateChecklistText(title) !== undefined) return false;
    return title === '' || saveItem({ title });
  }

  function toggleCompletion(): void {
    haptics.playSelection();
    saveItem({ isCompleted: !item.isCompleted });
  }

  function removeItem(): void {
    executeTaskCommand(
      taskId,
      (task) => removeChecklistItem(task, item.id),
      `Removed ${quoteTitle(item.title)}`,
    );
  }

  const inputProps = useAutosavedText(item.title, saveTitle);
  return (
    <View style={styles.row}>
      <Checkbox
        label={item.title}
        isChecked={item.isCompleted}
        size={20}
        onPress={toggleCompletion}
      />
      <View style={styles.title}>
        <GrowingTextInput
          aria-label={`Edit step ${item.title}`}
          color={item.isCompleted ? 'textSecondary' : 'text'}
          placeholder={item.title}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          errorMessage={validateChecklistText(collapseWhitespace(inputProps.value))}
          {...inputProps}
        />
      </View>
      <IconButton
        icon="close"
        label={`Remove step ${item.title}`}
        color="textSecondary"
        backgroundColor="none"
        onPress={removeItem}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 2 },
  title: { flex: 1, paddingVertical: SPACING.md },
});
