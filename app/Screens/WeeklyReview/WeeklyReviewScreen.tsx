import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { Screen } from '@Components/Layout/Screen';
import type { ReviewStep } from '@Domain/Review/reviewProgress';

import { CalendarStep } from './Components/CalendarStep';
import { ProjectsStep } from './Components/ProjectsStep';
import { ReviewChecklist } from './Components/ReviewChecklist';
import { ReviewSummary } from './Components/ReviewSummary';
import { TasksStep } from './Components/TasksStep';
import { useReviewFlow } from './hooks/useReviewFlow';
import { useReviewItems } from './hooks/useReviewItems';

export function WeeklyReviewScreen(): ReactNode {
  const { page, showPage, isLastStep, completeStep, closeReview } = useReviewFlow();
  const items = useReviewItems();
  if (page === 'checklist')
    return <ReviewChecklist itemCounts={items.itemCounts} onOpenStep={showPage} />;
  if (page === 'summary') return <ReviewSummary onDone={closeReview} />;

  function renderStep(step: ReviewStep): ReactNode {
    if (step === 'projects') return <ProjectsStep summaries={items.projectSummaries} />;
    if (step === 'calendar')
      return <CalendarStep days={items.upcomingDays} calendarStatus={items.calendarStatus} />;
    return <TasksStep key={step} step={step} tasks={items.tasksByStep[step]} />;
  }

  return (
    <Screen
      title="Weekly Review"
      footer={
        <Button
          label={isLastStep(page) ? 'Finish review' : 'Next step'}
          onPress={() => completeStep(page)}
        />
      }
      onDismiss={() => showPage('checklist')}
    >
      {renderStep(page)}
    </Screen>
  );
}
