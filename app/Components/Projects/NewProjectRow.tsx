import type { ReactNode } from 'react';

import { AddRow } from '@Components/Base/AddRow';

import { useProjectFormOpener } from './useProjectFormOpener';

export function NewProjectRow({ areaId }: { areaId?: string }): ReactNode {
  return <AddRow label="New project" onPress={useProjectFormOpener(areaId)} />;
}
