import type { ReactNode } from 'react';

import { Icon } from '@Components/Base/Icon';
import { ListRow, type ListRowProps } from '@Components/Base/ListRow';

interface OptionRowProps extends ListRowProps {
  isSelected: boolean;
}

/** A radio button by default. Pass `role="checkbox"` for a multiple choice. */
export function OptionRow({ isSelected, role = 'radio', ...rowProps }: OptionRowProps): ReactNode {
  const radioMark = isSelected ? <Icon name="checkmark" color="accentText" /> : null;
  const checkboxMark = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      color={isSelected ? 'accentText' : 'textSecondary'}
      size={26}
    />
  );
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={role === 'checkbox' ? checkboxMark : radioMark}
      {...rowProps}
    />
  );
}
