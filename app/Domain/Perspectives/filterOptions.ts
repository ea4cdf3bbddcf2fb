import { getContextIndex } from '@Domain/Contexts/contextIndex';
import { isProjectOpen } from '@Domain/Projects/project';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { compareByOrder } from '@Domain/Records/order';

import type { PerspectiveFilter } from './perspective';

export const REFERENCE_TYPES = ['context', 'project', 'area'] as const;

/** A record type that a filter refers to by id. */
export type ReferenceType = (typeof REFERENCE_TYPES)[number];
export type ReferenceRecords = Pick<OpenRecords, 'contexts' | 'projects' | 'areas'>;

export interface FilterOption {
  id: string;
  label: string;
  isDeleted?: boolean;
}

function listExistingOptions(
  type: ReferenceType,
  selectedIds: readonly string[],
  { contexts, projects, areas }: ReferenceRecords,
): FilterOption[] {
  if (type === 'context') {
    const { contextsById, contextsByName } = getContextIndex(contexts);
    return [...contextsByName.values()].map((context) => ({
      // The filter can hold the id of a same-name context from another device.
      id: selectedIds.find((id) => contextsById.get(id) === context) ?? context.id,
      label: `@${context.name}`,
    }));
  }
  const titledRecords =
    type === 'area'
      ? [...areas.values()]
      : [...projects.values()].filter(
          (project) => isProjectOpen(project) || selectedIds.includes(project.id),
        );
  return titledRecords.sort(compareByOrder).map(({ id, title }) => ({ id, label: title }));
}

/** A selected record that was deleted stays in the list, so that the user can remove it. */
export function listFilterOptions(
  type: ReferenceType,
  filter: PerspectiveFilter,
  records: ReferenceRecords,
): FilterOption[] {
  const selectedIds = filter[`${type}Ids`];
  const deletedOptions = selectedIds
    .filter((id) => !records[`${type}s`].has(id))
    .map((id) => ({ id, label: `Deleted ${type}`, isDeleted: true }));
  return [...deletedOptions, ...listExistingOptions(type, selectedIds, records)];
}

export function listSelectedOptions(
  type: ReferenceType,
  filter: PerspectiveFilter,
  records: ReferenceRecords,
): FilterOption[] {
  return listFilterOptions(type, filter, records).filter(({ id }) =>
    filter[`${type}Ids`].includes(id),
  );
}

export function findDeletedReferenceType(
  filter: PerspectiveFilter,
  records: ReferenceRecords,
): ReferenceType | undefined {
  return REFERENCE_TYPES.find((type) =>
    filter[`${type}Ids`].some((id) => !records[`${type}s`].has(id)),
  );
}
