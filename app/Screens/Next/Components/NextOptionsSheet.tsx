import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { OptionSheet, type Option } from '@Components/Pickers/OptionSheet';
import { useSheet } from '@Contexts/SheetContext';
import { formatDuration } from '@Domain/Time/formatDuration';
import { useSettings } from '@Hooks/useSettings';

const TIME_OPTIONS: Option<number | undefined>[] = [
  { value: undefined, label: 'No limit' },
  ...[5, 15, 30, 60, 120].map((value) => ({ value, label: formatDuration(value) })),
];

interface NextOptionsSheetProps {
  availableMin: number | undefined;
  onSelectTime: (availableMin: number | undefined) => void;
  onStartSelection: () => void;
}

export function NextOptionsSheet({
  availableMin,
  onSelectTime,
  onStartSelection,
}: NextOptionsSheetProps): ReactNode {
  const { closeSheet } = useSheet();
  const { defaultEstimateMin } = useSettings();

  function startSelection(): void {
    closeSheet();
    onStartSelection();
  }

  return (
    <>
      <OptionSheet
        title="Time available"
        subtitle={`Unestimated tasks count as ${formatDuration(defaultEstimateMin)}.`}
        options={TIME_OPTIONS}
        selectedValue={availableMin}
        onSelect={onSelectTime}
      />
      <Button
        label="Select tasks"
        icon="checkbox-outline"
        variant="secondary"
        onPress={startSelection}
      />
    </>
  );
}
