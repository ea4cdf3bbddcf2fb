import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { IconButton } from '@Components/Base/IconButton';
import { FormField } from '@Components/Form/FormField';
import { IconGrid } from '@Components/Form/IconGrid';
import { TextField } from '@Components/Form/TextField';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import type { Context } from '@Domain/Contexts/context';
import { deleteContext } from '@Domain/Contexts/contextCommands';
import { useCommand } from '@Hooks/useCommand';

import { CONTEXT_ICONS } from '../contextIcons';
import { HoursFields } from './HoursFields';
import { useContextForm } from '../hooks/useContextForm';

function DeleteContextButton({ contextId }: { contextId: string }): ReactNode {
  const executeCommand = useCommand();

  function handleDelete(): void {
    executeCommand(
      ({ contexts }, { now }) => deleteContext(contextId, contexts, now),
      'Context deleted. Its tasks are kept.',
    );
  }

  return <IconButton icon="trash-outline" label="Delete context" onPress={handleDelete} />;
}

export function ContextForm({ context }: { context?: Context }): ReactNode {
  const { draft, nameError, updateDraft, submitDraft } = useContextForm(context);
  return (
    <Screen
      title={context ? 'Edit context' : 'New context'}
      dismissButton="close"
      actions={context && <DeleteContextButton contextId={context.id} />}
      footer={<Button label={context ? 'Save' : 'Add context'} onPress={submitDraft} />}
    >
      <ScreenScrollView>
        <TextField
          label="Name"
          placeholder="A place, tool or person"
          autoFocus={!context}
          autoCapitalize="none"
          returnKeyType="done"
          value={draft.name}
          errorMessage={nameError}
          onChangeText={(name) => updateDraft({ name })}
        />
        <FormField label="Icon">
          <IconGrid
            options={CONTEXT_ICONS}
            selectedIcon={draft.icon}
            onSelect={(icon) => updateDraft({ icon })}
          />
        </FormField>
        <HoursFields
          hours={draft.availabilityWindow}
          onChange={(availabilityWindow) => updateDraft({ availabilityWindow })}
        />
      </ScreenScrollView>
    </Screen>
  );
}
