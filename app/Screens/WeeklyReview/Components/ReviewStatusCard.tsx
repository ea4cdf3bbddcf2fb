import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { ProgressRing } from '@Components/Base/ProgressRing';
import { CATEGORIES } from '@Constants/categories';
import { COMPACT_FONT_SCALE, SPACING } from '@Constants/theme';
import { REVIEW_STEPS } from '@Domain/Review/reviewProgress';
import { describeReviewDueDate } from '@Domain/Review/reviewSchedule';
import { toLocalDate } from '@Domain/Time/instant';
import { useReviewStatus } from '@Hooks/useReviewStatus';
import { useDateFormatter, useToday } from '@Hooks/useTime';

export function ReviewStatusCard(): ReactNode {
  const today = useToday();
  const dateFormatter = useDateFormatter();
  const { completedStepCount, dueDate, lastCompletedAt } = useReviewStatus();
  const { color } = CATEGORIES.review;
  return (
    <Card tint={color} style={styles.card}>
      <View style={styles.labels}>
        <AppText variant="captionStrong" color={color}>
          {describeReviewDueDate(dueDate, today, dateFormatter)}
        </AppText>
        <AppText variant="title">
          {completedStepCount > 0 ? 'Pick up where you left off' : 'Five steps to a clear head'}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {lastCompletedAt === undefined
            ? 'This is your first review'
            : `Last reviewed ${dateFormatter.formatInlineDate(toLocalDate(lastCompletedAt))}`}
        </AppText>
      </View>
      <ProgressRing
        progress={completedStepCount / REVIEW_STEPS.length}
        size={88}
        strokeWidth={8}
        color={color}
      >
        <AppText variant="title" color={color} isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {completedStepCount}/{REVIEW_STEPS.length}
        </AppText>
      </ProgressRing>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  labels: { flex: 1, gap: SPACING.xs },
});
