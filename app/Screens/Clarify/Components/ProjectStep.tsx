import { useState, type ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { TextField } from '@Components/Form/TextField';
import {
  clarifyAsProject,
  validateProjectAnswers,
  type ProjectAnswers,
} from '@Domain/Clarify/clarifyCommands';
import { useProjectLimitGate } from '@Hooks/useProjectLimitGate';
import { useRecords } from '@Hooks/useRecords';

import { StepLayout, type StepProps } from './StepLayout';

export function ProjectStep({ applyDecision, ...layoutProps }: StepProps): ReactNode {
  const projects = useRecords((records) => records.projects);
  const requireProjectSlot = useProjectLimitGate();
  const [answers, setAnswers] = useState<ProjectAnswers>({
    outcome: layoutProps.task.title,
    firstAction: '',
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errors = validateProjectAnswers(answers, projects);
  const visibleErrors = hasSubmitted ? errors : {};

  function submitAnswers(): void {
    setHasSubmitted(true);
    if (errors.outcome || errors.firstAction) return;
    requireProjectSlot(() =>
      applyDecision((task, commandContext, records) =>
        clarifyAsProject(task, answers, records, commandContext),
      ),
    );
  }

  return (
    <StepLayout
      {...layoutProps}
      question="Make it a project"
      hasUnsavedInput={answers.firstAction.trim() !== ''}
      footer={<Button label="Create project" onPress={submitAnswers} />}
    >
      <TextField
        label="What does done look like?"
        value={answers.outcome}
        errorMessage={visibleErrors.outcome}
        onChangeText={(outcome) => setAnswers({ ...answers, outcome })}
      />
      <TextField
        label="What is the first action?"
        placeholder="Something you could start right now"
        value={answers.firstAction}
        errorMessage={visibleErrors.firstAction}
        returnKeyType="done"
        onChangeText={(firstAction) => setAnswers({ ...answers, firstAction })}
        onSubmitEditing={submitAnswers}
      />
    </StepLayout>
  );
}
