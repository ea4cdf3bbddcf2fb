import type { ReactNode } from 'react';

import { ClarifyButton } from '@Components/Clarify/ClarifyButton';
import { ClarifyInboxCard } from '@Components/Clarify/ClarifyInboxCard';
import { EmptyState } from '@Components/Feedback/EmptyState';
import { TaskList } from '@Components/Tasks/TaskList';
import type { TaskRowOptions } from '@Components/Tasks/TaskRow';
import type { Task } from '@Domain/Tasks/task';

import { StepHeading } from './StepHeading';
import { SomedayDecisions, WaitingDecisions } from './TaskDecisions';
import type { ReviewItems } from '../hooks/useReviewItems';
import { STEP_DEFINITIONS } from '../stepDefinitions';

type TaskStep = keyof ReviewItems['tasksByStep'];

const ROW_OPTIONS: Record<TaskStep, TaskRowOptions> = {
  inbox: { Accessory: ClarifyButton },
  waiting: { Footer: WaitingDecisions },
  someday: { Accessory: SomedayDecisions },
};

export function TasksStep({ step, tasks }: { step: TaskStep; tasks: readonly Task[] }): ReactNode {
  return (
    <TaskList
      sections={[{ key: step, tasks, rowOptions: ROW_OPTIONS[step] }]}
      header={
        <>
          <StepHeading step={step} />
          {step === 'inbox' && tasks.length > 0 && <ClarifyInboxCard />}
        </>
      }
      emptyState={<EmptyState {...STEP_DEFINITIONS[step].emptyState} />}
    />
  );
}
