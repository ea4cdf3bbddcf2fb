import { useMemo, type ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { selectActiveProjects } from '@Domain/Projects/selectOpenProjects';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useProjectSummaries } from '@Hooks/useProjectSummaries';
import { useRecords } from '@Hooks/useRecords';

import { NewProjectRow } from './NewProjectRow';
import { ProjectRow } from './ProjectRow';

const MAX_ROW_COUNT = 3;

/** The first active projects, for Browse. */
export function ProjectsSection(): ReactNode {
  const navigation = useAppNavigation();
  const projects = useRecords((records) => records.projects);
  const activeProjects = useMemo(() => selectActiveProjects(projects), [projects]);
  const listedProjects = useMemo(() => activeProjects.slice(0, MAX_ROW_COUNT), [activeProjects]);
  const summaries = useProjectSummaries(listedProjects);
  return (
    <>
      <SectionHeader
        title="Projects"
        detail={activeProjects.length > 0 ? `${activeProjects.length} active` : undefined}
        action={{ label: 'See all', onPress: () => navigation.navigate('Projects') }}
      />
      <ListGroup>
        {summaries.map((summary) => (
          <ProjectRow key={summary.project.id} {...summary} />
        ))}
        {summaries.length < MAX_ROW_COUNT && <NewProjectRow />}
      </ListGroup>
    </>
  );
}
