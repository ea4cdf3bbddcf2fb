import type { ReactNode } from 'react';

import { PropertyRow } from '@Components/Form/PropertyRow';
import { ProjectSheet } from '@Components/Pickers/ProjectSheet';
import { useRecords } from '@Hooks/useRecords';

interface ProjectFieldProps {
  projectId: string | undefined;
  onChange: (projectId: string | undefined) => void;
}

export function ProjectField({ projectId, onChange }: ProjectFieldProps): ReactNode {
  const project = useRecords(({ projects }) =>
    projectId === undefined ? undefined : projects.get(projectId),
  );
  return (
    <PropertyRow
      title="Project"
      icon="folder-outline"
      value={project?.title}
      sheet={<ProjectSheet selectedProjectId={project?.id} onSelect={onChange} />}
    />
  );
}
