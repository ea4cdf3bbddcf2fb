import { useState, type ReactNode } from 'react';

import { TransferProgress } from '@Components/Transfer/TransferProgress';
import { TransferSuccess } from '@Components/Transfer/TransferSuccess';
import { useRuntime } from '@Contexts/RuntimeContext';
import type { Backup } from '@Domain/Backup/backup';
import { hasDefaultSettings } from '@Domain/Backup/planRestore';
import { formatCount } from '@Domain/Text/formatCount';
import { useTransfer } from '@Hooks/useTransfer';
import { restoreBackup } from '@Store/restoreBackup';

import { BackupPreview } from './Components/BackupPreview';
import { FileStep } from './Components/FileStep';

function describeRestore(recordCount: number, includesSettings: boolean): string {
  if (recordCount === 0 && includesSettings) return 'Your settings are back.';
  return includesSettings
    ? `${formatCount(recordCount, 'item')} and your settings are back.`
    : `${formatCount(recordCount, 'item is', 'items are')} back.`;
}

export function RestoreScreen(): ReactNode {
  const runtime = useRuntime();
  const transfer = useTransfer();
  const [backup, setBackup] = useState<Backup>();
  // Settings have no version to compare, so customized ones are kept unless the user says otherwise.
  const [includesSettings, setIncludesSettings] = useState(() =>
    hasDefaultSettings(runtime.settingsStore.getState()),
  );
  const [restoredCount, setRestoredCount] = useState<number>();

  if (!backup) return <FileStep onRead={setBackup} />;
  if (transfer.isRunning)
    return <TransferProgress title="Restoring" progress={transfer.progress} />;
  if (restoredCount !== undefined) {
    return (
      <TransferSuccess
        screenTitle="Restore"
        title="Backup restored"
        message={describeRestore(restoredCount, includesSettings)}
      />
    );
  }
  return (
    <BackupPreview
      backup={backup}
      includesSettings={includesSettings}
      failure={transfer.failure}
      onIncludesSettingsChange={setIncludesSettings}
      onBack={() => setBackup(undefined)}
      onConfirm={() =>
        void transfer.runOperation('The restore didn’t finish', async (onProgress) =>
          setRestoredCount(await restoreBackup(runtime, backup, { includesSettings, onProgress })),
        )
      }
    />
  );
}
