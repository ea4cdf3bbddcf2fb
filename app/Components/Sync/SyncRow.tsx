import type { ReactNode } from 'react';

import { ListRow } from '@Components/Base/ListRow';
import { formatCount } from '@Domain/Text/formatCount';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useSyncStatus, useSyncSummary } from '@Hooks/useSyncStatus';

export function SyncRow(): ReactNode {
  const navigation = useAppNavigation();
  const summary = useSyncSummary();
  const { isActive, failure, conflictCount } = useSyncStatus();
  return (
    <ListRow
      title="Sync"
      subtitle={summary ?? (isActive ? 'Not set up' : 'Off')}
      subtitleColor={summary && failure ? 'warning' : undefined}
      icon="cloud-outline"
      value={conflictCount > 0 ? formatCount(conflictCount, 'replaced edit') : undefined}
      valueColor="warning"
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
