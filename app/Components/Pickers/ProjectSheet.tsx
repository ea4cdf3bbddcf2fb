import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { NewProjectSheet } from '@Components/Projects/NewProjectSheet';
import { CATEGORIES } from '@Constants/categories';
import { useSheet } from '@Contexts/SheetContext';
import { selectOpenProjects } from '@Domain/Projects/selectOpenProjects';
import { useProjectLimitGate } from '@Hooks/useProjectLimitGate';
import { useRecords } from '@Hooks/useRecords';

import { OptionSheet } from './OptionSheet';

interface ProjectSheetProps {
  selectedProjectId?: string;
  onSelect: (projectId: string | undefined) => void;
}

export function ProjectSheet({ selectedProjectId, onSelect }: ProjectSheetProps): ReactNode {
  const projects = selectOpenProjects(useRecords((records) => records.projects));
  const { showSheet, closeSheet } = useSheet();
  const requireProjectSlot = useProjectLimitGate();

  function promptForTitle(): void {
    closeSheet();
    showSheet(<NewProjectSheet onCreated={onSelect} />);
  }

  return (
    <>
      <OptionSheet<string | undefined>
        title="Project"

        options={[
          { value: undefined, label: 'No project', icon: 'remove-circle-outline' },
          ...projects.map((project) => ({
            ...CATEGORIES.project,
            value: project.id,
            label: project.title,
            description: project.status === 'onHold' ? 'On hold' : undefined,
          })),
        ]}
        selectedValue={selectedProjectId}
        onSelect={onSelect}
      />
      <Button
        label="New project"
        icon="add"
        variant="secondary"
        onPress={() => requireProjectSlot(promptForTitle)}
      />
    </>
  );
}
