import type { OpenRecords } from '@Domain/Records/openRecords';
import { createLastOrder } from '@Domain/Records/order';
import type { RecordChange } from '@Domain/Records/recordTypes';
import { createSyncedRecord, type CommandContext } from '@Domain/Records/syncedRecord';
import { validateName } from '@Domain/Text/validateName';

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
): RecordChange[] {
  const order = createLastOrder(areas.values());
  return [
    { type: 'area', record: { ...createSyncedRecord(commandContext), title: title.trim(), order } },
  ];
}
