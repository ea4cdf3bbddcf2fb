import type { ReactNode } from 'react';

import { ListRow } from '@Components/Base/ListRow';
import { getContextIndex } from '@Domain/Contexts/contextIndex';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRecords } from '@Hooks/useRecords';

export function ContextsRow(): ReactNode {
  const navigation = useAppNavigation();
  const contextCount = useRecords(({ contexts }) => getContextIndex(contexts).contextsByName.size);
  return (
    <ListRow
      title="Contexts"
      icon="at"
      value={contextCount > 0 ? String(contextCount) : undefined}
      onPress={() => navigation.navigate('Contexts')}
    />
  );
}
