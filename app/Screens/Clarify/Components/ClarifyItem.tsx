import { startTransition, useOptimistic, useState, type ReactNode } from 'react';

import { CategoryGrid } from '@Components/Base/CategoryGrid';
import {
  applyImmediateOutcome,
  CLARIFY_OPTIONS,
  isImmediateOutcome,
  type ClarifyOutcome,
  type ClarifyStep,
} from '@Components/Clarify/clarifyOutcomes';
import { useRuntime } from '@Contexts/RuntimeContext';
import { useCommand } from '@Hooks/useCommand';

import { AppointmentStep } from './AppointmentStep';
import { DelegateStep } from './DelegateStep';
import { DoNowStep } from './DoNowStep';
import { NextActionStep } from './NextActionStep';
import { ProjectStep } from './ProjectStep';
import { StepLayout, type StepProps } from './StepLayout';

const STEP_COMPONENTS: Record<ClarifyStep, (props: StepProps) => ReactNode> = {
  next: NextActionStep,
  project: ProjectStep,
  doNow: DoNowStep,
  appointment: AppointmentStep,
  delegate: DelegateStep,
};

export function ClarifyItem({ task, queue }: Pick<StepProps, 'task' | 'queue'>): ReactNode {
  const { services, events } = useRuntime();
  const executeCommand = useCommand();
  const [step, setStep] = useState<ClarifyStep>();
  // The tapped card is highlighted until the next step or item has rendered.
  const [pendingOutcome, setPendingOutcome] = useOptimistic<ClarifyOutcome | undefined>(undefined);

  const applyDecision: StepProps['applyDecision'] = (
    command,
    { isReversible } = { isReversible: true },
  ) => {
    if (queue.isDoubleTap()) return;
    // An edited title must be stored first, or Back would find the task changed since the decision.
    events.emit('flushDrafts');
    const commit = executeCommand((records, commandContext) => {
      const currentTask = records.tasks.get(task.id);
      return currentTask ? command(currentTask, commandContext, records) : [];
    });
    if (!commit) return;
    services.haptics.playSelection();
    queue.recordDecision({ taskId: task.id, commit, isReversible });
  };

  function selectOutcome(outcome: ClarifyOutcome): void {
    if (pendingOutcome) return;
    startTransition(() => {
      setPendingOutcome(outcome);
      if (isImmediateOutcome(outcome))
        applyDecision((current, { now }) => applyImmediateOutcome(current, outcome, now));
      else setStep(outcome);
    });
  }

  if (step) {
    const Step = STEP_COMPONENTS[step];
    return (
      <Step
        task={task}
        queue={queue}
        applyDecision={applyDecision}
        onBack={() => setStep(undefined)}
      />
    );
  }
  return (
    <StepLayout task={task} queue={queue} question="What is it?">
      <CategoryGrid
        options={CLARIFY_OPTIONS}
        selectedValue={pendingOutcome}
        onSelect={selectOutcome}
      />
    </StepLayout>
  );
}
