import type { ReactNode } from 'react';

import { ListRow } from '@Components/Base/ListRow';
import { useSheet } from '@Contexts/SheetContext';
import { formatCount } from '@Domain/Text/formatCount';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useIsPro } from '@Hooks/useIsPro';
import { useSyncStatus, useSyncSummary } from '@Hooks/useSyncStatus';

import { PausedSyncSheet } from './PausedSyncSheet';

export function SyncRow(): ReactNode {
  const navigation = useAppNavigation();
  const { showSheet } = useSheet();
  const isPro = useIsPro();
  const summary = useSyncSummary();
  const { isActive, failure, conflictCount } = useSyncStatus();
  const statusText = summary ?? (isActive ? 'Not set up' : 'Off');

  function openSync(): void {
    if (!isPro && conflictCount > 0) showSheet(<PausedSyncSheet />);
    else navigation.navigate('Sync');
  }

  return (
    <ListRow
      title="Sync"
      subtitle={isPro ? statusText : 'Part of Pro'}
      subtitleColor={summary && failure ? 'warning' : undefined}
      icon="cloud-outline"
      value={conflictCount > 0 ? formatCount(conflictCount, 'replaced edit') : undefined}
      valueColor="warning"
      onPress={openSync}
    />
  );
}
