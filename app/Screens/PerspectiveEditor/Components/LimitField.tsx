import type { ReactNode } from 'react';

import { Chip } from '@Components/Base/Chip';
import { ChipRow } from '@Components/Base/ChipRow';
import { FormField } from '@Components/Form/FormField';

interface LimitFieldProps {
  label: string;
  limits: readonly number[];
  formatLimit: (limit: number) => string;
  selectedLimit: number | undefined;
  onSelect: (limit: number | undefined) => void;
}

/** A single choice of an upper limit, or of none. */
export function LimitField({
  label,
  limits,
  formatLimit,
  selectedLimit,
  onSelect,
}: LimitFieldProps): ReactNode {
  return (
    <FormField label={label}>
      <ChipRow>
        {[undefined, ...limits].map((limit) => {
          const chipLabel = limit === undefined ? 'Any' : formatLimit(limit);
          return (
            <Chip
              key={chipLabel}
              label={chipLabel}
              aria-label={`${label}: ${chipLabel}`}
              isSelected={limit === selectedLimit}
              onPress={() => onSelect(limit)}
            />
          );
        })}
      </ChipRow>
    </FormField>
  );
}
