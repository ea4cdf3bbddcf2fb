import type { ReactElement, ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@Components/Base/ListRow';
import { useSheet } from '@Contexts/SheetContext';

export interface PropertyRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'valueColor'
> {
  value: string | undefined;
  /** The sheet that edits the value. */
  sheet: ReactElement;
}

/** A list row that shows one value of a record and opens a sheet to change it. */
export function PropertyRow({
  value,
  valueColor = 'text',
  sheet,
  ...rowProps
}: PropertyRowProps): ReactNode {
  const { showSheet } = useSheet();
  return (
    <ListRow
      {...rowProps}
      value={value || 'None'}
      valueColor={value ? valueColor : 'textSecondary'}
      onPress={() => showSheet(sheet)}
    />
  );
}
