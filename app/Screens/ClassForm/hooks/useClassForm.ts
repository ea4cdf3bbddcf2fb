import { useState } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import { useToast } from '@Contexts/ToastContext';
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
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useCommand } from '@Hooks/useCommand';
import { useDiscardConfirmation } from '@Hooks/useDiscardConfirmation';
import { useSingleSubmit } from '@Hooks/useSingleSubmit';
import type { Command } from '@Store/runCommand';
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
  const navigation = useAppNavigation();
  const { recordStore } = useRuntime();
  const executeCommand = useCommand();
  const showToast = useToast();
  const [initialDraft] = useState(() => {
    const classEntry = classEntryId && recordStore.getState().classEntries.get(classEntryId);
    if (classEntry) return toClassDraft(classEntry);
    return createClassDraft(weekday === undefined ? [] : [weekday], startTime);
  });
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const allowClosing = useDiscardConfirmation(
    JSON.stringify(draft) !== JSON.stringify(initialDraft),
  );
  const errors = validateClassDraft(draft);

  function commitAndClose(command: Command, undoMessage: string): boolean {
    if (!executeCommand(command, undoMessage)) return false;
    allowClosing();
    navigation.goBack();
    return true;
  }

  const submitClass = useSingleSubmit(() => {
    setHasSubmitted(true);
    if (Object.keys(errors).length > 0) {
      // The invalid field can be scrolled out of view.
      showToast({ message: 'Some details need fixing', isError: true });
      return false;
    }
    return commitAndClose(
      (records, commandContext) => saveClass(draft, classEntryId, records, commandContext),
      `Saved ${quoteTitle(draft.title.trim())}`,
    );
  });

  const removeClass = useSingleSubmit(() =>
    commitAndClose(
      (records, { now }) => (classEntryId ? deleteClass(classEntryId, records, now) : []),
      `Deleted ${quoteTitle(initialDraft.title)}`,
    ),
  );

  return {
    fields: {
      draft,
      // A missing value is an error only after submitting; a reversed range is one at once.
      errors: hasSubmitted ? errors : { end: errors.end, endDate: errors.endDate },
      updateDraft: (patch) => setDraft((currentDraft) => ({ ...currentDraft, ...patch })),
    },
    isEditing: classEntryId !== undefined,
    submitClass,
    removeClass,
  };
}
