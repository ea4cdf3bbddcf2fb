import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import { ProgressRing } from '@Components/Base/ProgressRing';
import { Touchable } from '@Components/Base/Touchable';
import { SPACING } from '@Constants/theme';
import {
  describeProgress,
  describeProject,
  PROJECT_STATUS_CATEGORIES,
} from '@Domain/Projects/describeProject';
import { isProjectOpen, isProjectOverdue } from '@Domain/Projects/project';
import {
  calculateProgress,
  isClosedWithOpenTasks,
  needsNextAction,
  type ProjectSummary,
} from '@Domain/Projects/projectSummary';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useDateFormatter, useToday } from '@Hooks/useTime';

const INDICATOR_SIZE = 24;

/** Takes the summary's fields as props, so that it renders only when one of them changes. */
export const ProjectRow = memo(function ProjectRow(summary: ProjectSummary): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const dateFormatter = useDateFormatter();
  const { project } = summary;
  const { icon, color } = PROJECT_STATUS_CATEGORIES[project.status];
  const description = describeProject(summary, today, dateFormatter);
  const dueText =
    isProjectOpen(project) && project.due !== undefined
      ? `Due ${dateFormatter.formatInlineDate(project.due)}`
      : undefined;

  return (
    <Touchable
      aria-label={[project.title, description, dueText].filter(Boolean).join(', ')}
      accessibilityHint={describeProgress(summary)}
      style={styles.row}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    >
      {project.status === 'active' ? (
        <ProgressRing
          progress={calculateProgress(summary)}
          size={INDICATOR_SIZE}
          strokeWidth={4}
          color={color}
        />
      ) : (
        <Icon name={icon} size={INDICATOR_SIZE} color={color} />
      )}
      <View style={styles.labels}>
        <View style={styles.titleLine}>
          <AppText numberOfLines={2} style={styles.title}>
            {project.title}
          </AppText>
          {dueText !== undefined && (
            <AppText
              variant="caption"
              color={isProjectOverdue(project, today) ? 'danger' : 'textSecondary'}
            >
              {dueText}
            </AppText>
          )}
        </View>
        <AppText
          variant="caption"
          color={
            needsNextAction(summary) || isClosedWithOpenTasks(summary) ? 'warning' : 'textSecondary'
          }
          numberOfLines={1}
        >
          {description}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: 14 },
  labels: { flex: 1, paddingVertical: 9 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
