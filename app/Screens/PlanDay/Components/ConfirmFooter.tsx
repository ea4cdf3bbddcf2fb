import type { ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import type { LabeledAction } from '@Components/Base/TextButton';
import { formatCount } from '@Domain/Text/formatCount';

import type { ConfirmationState, PlanConfirmation } from '../hooks/usePlanConfirmation';
import type { PlanReview } from '../hooks/usePlanReview';

const WARNINGS: Partial<Record<ConfirmationState['status'], string>> = {
  outdated: 'Your day just changed, so nothing was scheduled. Check the new times.',
  calendarUnavailable:
    'Your calendar couldn’t be checked, so nothing was scheduled. Confirm again to go ahead.',
};

interface ConfirmFooterProps {
  review: PlanReview;
  confirmation: PlanConfirmation;
  /** Offered instead of Confirm if no task fits. */
  nextDayAction: LabeledAction;
}

export function ConfirmFooter({
  review,
  confirmation: { state, confirmPlan },
  nextDayAction,
}: ConfirmFooterProps): ReactNode {
  if (review.plan.proposals.length === 0) return <Button {...nextDayAction} />;
  const acceptedCount = review.acceptedProposals.length;
  const warning = WARNINGS[state.status];
  return (
    <>
      <AppText
        aria-live="polite"
        variant={warning ? 'captionStrong' : 'caption'}
        color={warning ? 'warning' : 'textSecondary'}
        isCentered
      >
        {warning ?? 'Nothing is scheduled until you confirm.'}
      </AppText>
      <Button
        label={
          acceptedCount === 0 ? 'Choose a task' : `Confirm ${formatCount(acceptedCount, 'task')}`
        }
        disabled={acceptedCount === 0}
        isLoading={state.status === 'checking'}
        onPress={confirmPlan}
      />
    </>
  );
}
