import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@Components/Base/Icon';
import { ProgressRing } from '@Components/Base/ProgressRing';
import { NameInput } from '@Components/Form/NameInput';
import { NotesInput } from '@Components/Form/NotesInput';
import { DetailHeading } from '@Components/Layout/DetailHeading';
import { useProjectActions } from '@Components/Projects/useProjectActions';
import { CATEGORIES } from '@Constants/categories';
import { SPACING } from '@Constants/theme';
import { describeProgress } from '@Domain/Projects/describeProject';
import { validateProjectTitle } from '@Domain/Projects/projectCommands';
import { calculateProgress, type ProjectSummary } from '@Domain/Projects/projectSummary';
import { useRecords } from '@Hooks/useRecords';

import { ProjectChips } from './ProjectChips';

export function ProjectHeading({ summary }: { summary: ProjectSummary }): ReactNode {
  const { project } = summary;
  const projects = useRecords((records) => records.projects);
  const { updateFields } = useProjectActions(project);
  return (
    <>
      <DetailHeading
        leading={
          <ProgressRing
            progress={calculateProgress(summary)}
            size={56}
            strokeWidth={6}
            color="accentText"
          >
            <Icon name={CATEGORIES.project.icon} color="accentText" />
          </ProgressRing>
        }
        subtitle={describeProgress(summary)}
      >
        <NameInput
          name={project.title}
          validateName={(title) => validateProjectTitle(title, projects, project.id)}
          onSave={(title) => updateFields({ title })}
        />
      </DetailHeading>
      <ProjectChips project={project} />
      <View style={styles.notes}>
        <NotesInput notes={project.notes} onSave={(notes) => updateFields({ notes })} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ notes: { marginTop: SPACING.md } });
