import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { completeReviewStep, findNextStep, type ReviewStep } from '@Domain/Review/reviewProgress';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useCommand } from '@Hooks/useCommand';
import { useDoubleTapGuard } from '@Hooks/useDoubleTapGuard';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { useReviewStatus } from '@Hooks/useReviewStatus';

type ReviewPage = 'checklist' | ReviewStep | 'summary';

interface ReviewFlow {
  page: ReviewPage;
  showPage: (page: ReviewPage) => void;
  isLastStep: (step: ReviewStep) => boolean;
  /** Saves `step` as done, and shows the next pending step or the summary. */
  completeStep: (step: ReviewStep) => void;
  closeReview: () => void;
}

/** Every page has its main button at the same position, so the second tap of a double tap is ignored. */
export function useReviewFlow(): ReviewFlow {
  const navigation = useAppNavigation();
  const executeCommand = useCommand();
  const { pendingSteps } = useReviewStatus();
  const { recordTap, isDoubleTap } = useDoubleTapGuard();
  const [page, setPage] = useState<ReviewPage>('checklist');
  const isOnStep = page !== 'checklist' && page !== 'summary';
  useHardwareBack(useIsFocused() && isOnStep, () => setPage('checklist'));

  function showPage(newPage: ReviewPage): void {
    recordTap();
    setPage(newPage);
  }

  return {
    page,
    showPage,
    isLastStep: (step) => findNextStep(pendingSteps, step) === undefined,
    completeStep(step) {
      if (isDoubleTap()) return;
      const commit = executeCommand(({ reviewRuns }, commandContext) =>
        completeReviewStep(step, reviewRuns, commandContext),
      );
      if (commit) showPage(findNextStep(pendingSteps, step) ?? 'summary');
    },
    closeReview() {
      if (!isDoubleTap()) navigation.goBack();
    },
  };
}
