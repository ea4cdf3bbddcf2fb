import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Banner } from '@Components/Feedback/Banner';
import { StatTiles } from '@Components/Feedback/StatTiles';
import { SPACING } from '@Constants/theme';
import type { ImportSummary, SkipReason } from '@Domain/Import/summarizeImport';
import { FREE_ACTIVE_PROJECT_LIMIT } from '@Domain/Subscription/projectLimit';
import { formatCount } from '@Domain/Text/formatCount';

const SKIP_LABELS: Record<SkipReason, string> = {
  unchanged: 'already in Daybraid',
  closed: 'done or deleted in Daybraid',
  completed: 'completed',
  deleted: 'deleted or canceled',
  notTask: 'that aren’t tasks',
  empty: 'without any text',
  outOfRange: 'with notes over the length limit or an impossible date',
};

function describeSkipped({ skippedCountsByReason }: ImportSummary): string {
  const parts = Object.entries(skippedCountsByReason).map(([reason, count]) => {
    const label = SKIP_LABELS[reason as SkipReason];
    return formatCount(count, label, label);
  });
  return `Skipped: ${parts.join(', ')}.`;
}

export function PreviewSummary({ summary }: { summary: ImportSummary }): ReactNode {
  const {
    createdCount,
    updatedCount,
    skippedCount,
    overLimitProjectCount,
    unsupportedScheduleCount,
  } = summary;
  return (
    <View style={styles.container}>
      <StatTiles
        stats={[
          { label: 'New', value: createdCount, color: 'accentText' },
          {
            label: 'Updated',
            value: updatedCount,
            color: updatedCount > 0 ? 'routine' : undefined,
          },
          { label: 'Skipped', value: skippedCount },
        ]}
      />
      {skippedCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {describeSkipped(summary)}
        </AppText>
      )}
      {overLimitProjectCount > 0 && (
        <Banner
          icon="pause-circle"
          title={`${formatCount(overLimitProjectCount, 'list arrives', 'lists arrive')} on hold`}
          message={`The free plan has ${FREE_ACTIVE_PROJECT_LIMIT} active projects. Every task is kept, and due dates still show on Today.`}
        />
      )}
      {unsupportedScheduleCount > 0 && (
        <Banner
          icon="calendar"
          title={`${formatCount(unsupportedScheduleCount, 'date or repeat', 'dates or repeats')} to check`}
          message="Daybraid has no exact match. The original is kept in the task’s notes."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md } });
