import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@Components/Base/Icon';
import { TextButton } from '@Components/Base/TextButton';
import { GrowingTextInput } from '@Components/Form/GrowingTextInput';
import { SPACING } from '@Constants/theme';
import { useRuntime } from '@Contexts/RuntimeContext';
import { addChecklistItems, validateChecklistText } from '@Domain/Tasks/checklistCommands';
import { useAutosavedText } from '@Hooks/useAutosavedText';
import { useCommand } from '@Hooks/useCommand';
import { getTask } from '@Store/getTask';

interface NewChecklistItemRowProps {
  taskId: string;
  autoFocus: boolean;
}

/** Adds the typed text on Return, which keeps the focus, and when the user leaves the field. */
export function NewChecklistItemRow({ taskId, autoFocus }: NewChecklistItemRowProps): ReactNode {
  const runtime = useRuntime();
  const executeCommand = useCommand();

  function addItems(text: string, isEditingFinished: boolean): boolean {
    if (!isEditingFinished || validateChecklistText(text) !== undefined) return false;
    const commit = executeCommand((_records, commandContext) => {
      const task = getTask(runtime, taskId);
      return task ? addChecklistItems(task, text, commandContext) : [];
    });
    return commit !== undefined;
  }

  const { value, onChangeText, onBlur: finishEditing } = useAutosavedText('', addItems);
  return (
    <View style={styles.row}>
      <Icon name="add" color="accentText" />
      <View style={styles.field}>
        <GrowingTextInput
          aria-label="New step"
          placeholder="Add a step"
          autoFocus={autoFocus}
          value={value}
          errorMessage={validateChecklistText(value)}
          returnKeyType="next"
          submitBehavior={value === '' ? 'blurAndSubmit' : 'submit'}
          style={styles.input}
          onChangeText={onChangeText}
          onBlur={finishEditing}
          onSubmitEditing={finishEditing}
        />
      </View>
      {value !== '' && <TextButton label="Add" aria-label="Add step" onPress={finishEditing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: 14 },
  field: { flex: 1 },
  input: { paddingTop: 14, paddingBottom: 14 },
});
