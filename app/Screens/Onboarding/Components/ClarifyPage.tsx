import { useState, type ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import { Card } from '@Components/Base/Card';
import { CategoryGrid } from '@Components/Base/CategoryGrid';
import {
  applyImmediateOutcome,
  CLARIFY_OPTIONS,
  isImmediateOutcome,
  type ClarifyOutcome,
} from '@Components/Clarify/clarifyOutcomes';
import { NextActionFields } from '@Components/Clarify/NextActionFields';
import { SuccessView } from '@Components/Feedback/SuccessView';
import { TaskTitleInput } from '@Components/Tasks/TaskTitleInput';
import { CATEGORIES } from '@Constants/categories';
import { clarifyAsNextAction, type NextActionAnswers } from '@Domain/Clarify/clarifyCommands';
import type { Task } from '@Domain/Tasks/task';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { useTaskActions } from '@Hooks/useTaskActions';

import { OnboardingPage } from './OnboardingPage';
import { useOnboarding } from '../hooks/useOnboarding';

const PAGE_HEADING = { title: 'Clarify', stepNumber: 2 } as const;
const OUTCOME_OPTIONS = CLARIFY_OPTIONS.filter(({ value }) =>
  ['next', 'someday', 'reference', 'trash'].includes(value),
);

function NonActionablePage({ task }: { task: Task }): ReactNode {
  const { goToStep } = useOnboarding();
  const { label, icon } = CATEGORIES[task.status];
  return (
    <OnboardingPage
      {...PAGE_HEADING}
      footer={
        <>
          <Button
            label="Continue without one"
            variant="plain"
            isCompact
            onPress={() => goToStep('calendarAccess')}
          />
          <Button label="Capture something to do" onPress={() => goToStep('capture')} />
        </>
      }
    >
      <SuccessView
        icon={icon}
        title={`Moved to ${label}`}
        message="Deciding not to act is clarifying too. To see a task in your day, capture one that you can act on."
      />
    </OnboardingPage>
  );
}

export function ClarifyPage({ task }: { task: Task }): ReactNode {
  const { goToStep } = useOnboarding();
  const { executeTaskCommand } = useTaskActions();
  const [answers, setAnswers] = useState<NextActionAnswers>();
  useHardwareBack(answers !== undefined, () => setAnswers(undefined));

  function selectOutcome(outcome: ClarifyOutcome): void {
    if (isImmediateOutcome(outcome))
      executeTaskCommand(task.id, (current, now) => applyImmediateOutcome(current, outcome, now));
    else
      setAnswers({
        contextIds: task.contextIds,
        estimateMin: task.estimateMin,
        projectId: task.projectId,
      });
  }

  function submitAnswers(finalAnswers: NextActionAnswers): void {
    if (
      executeTaskCommand(task.id, (current, _now, records) =>
        clarifyAsNextAction(current, finalAnswers, records),
      )
    )
      goToStep('calendarAccess');
  }

  if (task.status !== 'inbox' && task.status !== 'next') return <NonActionablePage task={task} />;
  return (
    <OnboardingPage
      {...PAGE_HEADING}
      explanation={
        answers
          ? 'A next action is one visible step. Reword it if that helps, then add where and how long.'
          : 'Everything in the Inbox gets one decision.'
      }
      footer={
        answers && (
          <>
            <Button
              label="Change my answer"
              variant="plain"
              isCompact
              onPress={() => setAnswers(undefined)}
            />
            <Button label="Continue" onPress={() => submitAnswers(answers)} />
          </>
        )
      }
    >
      <Card>
        <TaskTitleInput task={task} />
      </Card>
      {answers ? (
        <NextActionFields answers={answers} onChange={setAnswers} />
      ) : (
        <>
          <AppText role="heading" variant="heading">
            Is it actionable?
          </AppText>
          <CategoryGrid options={OUTCOME_OPTIONS} onSelect={selectOutcome} />
        </>
      )}
    </OnboardingPage>
  );
}
