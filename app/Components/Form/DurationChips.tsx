import type { ReactNode } from 'react';

import { Chip } from '@Components/Base/Chip';
import { ChipRow } from '@Components/Base/ChipRow';
import { formatDuration } from '@Domain/Time/formatDuration';

const PRESET_DURATIONS_MIN = [5, 10, 15, 30, 45, 60, 90, 120];

interface DurationChipsProps {
  selectedMin: number | undefined;
  onSelect: (durationMin: number) => void;
}

export function DurationChips({ selectedMin, onSelect }: DurationChipsProps): ReactNode {
  const isCustom = selectedMin !== undefined && !PRESET_DURATIONS_MIN.includes(selectedMin);
  const durationsMin = isCustom ? [...PRESET_DURATIONS_MIN, selectedMin] : PRESET_DURATIONS_MIN;
  return (
    <ChipRow>
      {durationsMin.map((durationMin) => (
        <Chip
          key={durationMin}
          label={formatDuration(durationMin)}
          isSelected={durationMin === selectedMin}
          onPress={() => onSelect(durationMin)}
        />
      ))}
    </ChipRow>
  );
}
