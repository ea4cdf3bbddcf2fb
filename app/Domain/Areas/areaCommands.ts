import type { OpenRecords } from '@Domain/Records/openRecords';
import { createLastOrder } from '@Domain/Records/order';
import type { RecordChange } from '@Domain/Records/recordTypes';
import { createSyncedRecord, markDeleted, type CommandContext } from '@Domain/Records/syncedRecord';
import { validateName } from '@Domain/Text/validateName';
import type { Instant } from '@Domain/Time/instant';

/** Pass `areaId` when renaming, so that the area does not conflict with itself. */
export function validateAreaTitle(
  title: string,
  areas: OpenRecords['areas'],
  areaId?: string,
): string | undefined {
  const otherAreas = [...areas.values()].filter((area) => area.id !== areaId);
  return validateName(
    title,
    otherAreas.map((area) => area.title),
  );
}

export function addArea(
  title: string,
  { areas }: Pick<OpenRecords, 'areas'>,
  commandContext: CommandContext,
): RecordChange<'area'>[] {
  const order = createLastOrder(areas.values());
  return [
    { type: 'area', record: { ...createSyncedRecord(commandContext), title: title.trim(), order } },
  ];
}

export function renameArea(
  areaId: string,
  title: string,
  areas: OpenRecords['areas'],
): RecordChange[] {
  const area = areas.get(areaId);
  return area ? [{ type: 'area', record: { ...area, title: title.trim() } }] : [];
}

/** Its projects and tasks are unchanged; `getArea` resolves their references to no area. */
export function deleteArea(
  areaId: string,
  areas: OpenRecords['areas'],
  now: Instant,
): RecordChange[] {
  const area = areas.get(areaId);
  return area ? [{ type: 'area', record: markDeleted(area, now) }] : [];
}
