import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { DurationChips } from '@Components/Form/DurationChips';
import { FormField } from '@Components/Form/FormField';
import { ContextChips } from '@Components/Pickers/ContextChips';
import { ProjectField } from '@Components/Projects/ProjectField';
import type { NextActionAnswers } from '@Domain/Clarify/clarifyCommands';

interface NextActionFieldsProps {
  answers: NextActionAnswers;
  onChange: (answers: NextActionAnswers) => void;
}

export function NextActionFields({ answers, onChange }: NextActionFieldsProps): ReactNode {
  function toggleEstimate(estimateMin: number): void {
    onChange({
      ...answers,
      estimateMin: estimateMin === answers.estimateMin ? undefined : estimateMin,
    });
  }

  return (
    <>
      <FormField label="Where can you do it?">
        <ContextChips
          selectedContextIds={answers.contextIds}
          onChange={(contextIds) => onChange({ ...answers, contextIds })}
        />
      </FormField>
      <FormField label="How long will it take?">
        <DurationChips selectedMin={answers.estimateMin} onSelect={toggleEstimate} />
      </FormField>
      <ListGroup>
        <ProjectField
          projectId={answers.projectId}
          onChange={(projectId) => onChange({ ...answers, projectId })}
        />
      </ListGroup>
    </>
  );
}
