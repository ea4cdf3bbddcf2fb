import { useState, type ReactNode } from 'react';

import { IconButton } from '@Components/Base/IconButton';
import { EmptyState } from '@Components/Feedback/EmptyState';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { CalendarLoadingView } from '@Components/Planning/CalendarLoadingView';
import { DAY_END_DRAWING } from '@Components/Planning/drawings';
import { SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { addDays, type LocalDate } from '@Domain/Time/localDate';
import { useDateFormatter } from '@Hooks/useTime';
import { useUndo } from '@Hooks/useUndo';

import { ConfirmFooter } from './ConfirmFooter';
import { NoCandidatesState } from './NoCandidatesState';
import { PlanningSettingsSheet } from './PlanningSettingsSheet';
import { PlanReviewContent } from './PlanReviewContent';
import { PlanSuccess } from './PlanSuccess';
import type { ConfirmedPlan } from '../hooks/usePlanConfirmation';
import { usePlanReview } from '../hooks/usePlanReview';

interface PlanFlowProps {
  date: LocalDate;
  replanTaskIds: readonly string[] | undefined;
  onDateChange: (date: LocalDate) => void;
}

/** Review, confirmation and success for one date. */
export function PlanFlow({ date, replanTaskIds, onDateChange }: PlanFlowProps): ReactNode {
  const { showSheet } = useSheet();
  const { formatInlineDate, formatRelativeDate, formatTime } = useDateFormatter();
  const review = usePlanReview(date, replanTaskIds);
  const undoCommit = useUndo();
  const [confirmedPlan, setConfirmedPlan] = useState<ConfirmedPlan>();
  const title = replanTaskIds ? 'Replan' : 'Plan Your Day';
  const nextDate = addDays(date, 1);
  const nextDayAction = {
    label: `Plan ${formatInlineDate(nextDate)}`,
    onPress: () => onDateChange(nextDate),
  };

  function undoPlan({ commit }: ConfirmedPlan): void {
    undoCommit(commit);
    setConfirmedPlan(undefined);
  }

  if (confirmedPlan) {
    return (
      <PlanSuccess
        screenTitle={title}
        date={date}
        proposals={confirmedPlan.proposals}
        onUndo={() => undoPlan(confirmedPlan)}
      />
    );
  }
  return (
    <Screen
      title={title}
      subtitle={formatRelativeDate(date)}
      dismissButton="close"
      captureButton="header"
      actions={
        <IconButton
          icon="options-outline"
          label="Planning settings"
          onPress={() => showSheet(<PlanningSettingsSheet />)}
        />
      }
      footer={
        review.status === 'ready' && (
          <ConfirmFooter
            review={review}
            onConfirmed={setConfirmedPlan}
            nextDayAction={nextDayAction}
          />
        )
      }
    >
      <ScreenScrollView gap={SPACING.sm}>
        {review.status === 'loading' && <CalendarLoadingView />}
        {review.status === 'dayEnded' && (
          <EmptyState
            drawing={DAY_END_DRAWING}
            title="That’s it for today"
            message={`Your planning hours end at ${formatTime(review.plan.planningWindow.end)}.`}
            action={nextDayAction}
          />
        )}
        {review.status === 'noCandidates' && <NoCandidatesState />}
        {review.status === 'ready' && <PlanReviewContent review={review} />}
      </ScreenScrollView>
    </Screen>
  );
}
