import { formatNumber } from './formatNumber';

/** Formats as "1 task" or "1,200 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
