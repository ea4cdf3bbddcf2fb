import type { ReactNode } from 'react';

import { getContextIndex } from '@Domain/Contexts/contextIndex';
import { useCloseWhenDeleted } from '@Hooks/useCloseWhenDeleted';
import { useRecords } from '@Hooks/useRecords';
import type { ScreenProps } from '@Types/navigation';

import { ContextForm } from './Components/ContextForm';

function ExistingContextForm({ contextId }: { contextId: string }): ReactNode {
  const context = useRecords(({ contexts }) =>
    getContextIndex(contexts).contextsById.get(contextId),
  );
  useCloseWhenDeleted(context);
  return context && <ContextForm context={context} />;
}

export function ContextFormScreen({ route }: ScreenProps<'ContextForm'>): ReactNode {
  const contextId = route.params?.contextId;
  return contextId === undefined ? <ContextForm /> : <ExistingContextForm contextId={contextId} />;
}
