import { useState } from 'react';

import { isAvailabilityWindowValid } from '@Domain/Contexts/availabilityWindow';
import {
  getDefaultContextIcon,
  normalizeContextName,
  type Context,
} from '@Domain/Contexts/context';
import { addContext, updateContext, type ContextDraft } from '@Domain/Contexts/contextCommands';
import { validateContextName } from '@Domain/Contexts/contextIndex';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useCommand } from '@Hooks/useCommand';
import { useDiscardConfirmation } from '@Hooks/useDiscardConfirmation';
import { useRecords } from '@Hooks/useRecords';
import { useSingleSubmit } from '@Hooks/useSingleSubmit';

interface ContextFormState {
  draft: ContextDraft;
  nameError: string | undefined;
  updateDraft: (patch: Partial<ContextDraft>) => void;
  submitDraft: () => void;
}

/** Without `context`, the form creates one, whose icon follows its name until the user picks one. */
export function useContextForm(context: Context | undefined): ContextFormState {
  const navigation = useAppNavigation();
  const executeCommand = useCommand();
  const contexts = useRecords((records) => records.contexts);
  const [editedFields, setEditedFields] = useState<Partial<ContextDraft>>();
  const [nameError, setNameError] = useState<string>();
  const markSaved = useDiscardConfirmation(editedFields !== undefined);
  const draft: ContextDraft = {
    name: '',
    icon: getDefaultContextIcon(normalizeContextName(editedFields?.name ?? '')),
    ...context,
    ...editedFields,
  };

  const submitDraft = useSingleSubmit(() => {
    const errorMessage = validateContextName(draft.name, contexts, context?.name);
    setNameError(errorMessage);
    const hasValidHours =
      !draft.availabilityWindow || isAvailabilityWindowValid(draft.availabilityWindow);
    if (errorMessage !== undefined || !hasValidHours) return false;
    const commit = executeCommand((records, commandContext) =>
      context
        ? updateContext(context.id, draft, records.contexts)
        : addContext(draft, commandContext),
    );
    if (!commit) return false;
    markSaved();
    navigation.goBack();
    return true;
  });

  function updateDraft(patch: Partial<ContextDraft>): void {
    setEditedFields((fields) => ({ ...fields, ...patch }));
    if (patch.name !== undefined) setNameError(undefined);
  }

  return { draft, nameError, updateDraft, submitDraft };
}
