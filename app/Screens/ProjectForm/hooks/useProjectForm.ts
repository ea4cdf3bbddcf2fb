import { useState } from 'react';

import {
  addProject,
  validateProjectTitle,
  type ProjectDraft,
} from '@Domain/Projects/projectCommands';
import { useCommand } from '@Hooks/useCommand';
import { useDiscardConfirmation } from '@Hooks/useDiscardConfirmation';
import { useProjectLimitGate } from '@Hooks/useProjectLimitGate';
import { useRecords } from '@Hooks/useRecords';
import { useSingleSubmit } from '@Hooks/useSingleSubmit';

interface ProjectForm {
  draft: ProjectDraft;
  titleError: string | undefined;
  updateDraft: (patch: Partial<ProjectDraft>) => void;
  submitDraft: () => void;
}

export function useProjectForm(
  areaId: string | undefined,
  onCreated: (projectId: string) => void,
): ProjectForm {
  const executeCommand = useCommand();
  const requireProjectSlot = useProjectLimitGate();
  const projects = useRecords((records) => records.projects);
  const [draft, setDraft] = useState<ProjectDraft>({
    title: '',
    firstAction: '',
    isSequential: false,
    areaId,
  });
  const [titleError, setTitleError] = useState<string>();
  const markSaved = useDiscardConfirmation(`${draft.title}${draft.firstAction}`.trim() !== '');

  const saveProject = useSingleSubmit(() => {
    const commit = executeCommand(
      (records, commandContext) => addProject(draft, records, commandContext),
      'Project created',
    );
    const project = commit?.changes.find((change) => change.type === 'project')?.record;
    if (!project) return false;
    markSaved();
    onCreated(project.id);
    return true;
  });

  return {
    draft,
    titleError,
    updateDraft(patch) {
      setDraft((currentDraft) => ({ ...currentDraft, ...patch }));
      if (patch.title !== undefined) setTitleError(undefined);
    },
    submitDraft() {
      const errorMessage = validateProjectTitle(draft.title, projects);
      setTitleError(errorMessage);
      // Capture or sync can take the last free slot while the form is open.
      if (errorMessage === undefined) requireProjectSlot(saveProject);
    },
  };
}
