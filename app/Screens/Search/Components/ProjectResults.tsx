import { useState, type ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { CATEGORIES } from '@Constants/categories';
import type { Project } from '@Domain/Projects/project';
import { useAppNavigation } from '@Hooks/useAppNavigation';

const PREVIEW_COUNT = 3;

export function ProjectResults({ projects }: { projects: readonly Project[] }): ReactNode {
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleProjects = isExpanded ? projects : projects.slice(0, PREVIEW_COUNT);
  const expandAction = { label: 'Show all', onPress: () => setIsExpanded(true) };
  return (
    <>
      <SectionHeader
        title="Projects"
        icon={CATEGORIES.project.icon}
        action={visibleProjects.length < projects.length ? expandAction : undefined}
      />
      <ListGroup>
        {visibleProjects.map((project) => (
          <ListRow
            key={project.id}
            title={project.title}
            icon="folder-outline"
            onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
