import type { ReactNode } from 'react';

import { GrowingTextInput } from '@Components/Form/GrowingTextInput';
import { MAX_TITLE_LENGTH } from '@Constants/limits';
import type { Task } from '@Domain/Tasks/task';
import { updateTask } from '@Domain/Tasks/taskCommands';
import { normalizeTaskText } from '@Domain/Tasks/taskText';
import { collapseWhitespace } from '@Domain/Text/collapseWhitespace';
import { useAutosavedText } from '@Hooks/useAutosavedText';
import { useTaskActions } from '@Hooks/useTaskActions';

/** Saves as the user types. A blank title keeps the stored one. */
export function TaskTitleInput({ task }: { task: Task }): ReactNode {
  const { executeTaskCommand } = useTaskActions();

  function saveTitle(text: string, isEditingFinished: boolean): boolean {
    const title = collapseWhitespace(text);
    if (title === '') return true;
    // The excess moves to the notes, which must happen only once.
    if (title.length > MAX_TITLE_LENGTH && !isEditingFinished) return false;
    const commit = executeTaskCommand(task.id, (current) =>
      updateTask(current, normalizeTaskText({ title, notes: current.notes })),
    );
    return commit !== undefined;
  }

  const inputProps = useAutosavedText(task.title, saveTitle);
  return (
    <GrowingTextInput
      aria-label="Title"
      variant="title"
      placeholder={task.title}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      errorMessage={
        inputProps.value.length > MAX_TITLE_LENGTH
          ? 'The title is full. The rest will move to the notes.'
          : undefined
      }
      {...inputProps}
    />
  );
}
