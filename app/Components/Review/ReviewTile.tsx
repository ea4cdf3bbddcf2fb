import type { ReactNode } from 'react';

import { FeatureTile } from '@Components/Base/FeatureTile';
import { CATEGORIES } from '@Constants/categories';
import { REVIEW_STEPS } from '@Domain/Review/reviewProgress';
import { describeReviewDueDate } from '@Domain/Review/reviewSchedule';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useReviewStatus } from '@Hooks/useReviewStatus';
import { useDateFormatter, useToday } from '@Hooks/useTime';

export function ReviewTile(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const dateFormatter = useDateFormatter();
  const { completedStepCount, dueDate } = useReviewStatus();
  return (
    <FeatureTile
      {...CATEGORIES.review}
      status={
        completedStepCount > 0
          ? `${completedStepCount} of ${REVIEW_STEPS.length} done`
          : describeReviewDueDate(dueDate, today, dateFormatter)
      }
      onPress={() => navigation.navigate('WeeklyReview')}
    />
  );
}
