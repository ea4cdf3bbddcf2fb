import type { ReactNode } from 'react';

import { NewAreaSheet } from '@Components/Areas/NewAreaSheet';
import { Button } from '@Components/Base/Button';
import { CATEGORIES } from '@Constants/categories';
import { useSheet } from '@Contexts/SheetContext';
import { selectAreas } from '@Domain/Areas/areaContents';
import { useRecords } from '@Hooks/useRecords';

import { OptionSheet } from './OptionSheet';

interface AreaSheetProps {
  selectedAreaId?: string;
  onSelect: (areaId: string | undefined) => void;
}

export function AreaSheet({ selectedAreaId, onSelect }: AreaSheetProps): ReactNode {
  const { showSheet, closeSheet } = useSheet();
  const areas = useRecords((records) => records.areas);

  function promptForTitle(): void {
    closeSheet();
    showSheet(<NewAreaSheet onCreated={onSelect} />);
  }

  return (
    <>
      <OptionSheet<string | undefined>
        title="Area"
        options={[
          { value: undefined, label: 'No area', icon: 'remove-circle-outline' },
          ...selectAreas(areas).map((area) => ({
            ...CATEGORIES.area,
            value: area.id,
            label: area.title,
          })),
        ]}
        selectedValue={selectedAreaId}
        onSelect={onSelect}
      />
      <Button label="New area" icon="add" variant="secondary" onPress={promptForTitle} />
    </>
  );
}
