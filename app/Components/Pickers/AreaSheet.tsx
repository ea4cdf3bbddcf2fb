import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { CATEGORIES } from '@Constants/categories';
import { useSheet } from '@Contexts/SheetContext';
import { addArea, validateAreaTitle } from '@Domain/Areas/areaCommands';
import { compareByOrder } from '@Domain/Records/order';
import { useCommand } from '@Hooks/useCommand';
import { useRecords } from '@Hooks/useRecords';

import { OptionSheet } from './OptionSheet';
import { TextPromptSheet } from './TextPromptSheet';

interface AreaSheetProps {
  selectedAreaId?: string;
  onSelect: (areaId: string | undefined) => void;
}

export function AreaSheet({ selectedAreaId, onSelect }: AreaSheetProps): ReactNode {
  const { showSheet, closeSheet } = useSheet();
  const executeCommand = useCommand();
  const areas = useRecords((records) => records.areas);

  function createArea(title: string): boolean {
    const commit = executeCommand((records, commandContext) =>
      addArea(title, records, commandContext),
    );
    if (commit) onSelect(commit.changes[0]?.record.id);
    return commit !== undefined;
  }

  function promptForTitle(): void {
    closeSheet();
    showSheet(
      <TextPromptSheet
        title="New area"
        label="Name"
        placeholder="Home, Work, Health…"
        submitLabel="Add area"
        validateText={(title) => validateAreaTitle(title, areas)}
        onSubmit={createArea}
      />,
    );
  }

  return (
    <>
      <OptionSheet<string | undefined>
        title="Area"
        options={[
          { value: undefined, label: 'No area', icon: 'remove-circle-outline' },
          ...[...areas.values()]
            .sort(compareByOrder)
            .map((area) => ({ ...CATEGORIES.area, value: area.id, label: area.title })),
        ]}
        selectedValue={selectedAreaId}
        onSelect={onSelect}
      />
      <Button label="New area" icon="add" variant="secondary" onPress={promptForTitle} />
    </>
  );
}
