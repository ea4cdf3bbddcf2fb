import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@Components/Base/Button';
import { CalendarAccessBanner } from '@Components/Calendar/CalendarAccessBanner';

import { OptionalProposals } from './OptionalProposals';
import { PlanSummary } from './PlanSummary';
import { PlanTimeline } from './PlanTimeline';
import { UnplacedTasks } from './UnplacedTasks';
import type { PlanReview } from '../hooks/usePlanReview';

export function PlanReviewContent({ review }: { review: PlanReview }): ReactNode {
  return (
    <>
      <CalendarAccessBanner
        status={review.calendarStatus}
        message="The planner can’t see your appointments, so these times may clash."
      />
      <PlanSummary review={review} />
      <PlanTimeline review={review} />
      {review.replaceRejectedProposals && (
        <Button
          label="Suggest others instead"
          icon="shuffle"
          variant="secondary"
          isCompact
          onPress={review.replaceRejectedProposals}
        />
      )}
      <View>
        <OptionalProposals review={review} />
        <UnplacedTasks review={review} />
      </View>
    </>
  );
}
