import type { ReactNode } from 'react';

import { CATEGORIES } from '@Constants/categories';
import { selectOpenProjects } from '@Domain/Projects/selectOpenProjects';
import { useRecords } from '@Hooks/useRecords';

import { OptionSheet } from './OptionSheet';

interface ProjectSheetProps {
  selectedProjectId?: string;
  onSelect: (projectId: string | undefined) => void;
}

export function ProjectSheet({ selectedProjectId, onSelect }: ProjectSheetProps): ReactNode {
  const projects = selectOpenProjects(useRecords((records) => records.projects));
  return (
    <OptionSheet<string | undefined>
      title="Project"
      subtitle={projects.length === 0 ? 'Start one by typing +name when you capture.' : undefined}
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
  );
}
