import type { ReactNode } from 'react';

import { Banner } from '@Components/Feedback/Banner';
import { CATEGORIES } from '@Constants/categories';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRecords } from '@Hooks/useRecords';
import { useReviewStatus } from '@Hooks/useReviewStatus';
import { useToday } from '@Hooks/useTime';

/** Renders only on the review day, so that a skipped review does not stay on Today all week. */
export function ReviewDueBanner(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { dueDate, completedStepCount } = useReviewStatus();
  const hasTasks = useRecords((records) => records.tasks.size > 0);
  if (dueDate !== today || !hasTasks) return null;
  return (
    <Banner
      {...CATEGORIES.review}
      title="It’s your weekly review day"
      action={{
        label: completedStepCount > 0 ? 'Continue' : 'Start',
        onPress: () => navigation.navigate('WeeklyReview'),
      }}
    />
  );
}
