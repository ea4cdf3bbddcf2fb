import type { ReactNode } from 'react';

import { TextPromptSheet } from '@Components/Pickers/TextPromptSheet';
import { addProject, validateProjectTitle } from '@Domain/Projects/projectCommands';
import { useCommand } from '@Hooks/useCommand';
import { useRecords } from '@Hooks/useRecords';

/** Open it through `useProjectLimitGate`. */
export function NewProjectSheet({
  onCreated,
}: {
  onCreated: (projectId: string) => void;
}): ReactNode {
  const executeCommand = useCommand();
  const projects = useRecords((records) => records.projects);

  function createProject(title: string): boolean {
    const commit = executeCommand((records, commandContext) =>
      addProject({ title, firstAction: '', isSequential: false }, records, commandContext),
    );
    const project = commit?.changes[0]?.record;
    if (project) onCreated(project.id);
    return project !== undefined;
  }

  return (
    <TextPromptSheet
      title="New project"
      label="Name"
      placeholder="What does done look like?"
      submitLabel="Create project"
      validateText={(title) => validateProjectTitle(title, projects)}
      onSubmit={createProject}
    />
  );
}
