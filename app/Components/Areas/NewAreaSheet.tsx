import type { ReactNode } from 'react';

import { TextPromptSheet } from '@Components/Pickers/TextPromptSheet';
import { addArea, validateAreaTitle } from '@Domain/Areas/areaCommands';
import { useCommand } from '@Hooks/useCommand';
import { useRecords } from '@Hooks/useRecords';

export function NewAreaSheet({ onCreated }: { onCreated?: (areaId: string) => void }): ReactNode {
  const executeCommand = useCommand();
  const areas = useRecords((records) => records.areas);

  function createArea(title: string): boolean {
    const commit = executeCommand((records, commandContext) =>
      addArea(title, records, commandContext),
    );
    const area = commit?.changes[0]?.record;
    if (area) onCreated?.(area.id);
    return area !== undefined;
  }

  return (
    <TextPromptSheet
      title="New area"
      label="Name"
      placeholder="Home, Work, Health…"
      submitLabel="Add area"
      validateText={(title) => validateAreaTitle(title, areas)}
      onSubmit={createArea}
    />
  );
}
