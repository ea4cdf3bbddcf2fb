import type { ReactNode } from 'react';

import { Icon } from '@Components/Base/Icon';
import { ListRow } from '@Components/Base/ListRow';

import { useProjectFormOpener } from './useProjectFormOpener';

export function NewProjectRow({ areaId }: { areaId?: string }): ReactNode {
  const openProjectForm = useProjectFormOpener(areaId);
  return (
    <ListRow
      title="New project"
      titleColor="accentText"
      leading={<Icon name="add" size={24} color="accentText" />}
      trailing={null}
      onPress={openProjectForm}
    />
  );
}
