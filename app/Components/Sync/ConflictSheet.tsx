import { useCallback, type ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import { readStoredVersions } from '@Database/recordQueries';
import type { SyncConflict } from '@Domain/Sync/conflict';
import { describeDifferences } from '@Domain/Sync/describeConflict';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useRecords } from '@Hooks/useRecords';
import { useDateFormatter } from '@Hooks/useTime';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import { useConflictResolver } from './useConflictResolver';
import { VersionCard } from './VersionCard';

interface ConflictSheetProps {
  conflict: SyncConflict;
  title: string;
}

export function ConflictSheet({ conflict, title }: ConflictSheetProps): ReactNode {
  const { type, record: losingRecord } = conflict;
  const records = useRecords((state) => state);
  const dateFormatter = useDateFormatter();
  const resolveConflict = useConflictResolver(conflict);
  const readWinningRecord = useCallback(
    (database: SqlDatabase) =>
      readStoredVersions(database, type, [losingRecord.id]).get(losingRecord.id) ?? losingRecord,
    [type, losingRecord],
  );
  const winningRecord = useDatabaseQuery(type, readWinningRecord);
  const losingFields = describeDifferences(losingRecord, winningRecord, records, dateFormatter);
  const winningFields = describeDifferences(winningRecord, losingRecord, records, dateFormatter);

  if (losingFields.length === 0) {
    return (
      <>
        <SheetHeader title={title} subtitle="The current version now matches your edit." />
        <Button label="Done" onPress={() => resolveConflict('discard')} />
      </>
    );
  }
  return (
    <>
      <SheetHeader title={title} subtitle="A later change on another device replaced your edit." />
      <VersionCard
        heading="Your edit"
        tint="accentText"
        updatedAt={losingRecord.updatedAt}
        fields={losingFields}
      />
      <VersionCard
        heading="Current version"
        updatedAt={winningRecord.updatedAt}
        fields={winningFields}
      />
      <Button label="Restore my edit" onPress={() => resolveConflict('restore')} />
      <Button
        label="Keep current version"
        variant="secondary"
        onPress={() => resolveConflict('discard')}
      />
    </>
  );
}
