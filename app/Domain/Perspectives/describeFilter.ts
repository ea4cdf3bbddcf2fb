import { formatCount } from '@Domain/Text/formatCount';
import { formatDuration } from '@Domain/Time/formatDuration';

import { listSelectedOptions, REFERENCE_TYPES, type ReferenceRecords } from './filterOptions';
import type { PerspectiveFilter } from './perspective';

function describeDueRange(dayCount: number): string {
  if (dayCount === 0) return 'Due today';
  return dayCount === 1 ? 'Due by tomorrow' : `Due within ${dayCount} days`;
}

/** Returns one label for each field of `filter` that is set. */
export function listConditionLabels(
  filter: PerspectiveFilter,
  records: ReferenceRecords,
): string[] {
  const parts = REFERENCE_TYPES.map((type) =>
    listSelectedOptions(type, filter, records)
      .map((option) => option.label)
      .join(', '),
  );
  if (filter.flagged) parts.push('Flagged');
  if (filter.dueWithinDays !== undefined) parts.push(describeDueRange(filter.dueWithinDays));
  if (filter.maxEstimate !== undefined) parts.push(`Up to ${formatDuration(filter.maxEstimate)}`);
  return parts.filter(Boolean);
}

/** Formats as "@calls, @home · Flagged · Up to 15 min". */
export function describeFilter(filter: PerspectiveFilter, records: ReferenceRecords): string {
  return listConditionLabels(filter, records).join(' · ') || 'All tasks';
}

export function describeMatchCount(matchCount: number): string {
  return matchCount === 0
    ? 'No tasks match'
    : formatCount(matchCount, 'task matches', 'tasks match');
}
