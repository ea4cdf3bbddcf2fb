import type { ReactNode } from 'react';

import { EmptyState } from '@Components/Feedback/EmptyState';
import { GroupedList, type ListSection } from '@Components/Layout/GroupedList';
import { ProjectRow } from '@Components/Projects/ProjectRow';
import {
  isClosedWithOpenTasks,
  needsNextAction,
  type ProjectSummary,
} from '@Domain/Projects/projectSummary';

import { STEP_DEFINITIONS } from '../stepDefinitions';
import { ProjectDecisions } from './ProjectDecisions';
import { StepHeading } from './StepHeading';

function createSection(title: string, items: ProjectSummary[]): ListSection<ProjectSummary> {
  return { key: title, header: { title, detail: String(items.length) }, items };
}

export function ProjectsStep({ summaries }: { summaries: readonly ProjectSummary[] }): ReactNode {
  return (
    <GroupedList
      sections={[
        createSection('Stuck', summaries.filter(needsNextAction)),
        createSection('Finished, with loose ends', summaries.filter(isClosedWithOpenTasks)),
        createSection(
          'Moving',
          summaries.filter(({ project, nextAction }) => project.status === 'active' && nextAction),
        ),
        createSection(
          'On hold',
          summaries.filter(({ project }) => project.status === 'onHold'),
        ),
      ]}
      getItemKey={(summary) => summary.project.id}
      renderItem={(summary) => (
        <>
          <ProjectRow {...summary} />
          {needsNextAction(summary) && <ProjectDecisions project={summary.project} />}
        </>
      )}
      header={<StepHeading step="projects" />}
      emptyState={<EmptyState {...STEP_DEFINITIONS.projects.emptyState} />}
    />
  );
}
