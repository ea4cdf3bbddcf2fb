import { useState } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import { findUnusedClassColor } from '@Domain/Classes/classColors';
import { deleteClass, saveClass } from '@Domain/Classes/classCommands';
import {
  createClassDraft,
  toClassDraft,
  validateClassDraft,
  type ClassDraft,
  type ClassDraftErrors,
} from '@Domain/Classes/classDraft';
import { DEFAULT_START_TIME } from '@Domain/Tasks/timeSlot';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { useCommand } from '@Hooks/useCommand';
import { useFormDraft } from '@Hooks/useFormDraft';
import { useSingleSubmit } from '@Hooks/useSingleSubmit';
import type { RootStackParamList } from '@Types/navigation';

export interface ClassFieldsProps {
  draft: ClassDraft;
  errors: ClassDraftErrors;
  updateDraft: (patch: Partial<ClassDraft>) => void;
}

interface ClassForm {
  fields: ClassFieldsProps;
  isEditing: boolean;
  submitClass: () => void;
  removeClass: () => void;
}

export function useClassForm({
  classEntryId,
  weekday,
  startTime = DEFAULT_START_TIME,
}: RootStackParamList['ClassForm'] = {}): ClassForm {
  const { recordStore } = useRuntime();
  const executeCommand = useCommand();
  const { initialDraft, draft, updateDraft, closeIfCommitted } = useFormDraft(() => {
    const { classEntries } = recordStore.getState();
    const classEntry = classEntryId && classEntries.get(classEntryId);
    if (classEntry) return toClassDraft(classEntry);
    return {
      ...createClassDraft(weekday === undefined ? [] : [weekday], startTime),
      color: findUnusedClassColor(classEntries.values()),
    };
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errors = validateClassDraft(draft);

  const submitClass = useSingleSubmit(() => {
    setHasSubmitted(true);
    if (Object.keys(errors).length > 0) return false;
    const commit = executeCommand(
      (records, commandContext) => saveClass(draft, classEntryId, records, commandContext),
      `Saved ${quoteTitle(draft.title.trim())}`,
    );
    return closeIfCommitted(commit);
  });

  const removeClass = useSingleSubmit(() => {
    const commit = executeCommand(
      (records, { now }) => (classEntryId ? deleteClass(classEntryId, records, now) : []),
      `Deleted ${quoteTitle(initialDraft.title)}`,
    );
    return closeIfCommitted(commit);
  });

  return {
    fields: {
      draft,
      // A missing value is an error only after submitting; a reversed range is one at once.
      errors: hasSubmitted ? errors : { end: errors.end, endDate: errors.endDate },
      updateDraft,
    },
    isEditing: classEntryId !== undefined,
    submitClass,
    removeClass,
  };
}
