import type { ReactNode } from 'react';

import { useCloseWhenDeleted } from '@Hooks/useCloseWhenDeleted';
import { useRecords } from '@Hooks/useRecords';
import type { ScreenProps } from '@Types/navigation';

import { PerspectiveContent } from './Components/PerspectiveContent';

export function PerspectiveScreen({ route }: ScreenProps<'Perspective'>): ReactNode {
  const perspective = useRecords((records) => records.perspectives.get(route.params.perspectiveId));
  useCloseWhenDeleted(perspective);
  return perspective ? <PerspectiveContent perspective={perspective} /> : null;
}
