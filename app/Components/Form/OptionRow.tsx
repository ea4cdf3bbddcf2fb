import type { ReactNode } from 'react';

import { Icon } from '@Components/Base/Icon';
import { ListRow, type ListRowProps } from '@Components/Base/ListRow';

interface OptionRowProps extends ListRowProps {
  isSelected: boolean;
}

/** A radio button by default. Pass `role="checkbox"` for a multiple choice. */
export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon name="checkmark" color="accentText" /> : null}
      {...rowProps}
    />
  );
}
