import type { OpenRecords } from '@Domain/Records/openRecords';

export const FREE_ACTIVE_PROJECT_LIMIT = 3;

/** Returns how many more projects may become active: `Infinity` on Pro, and never less than 0. */
export function countRemainingProjectSlots(
  projects: OpenRecords['projects'],
  isPro: boolean,
): number {
  if (isPro) return Infinity;
  const activeCount = [...projects.values()].filter(({ status }) => status === 'active').length;
  return Math.max(0, FREE_ACTIVE_PROJECT_LIMIT - activeCount);
}
