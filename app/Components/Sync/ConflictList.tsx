import { useMemo, useState, type ReactNode } from 'react';

import { IconBadge } from '@Components/Base/IconBadge';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { useRuntime } from '@Contexts/RuntimeContext';
import { useSheet } from '@Contexts/SheetContext';
import { readConflicts } from '@Database/conflictQueries';
import { RECORD_LABELS } from '@Domain/Backup/recordLabels';
import { isDeleted } from '@Domain/Records/syncedRecord';
import type { SyncConflict } from '@Domain/Sync/conflict';
import { getConflictTitle } from '@Domain/Sync/describeConflict';
import { useRecords } from '@Hooks/useRecords';
import { useDateFormatter } from '@Hooks/useTime';

import { ConflictSheet } from './ConflictSheet';

const PAGE_SIZE = 20;

function ConflictRow({ conflict }: { conflict: SyncConflict }): ReactNode {
  const { showSheet } = useSheet();
  const { formatDateTime } = useDateFormatter();
  const title = useRecords((records) => getConflictTitle(conflict, records));
  const { icon, color } = RECORD_LABELS[conflict.type];
  const actionText = isDeleted(conflict.record) ? 'Deleted here' : 'Edited here';
  return (
    <ListRow
      title={title}
      subtitle={`${actionText} · ${formatDateTime(conflict.record.updatedAt)}`}
      leading={<IconBadge icon={icon} color={color} />}
      onPress={() => showSheet(<ConflictSheet conflict={conflict} title={title} />)}
    />
  );
}

export function ConflictList({ conflictCount }: { conflictCount: number }): ReactNode {
  'use no memo'; // The rows change with `conflictCount`, also when the limit stays the same.
  const { database } = useRuntime();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const conflicts = useMemo(
    () => readConflicts(database, Math.min(rowLimit, conflictCount)),
    [database, rowLimit, conflictCount],
  );
  return (
    <ListGroup>
      {conflicts.map((conflict) => (
        <ConflictRow
          key={`${conflict.type}:${conflict.record.id}:${conflict.record.updatedAt}`}
          conflict={conflict}
        />
      ))}
      {conflictCount > rowLimit && (
        <ListRow
          title="Show more"
          titleColor="accentText"
          trailing={null}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
