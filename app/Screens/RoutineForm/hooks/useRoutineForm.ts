import { useState } from 'react';

import type { RoutineFields } from '@Domain/Routines/routine';
import { addRoutine, updateRoutine } from '@Domain/Routines/routineCommands';
import {
  createFormValues,
  parseRoutineForm,
  type RoutineFormErrors,
  type RoutineFormValues,
} from '@Domain/Routines/routineForm';
import { useCommand } from '@Hooks/useCommand';
import { useFormDraft } from '@Hooks/useFormDraft';
import { useRecords } from '@Hooks/useRecords';
import { useRoutineActions } from '@Hooks/useRoutineActions';
import { useSingleSubmit } from '@Hooks/useSingleSubmit';
import type { Commit } from '@Store/commit';

export interface RoutineForm {
  values: RoutineFormValues;
  /** Empty until the first attempt to save. */
  errors: RoutineFormErrors;
  updateValues: (patch: Partial<RoutineFormValues>) => void;
  submitForm: () => void;
}

/** If another device deletes the routine during the edit, saving creates a new one. */
export function useRoutineForm(routineId: string | undefined): RoutineForm {
  const executeCommand = useCommand();
  const { executeRoutineCommand } = useRoutineActions();
  const storedRoutine = useRecords(({ routines }) =>
    routineId === undefined ? undefined : routines.get(routineId),
  );
  const { draft, updateDraft, closeIfCommitted } = useFormDraft(() =>
    createFormValues(storedRoutine),
  );
  const [showsErrors, setShowsErrors] = useState(false);
  const { fields, errors } = parseRoutineForm(draft);

  function saveFields(validFields: RoutineFields): Commit | undefined {
    return storedRoutine
      ? executeRoutineCommand(storedRoutine.id, (routine, _commandContext, currentDay) =>
          updateRoutine(routine, validFields, currentDay),
        )
      : executeCommand((_records, commandContext) => addRoutine(validFields, commandContext));
  }

  const submitForm = useSingleSubmit(() => {
    setShowsErrors(true);
    return fields !== undefined && closeIfCommitted(saveFields(fields));
  });

  return {
    values: draft,
    errors: showsErrors ? errors : {},
    updateValues: updateDraft,
    submitForm,
  };
}
