import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { DurationChips } from '@Components/Form/DurationChips';
import { FormField } from '@Components/Form/FormField';
import { ContextChips } from '@Components/Pickers/ContextChips';
import { ProjectSheet } from '@Components/Pickers/ProjectSheet';
import { useSheet } from '@Contexts/SheetContext';
import type { NextActionAnswers } from '@Domain/Clarify/clarifyCommands';
import { useRecords } from '@Hooks/useRecords';

interface NextActionFieldsProps {
  answers: NextActionAnswers;
  onChange: (answers: NextActionAnswers) => void;
}

export function NextActionFields({ answers, onChange }: NextActionFieldsProps): ReactNode {
  const { showSheet } = useSheet();
  const projects = useRecords((records) => records.projects);
  const project = answers.projectId === undefined ? undefined : projects.get(answers.projectId);

  function toggleEstimate(estimateMin: number): void {
    onChange({
      ...answers,
      estimateMin: estimateMin === answers.estimateMin ? undefined : estimateMin,
    });
  }

  function pickProject(): void {
    showSheet(
      <ProjectSheet
        selectedProjectId={project?.id}
        onSelect={(projectId) => onChange({ ...answers, projectId })}
      />,
    );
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
      {projects.size > 0 && (
        <ListGroup>
          <ListRow
            title="Project"
            icon="folder-outline"
            value={project?.title ?? 'None'}
            onPress={pickProject}
          />
        </ListGroup>
      )}
    </>
  );
}
