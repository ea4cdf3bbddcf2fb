import type { ReactNode } from 'react';

import { getContextIndex } from '@Domain/Contexts/contextIndex';
import { useCloseWhenDeleted } from '@Hooks/useCloseWhenDeleted';
import { useRecords } from '@Hooks/useRecords';
import type { ScreenProps } from '@Types/navigation';

import { ContextPage } from './Components/ContextPage';

export function ContextDetailScreen({ route }: ScreenProps<'ContextDetail'>): ReactNode {
  const { contextId } = route.params;
  const context = useRecords(({ contexts }) =>
    getContextIndex(contexts).contextsById.get(contextId),
  );
  useCloseWhenDeleted(context);
  return context && <ContextPage key={contextId} context={context} />;
}
