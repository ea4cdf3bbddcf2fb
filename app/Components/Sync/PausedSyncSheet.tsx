import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import { useSheet } from '@Contexts/SheetContext';
import { useProGate } from '@Hooks/useProGate';
import { useSyncStatus } from '@Hooks/useSyncStatus';

import { ConflictList } from './ConflictList';

/** Keeps replaced edits restorable on the free tier, where the Sync screen shows the paywall. */
export function PausedSyncSheet(): ReactNode {
  const { closeSheet } = useSheet();
  const requirePro = useProGate();
  const { conflictCount } = useSyncStatus();
  return (
    <>
      <SheetHeader
        title="Replaced edits"
        subtitle={
          conflictCount > 0 ? 'You can restore these without Pro.' : 'None are left to review.'
        }
      />
      {conflictCount > 0 && <ConflictList conflictCount={conflictCount} />}
      <Button
        label="Resume sync with Pro"
        variant="secondary"
        onPress={() => requirePro('sync', closeSheet)}
      />
    </>
  );
}
