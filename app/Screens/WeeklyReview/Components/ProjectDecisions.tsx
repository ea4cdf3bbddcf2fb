import type { ReactNode } from 'react';

import { Chip } from '@Components/Base/Chip';
import { TextPromptSheet } from '@Components/Pickers/TextPromptSheet';
import { useProjectActions } from '@Components/Projects/useProjectActions';
import { RowChips } from '@Components/Tasks/RowChips';
import { useSheet } from '@Contexts/SheetContext';
import type { Project } from '@Domain/Projects/project';
import { addTask } from '@Domain/Tasks/addTask';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { useCommand } from '@Hooks/useCommand';

export function ProjectDecisions({ project }: { project: Project }): ReactNode {
  const { showSheet } = useSheet();
  const executeCommand = useCommand();
  const { changeStatus } = useProjectActions(project);

  function addNextAction(title: string): boolean {
    const commit = executeCommand(
      (records, commandContext) =>
        addTask({ title, status: 'next', projectId: project.id }, records, commandContext),
      `Added ${quoteTitle(title)}`,
    );
    return commit !== undefined;
  }

  const nextActionSheet = (
    <TextPromptSheet
      title={project.title}
      label="Next action"
      placeholder="Something you could start right now"
      submitLabel="Add action"
      validateText={(text) => (text.trim() === '' ? 'Enter the next thing to do.' : undefined)}
      onSubmit={addNextAction}
    />
  );

  return (
    <RowChips>
      <Chip
        label="Add action"
        aria-label={`Add action: ${project.title}`}
        tint="accentText"
        onPress={() => showSheet(nextActionSheet)}
      />
      <Chip
        label="Hold"
        aria-label={`Hold: ${project.title}`}
        tint="warning"
        onPress={() => changeStatus('onHold')}
      />
      <Chip
        label="Complete"
        aria-label={`Complete: ${project.title}`}
        tint="routine"
        onPress={() => changeStatus('completed')}
      />
    </RowChips>
  );
}
