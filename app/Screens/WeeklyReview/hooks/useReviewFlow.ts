import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { completeReviewStep, findNextStep, type ReviewStep } from '@Domain/Review/reviewProgress';
import { useCommand } from '@Hooks/useCommand';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { useReviewStatus } from '@Hooks/useReviewStatus';

const DOUBLE_TAP_INTERVAL_MS = 350;

type ReviewPage = 'checklist' | ReviewStep | 'summary';

interface ReviewFlow {
  page: ReviewPage;
  showPage: (page: ReviewPage) => void;
  isLastStep: (step: ReviewStep) => boolean;
  /** Saves `step` as done, and shows the next pending step or the summary. */
  completeStep: (step: ReviewStep) => void;
}

export function useReviewFlow(): ReviewFlow {
  const executeCommand = useCommand();
  const { pendingSteps } = useReviewStatus();
  const [page, setPage] = useState<ReviewPage>('checklist');
  const hasJustChangedPage = useRef(false);
  const isOnStep = page !== 'checklist' && page !== 'summary';
  useHardwareBack(useIsFocused() && isOnStep, () => setPage('checklist'));

  // Each page has its main button at the same position, so a double tap would skip a step.
  function showPage(newPage: ReviewPage): void {
    hasJustChangedPage.current = true;
    setTimeout(() => (hasJustChangedPage.current = false), DOUBLE_TAP_INTERVAL_MS);
    setPage(newPage);
  }

  return {
    page,
    showPage,
    isLastStep: (step) => findNextStep(pendingSteps, step) === undefined,
    completeStep(step) {
      if (hasJustChangedPage.current) return;
      const commit = executeCommand(({ reviewRuns }, commandContext) =>
        completeReviewStep(step, reviewRuns, commandContext),
      );
      if (commit) showPage(findNextStep(pendingSteps, step) ?? 'summary');
    },
  };
}
