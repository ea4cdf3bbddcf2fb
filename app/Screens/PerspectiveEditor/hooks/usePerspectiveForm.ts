import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { EMPTY_FILTER, type PerspectiveFilter } from '@Domain/Perspectives/perspective';
import {
  deletePerspective,
  savePerspective,
  validatePerspectiveName,
} from '@Domain/Perspectives/perspectiveCommands';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useCommand } from '@Hooks/useCommand';
import { useDiscardConfirmation } from '@Hooks/useDiscardConfirmation';
import { useRecords } from '@Hooks/useRecords';
import { useSingleSubmit } from '@Hooks/useSingleSubmit';
import type { Command } from '@Store/runCommand';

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
  const navigation = useAppNavigation();
  const executeCommand = useCommand();
  const perspectives = useRecords((records) => records.perspectives);
  const nameInputRef = useRef<TextInput>(null);
  const [initialDraft] = useState(() => {
    const stored = perspectiveId === undefined ? undefined : perspectives.get(perspectiveId);
    return { id: perspectiveId, name: stored?.name ?? '', filter: stored?.filter ?? EMPTY_FILTER };
  });
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const markSaved = useDiscardConfirmation(JSON.stringify(draft) !== JSON.stringify(initialDraft));
  const nameError = validatePerspectiveName(draft, perspectives);

  function commitAndClose(command: Command, undoMessage?: string): boolean {
    if (!executeCommand(command, undoMessage)) return false;
    markSaved();
    navigation.goBack();
    return true;
  }

  const submitForm = useSingleSubmit(() => {
    setHasSubmitted(nameError !== undefined);
    if (nameError !== undefined) {
      // Focusing scrolls the field and its error into view.
      nameInputRef.current?.focus();
      return false;
    }
    return commitAndClose((records, commandContext) =>
      savePerspective(draft, records.perspectives, commandContext),
    );
  });

  const submitDeletion = useSingleSubmit(
    () =>
      perspectiveId !== undefined &&
      commitAndClose(
        (records, { now }) => deletePerspective(perspectiveId, records.perspectives, now),
        `Deleted ${quoteTitle(initialDraft.name)}`,
      ),
  );

  return {
    name: draft.name,
    nameError: hasSubmitted ? nameError : undefined,
    nameInputRef,
    filter: draft.filter,
    setName: (name) => setDraft((current) => ({ ...current, name })),
    updateFilter: (patch) =>
      setDraft((current) => ({ ...current, filter: { ...current.filter, ...patch } })),
    submitForm,
    submitDeletion,
  };
}
