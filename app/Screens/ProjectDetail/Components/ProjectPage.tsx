import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from '@Components/Base/IconButton';
import { InlineAddField } from '@Components/Capture/InlineAddField';
import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { Screen } from '@Components/Layout/Screen';
import { useProjectActions } from '@Components/Projects/useProjectActions';
import { TaskList } from '@Components/Tasks/TaskList';
import { isProjectOpen } from '@Domain/Projects/project';
import type { ProjectSummary } from '@Domain/Projects/projectSummary';

import { ProjectBanner } from './ProjectBanner';
import { ProjectHeading } from './ProjectHeading';
import { useCompletedSection } from '../hooks/useCompletedSection';
import { useOpenTaskSections } from '../hooks/useOpenTaskSections';

const STEPS_DRAWING: Drawing = {
  shapes: ['M30 112V98q0-4 4-4h24V78q0-4 4-4h24V58q0-4 4-4h26q4 0 4 4v54q0 4-4 4H34q-4 0-4-4z'],
  accentLines: ['M36 76q6-28 36-32', 'M64 36l9 8-7 9'],
  badgeIcon: 'flag',
};

export function ProjectPage({ summary }: { summary: ProjectSummary }): ReactNode {
  const { project } = summary;
  const addFieldRef = useRef<TextInput>(null);
  const { confirmDeletion } = useProjectActions(project);
  const openSections = useOpenTaskSections(summary);
  const { completedSection, loadNextPage } = useCompletedSection(summary);
  const isOpen = isProjectOpen(project);

  return (
    <Screen
      title="Project"
      actions={<IconButton icon="trash-outline" label="Delete project" onPress={confirmDeletion} />}
      footer={isOpen && <InlineAddField ref={addFieldRef} defaults={{ projectId: project.id }} />}
    >
      <TaskList
        sections={[...openSections, completedSection]}
        hasEditableHeader
        header={
          <>
            <ProjectHeading summary={summary} />
            <ProjectBanner summary={summary} onAddAction={() => addFieldRef.current?.focus()} />
          </>
        }
        emptyState={
          <EmptyState
            drawing={STEPS_DRAWING}
            title={isOpen ? 'One step at a time' : 'No tasks'}
            message={
              isOpen
                ? 'Start with something small that you could do right now.'
                : 'Reopen this project to add actions to it.'
            }
          />
        }
        onEndReached={loadNextPage}
      />
    </Screen>
  );
}
