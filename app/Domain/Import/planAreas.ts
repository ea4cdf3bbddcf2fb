import { addArea } from '@Domain/Areas/areaCommands';
import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { Instant } from '@Domain/Time/instant';

import { deriveRecordId } from './deriveRecordId';
import type { ImportedList } from './importedList';

export type AreaIdsByTitle = ReadonlyMap<string | undefined, string>;

/** Finds or creates each area that a task of `lists` names, ignoring case. */
export function planAreas(
  lists: readonly ImportedList[],
  storedAreas: OpenRecords['areas'],
  now: Instant,
): { areaIdsByTitle: AreaIdsByTitle; changes: RecordChange<'area'>[] } {
  const titles = new Set(
    lists.flatMap(({ tasks }) => tasks.flatMap((task) => task.areaTitle ?? [])),
  );
  const areas = new Map(storedAreas);
  const areaIdsByTitle = new Map<string, string>();
  const changes: RecordChange<'area'>[] = [];
  for (const title of titles) {
    const lowercaseTitle = title.toLowerCase();
    const id =
      [...areas.values()].find((area) => area.title.toLowerCase() === lowercaseTitle)?.id ??
      deriveRecordId('area', lowercaseTitle);
    areaIdsByTitle.set(title, id);
    if (areas.has(id)) continue;
    for (const change of addArea(title, { areas }, { now, createId: () => id })) {
      areas.set(id, change.record);
      changes.push({ ...change, hasDerivedId: true });
    }
  }
  return { areaIdsByTitle, changes };
}
