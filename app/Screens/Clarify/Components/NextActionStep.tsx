import { useState, type ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { NextActionFields } from '@Components/Clarify/NextActionFields';
import { clarifyAsNextAction, type NextActionAnswers } from '@Domain/Clarify/clarifyCommands';

import { StepLayout, type StepProps } from './StepLayout';

export function NextActionStep({ applyDecision, ...layoutProps }: StepProps): ReactNode {
  const { contextIds, estimateMin, projectId } = layoutProps.task;
  const [answers, setAnswers] = useState<NextActionAnswers>({ contextIds, estimateMin, projectId });
  return (
    <StepLayout
      {...layoutProps}
      question="Make it a next action"
      footer={
        <Button
          label="Add to Next Actions"
          onPress={() =>
            applyDecision((task, _commandContext, records) =>
              clarifyAsNextAction(task, answers, records),
            )
          }
        />
      }
    >
      <NextActionFields answers={answers} onChange={setAnswers} />
    </StepLayout>
  );
}
