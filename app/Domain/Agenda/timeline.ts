import type { Instant } from '@Domain/Time/instant';
import { getDurationMin, hasOverlap, type Interval } from '@Domain/Time/interval';

import type { AgendaItem, DayAgenda } from './dayAgenda';
import { selectFreeIntervals, SLOT_STEP_MIN, type PlanningHours } from './freeTime';

export type TimelineRow = { key: string; start: Instant } & (
  | { kind: 'items'; items: AgendaItem[] }
  | { kind: 'freeInterval'; interval: Interval }
  | { kind: 'currentTime' }
);

type ItemsRow = Extract<TimelineRow, { kind: 'items' }>;

/** More cards than this in one row are unreadable at phone width. */
const MAX_ITEMS_PER_ROW = 2;

function groupOverlappingItems(sortedItems: readonly AgendaItem[]): ItemsRow[] {
  const rows: ItemsRow[] = [];
  for (const item of sortedItems) {
    const lastRowItems = rows.at(-1)?.items ?? [];
    const fitsLastRow =
      lastRowItems.length < MAX_ITEMS_PER_ROW &&
      lastRowItems.some((rowItem) => hasOverlap(rowItem, item));
    if (fitsLastRow) lastRowItems.push(item);
    else rows.push({ kind: 'items', key: item.key, start: item.start, items: [item] });
  }
  return rows;
}

/** Returns the day's timed items, remaining free intervals and current time, in time order. */
export function buildTimelineRows(
  agenda: DayAgenda,
  now: Instant,
  hours: PlanningHours,
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  if (hasOverlap({ start: now, end: now }, agenda.dayInterval)) {
    rows.push({ kind: 'currentTime', key: 'currentTime', start: now });
  }
  rows.push(...groupOverlappingItems(agenda.timedItems));
  for (const interval of selectFreeIntervals(agenda, now, hours)) {
    if (getDurationMin(interval) < SLOT_STEP_MIN) continue;
    rows.push({
      kind: 'freeInterval',
      key: `free:${interval.end}`,
      start: interval.start,
      interval,
    });
  }
  return rows.sort((first, second) => first.start - second.start);
}
