import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { useDialog } from '@Contexts/DialogContext';
import { useRuntime } from '@Contexts/RuntimeContext';
import { readRoutineLogs } from '@Database/routineQueries';
import type { Routine } from '@Domain/Routines/routine';
import { archiveRoutine, deleteRoutine } from '@Domain/Routines/routineCommands';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { useRoutineActions } from '@Hooks/useRoutineActions';

export function RemovalActions({
  routine: { id, title, archived },
}: {
  routine: Routine;
}): ReactNode {
  const { database } = useRuntime();
  const showDialog = useDialog();
  const { executeRoutineCommand } = useRoutineActions();

  // Unlike a task, a deleted routine does not go to Trash.
  async function confirmDeletion(): Promise<void> {
    const action = await showDialog({
      title: `Delete ${quoteTitle(title)}?`,
      message: 'Its history and streaks are deleted with it.',
      actions: [{ value: 'delete', label: 'Delete', isDestructive: true }],
    });
    if (!action) return;
    executeRoutineCommand(
      id,
      (routine, { now }) => deleteRoutine(routine, readRoutineLogs(database, id), now),
      `Deleted ${quoteTitle(title)}`,
    );
  }

  return (
    <ListGroup>
      {!archived && (
        <ListRow
          title="Archive routine"
          subtitle="Pauses it and keeps its history"
          icon="archive-outline"
          trailing={null}
          onPress={() => executeRoutineCommand(id, archiveRoutine, `Archived ${quoteTitle(title)}`)}
        />
      )}
      <ListRow
        title="Delete routine"
        titleColor="danger"
        icon="trash-outline"
        iconColor="danger"
        trailing={null}
        onPress={confirmDeletion}
      />
    </ListGroup>
  );
}
