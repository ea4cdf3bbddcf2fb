import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { ProgressBar } from '@Components/Charts/ProgressBar';
import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { SPACING } from '@Constants/theme';
import { sumFocusedMin, type FocusDay } from '@Domain/Focus/focusStats';
import { formatDuration } from '@Domain/Time/formatDuration';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useRecords } from '@Hooks/useRecords';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';
import { loadProjectFocus } from '@Store/focusHistory';

const STOPWATCH_DRAWING: Drawing = {
  shapes: ['M72 46a38 38 0 1 0 0 76 38 38 0 1 0 0-76z'],
  lines: ['M62 32h20', 'M72 32v14', 'M38 50l7 7'],
  accentLines: ['M72 62v22l14 10'],
  badgeIcon: 'play',
};

export function ProjectBreakdown({ days }: { days: readonly FocusDay[] }): ReactNode {
  const projects = useRecords((records) => records.projects);
  const query = useCallback(
    (database: SqlDatabase) => loadProjectFocus(database, days, projects),
    [days, projects],
  );
  const projectTotals = useDatabaseQuery('task', query);
  const totalMin = sumFocusedMin(days);

  if (projectTotals.length === 0) {
    return (
      <EmptyState
        drawing={STOPWATCH_DRAWING}
        title="No focus time here"
        message="Run a session from the Timer tab to see where your minutes go."
      />
    );
  }
  return (
    <View>
      <SectionHeader title="By project" />
      <Card style={styles.card}>
        {projectTotals.map(({ project, focusedMin }) => (
          <View key={project?.id ?? ''} accessible style={styles.project}>
            <View style={styles.labels}>
              <AppText numberOfLines={2} style={styles.title}>
                {project?.title ?? 'No project'}
              </AppText>
              <AppText variant="callout" color="textSecondary" isTabular>
                {formatDuration(focusedMin)}
              </AppText>
            </View>
            <ProgressBar
              progress={focusedMin / totalMin}
              color={project ? 'focus' : 'textSecondary'}
            />
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  project: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  title: { flex: 1 },
});
