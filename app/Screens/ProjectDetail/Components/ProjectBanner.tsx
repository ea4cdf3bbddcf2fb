import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@Components/Feedback/Banner';
import { useProjectActions } from '@Components/Projects/useProjectActions';
import { SPACING } from '@Constants/theme';
import { describeProjectStatus, PROJECT_STATUS_CATEGORIES } from '@Domain/Projects/describeProject';
import { calculateProgress, type ProjectSummary } from '@Domain/Projects/projectSummary';
import { useDateFormatter } from '@Hooks/useTime';

interface ProjectBannerProps {
  summary: ProjectSummary;
  onAddAction: () => void;
}

/** Explains why the project contributes no next action. Renders nothing otherwise. */
export function ProjectBanner({ summary, onAddAction }: ProjectBannerProps): ReactNode {
  const { project, nextAction } = summary;
  const dateFormatter = useDateFormatter();
  const { changeStatus } = useProjectActions(project);

  if (project.status !== 'active') {
    const isOnHold = project.status === 'onHold';
    return (
      <View style={styles.banners}>
        <Banner
          {...PROJECT_STATUS_CATEGORIES[project.status]}
          title={describeProjectStatus(project, dateFormatter)}
          message={isOnHold ? 'Hidden from Next Actions' : undefined}
          action={{ label: isOnHold ? 'Resume' : 'Reopen', onPress: () => changeStatus('active') }}
        />
      </View>
    );
  }
  if (nextAction) return null;
  return (
    <View style={styles.banners}>
      <Banner
        icon="flash"
        title="Needs a next action"
        message="What moves this forward?"
        action={{ label: 'Add one', onPress: onAddAction }}
      />
      {calculateProgress(summary) === 1 && (
        <Banner
          {...PROJECT_STATUS_CATEGORIES.completed}
          title="Every task is done"
          message="Is the project finished too?"
          action={{ label: 'Complete', onPress: () => changeStatus('completed') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: SPACING.sm, marginTop: SPACING.sm } });
