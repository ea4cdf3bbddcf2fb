import type { ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import { Icon } from '@Components/Base/Icon';
import { IconBadge } from '@Components/Base/IconBadge';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { REVIEW_STEPS, type ReviewStep } from '@Domain/Review/reviewProgress';
import { useReviewStatus } from '@Hooks/useReviewStatus';

import { STEP_DEFINITIONS } from '../stepDefinitions';
import { ReviewStatusCard } from './ReviewStatusCard';

interface ReviewChecklistProps {
  itemCounts: Record<ReviewStep, number>;
  onOpenStep: (step: ReviewStep) => void;
}

export function ReviewChecklist({ itemCounts, onOpenStep }: ReviewChecklistProps): ReactNode {
  const { pendingSteps, completedStepCount } = useReviewStatus();

  function renderRow(step: ReviewStep): ReactNode {
    const { label, icon, color, describeItemCount, emptyState } = STEP_DEFINITIONS[step];
    const subtitle =
      itemCounts[step] === 0 ? emptyState.title : describeItemCount(itemCounts[step]);
    const isDone = !pendingSteps.includes(step);
    return (
      <ListRow
        key={step}
        title={label}
        subtitle={subtitle}
        aria-label={`${label}, ${isDone ? 'Done' : subtitle}`}
        leading={<IconBadge icon={icon} color={color} />}
        trailing={isDone ? <Icon name="checkmark-circle" size={24} color="routine" /> : undefined}
        onPress={() => onOpenStep(step)}
      />
    );
  }

  return (
    <Screen
      title="Weekly Review"
      footer={
        <Button
          label={completedStepCount > 0 ? 'Continue review' : 'Start review'}
          onPress={() => onOpenStep(pendingSteps[0] ?? REVIEW_STEPS[0])}
        />
      }
    >
      <ScreenScrollView>
        <ReviewStatusCard />
        <ListGroup>{REVIEW_STEPS.map(renderRow)}</ListGroup>
        <AppText variant="caption" color="textSecondary" isCentered>
          Stop any time. Your progress is kept for a week.
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
