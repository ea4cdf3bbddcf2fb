import type { LabeledAction } from '@Components/Base/TextButton';
import { TextPromptSheet } from '@Components/Pickers/TextPromptSheet';
import { STATUS_LIST_TITLES } from '@Constants/taskLists';
import { useSheet } from '@Contexts/SheetContext';
import { addTask } from '@Domain/Tasks/addTask';
import type { OpenTaskStatus } from '@Domain/Tasks/task';
import { setTaskStatus } from '@Domain/Tasks/taskCommands';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { useCommand } from '@Hooks/useCommand';

/** Returns the action that asks for a title and adds a task with `status`. */
export function useAddAction(status: OpenTaskStatus, placeholder: string): LabeledAction {
  const { showSheet } = useSheet();
  const executeCommand = useCommand();
  const label = `Add to ${STATUS_LIST_TITLES[status]}`;

  function saveTask(title: string): boolean {
    const commit = executeCommand(
      (records, commandContext) => {
        const [{ record }] = addTask({ title }, records, commandContext);
        return setTaskStatus(record, status, commandContext.now);
      },
      `Added ${quoteTitle(title)}`,
    );
    return commit !== undefined;
  }

  function promptForTitle(): void {
    showSheet(
      <TextPromptSheet
        title={label}
        label="Title"
        placeholder={placeholder}
        submitLabel="Add"
        validateText={(title) => (title.trim() === '' ? 'Enter a title.' : undefined)}
        onSubmit={saveTask}
      />,
    );
  }

  return { label, onPress: promptForTitle };
}
