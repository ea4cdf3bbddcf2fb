import { useState, type ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { ListGroup } from '@Components/Base/ListGroup';
import { DurationChips } from '@Components/Form/DurationChips';
import { StepperRow } from '@Components/Form/StepperRow';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import { MAX_ESTIMATE_MIN } from '@Constants/limits';
import { useSheet } from '@Contexts/SheetContext';
import { formatDuration } from '@Domain/Time/formatDuration';
import { useSettings } from '@Hooks/useSettings';

interface DurationSheetProps {
  title: string;
  selectedMin?: number;
  onSelect: (durationMin: number) => void;
  onClear?: () => void;
}

export function DurationSheet({
  title,
  selectedMin,
  onSelect,
  onClear,
}: DurationSheetProps): ReactNode {
  const { closeSheet } = useSheet();
  const { defaultEstimateMin } = useSettings();
  const [customMin, setCustomMin] = useState(selectedMin ?? defaultEstimateMin);

  function selectDuration(durationMin: number): void {
    closeSheet();
    onSelect(durationMin);
  }

  function clearDuration(): void {
    closeSheet();
    onClear?.();
  }

  return (
    <>
      <SheetHeader title={title} />
      <DurationChips selectedMin={selectedMin} onSelect={selectDuration} />
      <ListGroup>
        <StepperRow
          title="Custom"
          value={customMin}
          minValue={5}
          maxValue={MAX_ESTIMATE_MIN}
          step={customMin < 120 ? 5 : 30}
          formatValue={formatDuration}
          onChange={setCustomMin}
        />
      </ListGroup>
      <Button
        label={`Use ${formatDuration(customMin)}`}
        onPress={() => selectDuration(customMin)}
      />
      {onClear && selectedMin !== undefined && (
        <Button label="Remove" variant="destructive" onPress={clearDuration} />
      )}
    </>
  );
}
