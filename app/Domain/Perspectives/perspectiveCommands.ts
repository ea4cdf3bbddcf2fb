import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordChange } from '@Domain/Records/recordTypes';
import {
  createSyncedRecord,
  markDeleted,
  type CommandContext,
  type RecordFields,
} from '@Domain/Records/syncedRecord';
import { validateName } from '@Domain/Text/validateName';
import type { Instant } from '@Domain/Time/instant';

import type { Perspective } from './perspective';

/** `id` is unset for a new perspective. */
type PerspectiveDraft = RecordFields<Perspective> & { id?: string };

export function validatePerspectiveName(
  { id, name }: PerspectiveDraft,
  perspectives: OpenRecords['perspectives'],
): string | undefined {
  const otherNames = [...perspectives.values()]
    .filter((perspective) => perspective.id !== id)
    .map((perspective) => perspective.name);
  return validateName(name, otherNames);
}

/** A draft whose perspective another device has deleted is saved as a new one. */
export function savePerspective(
  { id, name, filter }: PerspectiveDraft,
  perspectives: OpenRecords['perspectives'],
  commandContext: CommandContext,
): RecordChange[] {
  const storedPerspective = id === undefined ? undefined : perspectives.get(id);
  const baseRecord = storedPerspective ?? createSyncedRecord(commandContext);
  return [{ type: 'perspective', record: { ...baseRecord, name: name.trim(), filter } }];
}

export function deletePerspective(
  id: string,
  perspectives: OpenRecords['perspectives'],
  now: Instant,
): RecordChange[] {
  const perspective = perspectives.get(id);
  return perspective ? [{ type: 'perspective', record: markDeleted(perspective, now) }] : [];
}
