import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { LabeledAction } from './TextButton';

/** The last row of a list, which adds an item to it. */
export function AddRow({ label, onPress }: LabeledAction): ReactNode {
  return (
    <ListRow
      title={label}
      titleColor="accentText"
      leading={<Icon name="add" size={24} color="accentText" />}
      trailing={null}
      onPress={onPress}
    />
  );
}
