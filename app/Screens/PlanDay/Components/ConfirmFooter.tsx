import type { ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import type { LabeledAction } from '@Components/Base/TextButton';
import { COMPACT_FONT_SCALE } from '@Constants/theme';
import { formatCount } from '@Domain/Text/formatCount';
import { useAnnouncement } from '@Hooks/useAnnouncement';

import {
  usePlanConfirmation,
  type ConfirmationStatus,
  type ConfirmedPlan,
} from '../hooks/usePlanConfirmation';
import type { PlanReview } from '../hooks/usePlanReview';

const WARNINGS: Partial<Record<ConfirmationStatus, string>> = {
  outdated: 'Your day just changed, so nothing was scheduled. Check the new times.',
  calendarUnavailable:
    'Your calendar couldn’t be checked, so nothing was scheduled. Confirm again to go ahead.',
};

interface ConfirmFooterProps {
  review: PlanReview;
  onConfirmed: (confirmedPlan: ConfirmedPlan) => void;
  /** Offered instead of Confirm if no task fits. */
  nextDayAction: LabeledAction;
}

export function ConfirmFooter({
  review,
  onConfirmed,
  nextDayAction,
}: ConfirmFooterProps): ReactNode {
  const { status, confirmPlan } = usePlanConfirmation(review, onConfirmed);
  const warning = WARNINGS[status];
  useAnnouncement(warning);
  if (review.plan.proposals.length === 0) return <Button {...nextDayAction} />;
  const acceptedCount = review.acceptedProposals.length;
  return (
    <>
      <AppText
        variant={warning ? 'captionStrong' : 'caption'}
        color={warning ? 'warning' : 'textSecondary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        isCentered
      >
        {warning ?? 'Nothing is scheduled until you confirm.'}
      </AppText>
      <Button
        label={
          acceptedCount === 0 ? 'Choose a task' : `Confirm ${formatCount(acceptedCount, 'task')}`
        }
        disabled={acceptedCount === 0}
        isLoading={status === 'checking'}
        onPress={confirmPlan}
      />
    </>
  );
}
