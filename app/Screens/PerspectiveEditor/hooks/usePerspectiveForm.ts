import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { EMPTY_FILTER, type PerspectiveFilter } from '@Domain/Perspectives/perspective';
import {
  deletePerspective,
  savePerspective,
  validatePerspectiveName,
} from '@Domain/Perspectives/perspectiveCommands';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { useCommand } from '@Hooks/useCommand';
import { useFormDraft } from '@Hooks/useFormDraft';
import { useRecords } from '@Hooks/useRecords';
import { useSingleSubmit } from '@Hooks/useSingleSubmit';

interface PerspectiveForm {
  name: string;
  nameError: string | undefined;
  nameInputRef: RefObject<TextInput | null>;
  filter: PerspectiveFilter;
  setName: (name: string) => void;
  updateFilter: (patch: Partial<PerspectiveFilter>) => void;
  submitForm: () => void;
  submitDeletion: () => void;
}

/** `perspectiveId` is unset for a new perspective. */
export function usePerspectiveForm(perspectiveId: string | undefined): PerspectiveForm {
  const executeCommand = useCommand();
  const perspectives = useRecords((records) => records.perspectives);
  const nameInputRef = useRef<TextInput>(null);
  const { initialDraft, draft, updateDraft, closeIfCommitted } = useFormDraft(() => {
    const stored = perspectiveId === undefined ? undefined : perspectives.get(perspectiveId);
    return { id: perspectiveId, name: stored?.name ?? '', filter: stored?.filter ?? EMPTY_FILTER };
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameError = validatePerspectiveName(draft, perspectives);

  const submitForm = useSingleSubmit(() => {
    setHasSubmitted(nameError !== undefined);
    if (nameError !== undefined) {
      // Focusing scrolls the field and its error into view.
      nameInputRef.current?.focus();
      return false;
    }
    const commit = executeCommand((records, commandContext) =>
      savePerspective(draft, records.perspectives, commandContext),
    );
    return closeIfCommitted(commit);
  });

  const submitDeletion = useSingleSubmit(() => {
    if (perspectiveId === undefined) return false;
    const commit = executeCommand(
      (records, { now }) => deletePerspective(perspectiveId, records.perspectives, now),
      `Deleted ${quoteTitle(initialDraft.name)}`,
    );
    return closeIfCommitted(commit);
  });

  return {
    name: draft.name,
    nameError: hasSubmitted ? nameError : undefined,
    nameInputRef,
    filter: draft.filter,
    setName: (name) => updateDraft({ name }),
    updateFilter: (patch) => updateDraft({ filter: { ...draft.filter, ...patch } }),
    submitForm,
    submitDeletion,
  };
}
