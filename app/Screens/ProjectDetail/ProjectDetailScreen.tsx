import { useMemo, type ReactNode } from 'react';

import { useCloseWhenDeleted } from '@Hooks/useCloseWhenDeleted';
import { useProjectSummaries } from '@Hooks/useProjectSummaries';
import { useRecords } from '@Hooks/useRecords';
import type { ScreenProps } from '@Types/navigation';

import { ProjectPage } from './Components/ProjectPage';

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>): ReactNode {
  const project = useRecords((records) => records.projects.get(route.params.projectId));
  const [summary] = useProjectSummaries(useMemo(() => (project ? [project] : []), [project]));
  useCloseWhenDeleted(project);
  return summary && <ProjectPage key={summary.project.id} summary={summary} />;
}
