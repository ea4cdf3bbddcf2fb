import type { ReactNode } from 'react';

import { Chip } from '@Components/Base/Chip';
import { ChipRow } from '@Components/Base/ChipRow';
import { resolveIconName } from '@Components/Base/Icon';
import { useSheet } from '@Contexts/SheetContext';
import { toggleItem } from '@Domain/Collections/toggleItem';
import { getDefaultContextIcon } from '@Domain/Contexts/context';
import {
  ensureContexts,
  getContextIndex,
  listContextNameOptions,
  resolveContexts,
  validateContextName,
} from '@Domain/Contexts/contextIndex';
import { useCommand } from '@Hooks/useCommand';
import { useRecords } from '@Hooks/useRecords';

import { TextPromptSheet } from './TextPromptSheet';

interface ContextChipsProps {
  selectedContextIds: readonly string[];
  onChange: (contextIds: string[]) => void;
}

/** A multiple choice of contexts that can also create one. */
export function ContextChips({ selectedContextIds, onChange }: ContextChipsProps): ReactNode {
  const { showSheet } = useSheet();
  const executeCommand = useCommand();
  const contexts = useRecords((records) => records.contexts);
  const { contextsByName } = getContextIndex(contexts);
  const selectedIds = resolveContexts(selectedContextIds, contexts).map((context) => context.id);

  function addContext(name: string): boolean {
    const commit = executeCommand(
      (records, commandContext) => ensureContexts([name], records.contexts, commandContext).changes,
    );
    if (commit) onChange([...selectedIds, ...commit.changes.map((change) => change.record.id)]);
    return commit !== undefined;
  }

  function promptForName(): void {
    showSheet(
      <TextPromptSheet
        title="New context"
        label="Name"
        placeholder="A place, tool or person"
        autoCapitalize="none"
        submitLabel="Add context"
        validateText={(name) => validateContextName(name, contexts)}
        onSubmit={addContext}
      />,
    );
  }

  return (
    <ChipRow>
      {listContextNameOptions(contexts).map((name) => {
        const context = contextsByName.get(name);
        return (
          <Chip
            key={name}
            label={`@${name}`}
            icon={resolveIconName(context?.icon ?? getDefaultContextIcon(name))}
            isSelected={context !== undefined && selectedIds.includes(context.id)}
            onPress={() =>
              context ? onChange(toggleItem(selectedIds, context.id)) : addContext(name)
            }
          />
        );
      })}
      <Chip label="New context" icon="add" tint="accentText" onPress={promptForName} />
    </ChipRow>
  );
}
