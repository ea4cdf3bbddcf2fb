import type { AgendaItem, DayAgenda } from '@Domain/Agenda/dayAgenda';
import { SLOT_STEP_MIN } from '@Domain/Agenda/freeTime';
import { MINUTES_PER_DAY } from '@Domain/Time/minuteOfDay';

import { toMinuteRange, type MinuteRange } from './minuteRange';

/** Overlapping blocks divide their column into `laneCount` lanes. A block covers `laneSpan`. */
export interface BlockPosition extends MinuteRange {
  laneIndex: number;
  laneSpan: number;
  laneCount: number;
}

export interface Block<Item> extends BlockPosition {
  item: Item;
}

export const SINGLE_LANE = { laneIndex: 0, laneSpan: 1, laneCount: 1 };

/** Clips a range to the day, and extends it to the height of one line of text. */
function toVisibleRange(range: MinuteRange): MinuteRange {
  const startMin = Math.min(Math.max(range.startMin, 0), MINUTES_PER_DAY - SLOT_STEP_MIN);
  const endMin = Math.min(Math.max(range.endMin, startMin + SLOT_STEP_MIN), MINUTES_PER_DAY);
  return { startMin, endMin };
}

/** Returns the groups of blocks that overlap directly or through other blocks. */
function groupOverlappingBlocks(sortedBlocks: readonly BlockPosition[]): BlockPosition[][] {
  const groups: BlockPosition[][] = [];
  let groupEndMin = 0;
  for (const block of sortedBlocks) {
    if (block.startMin >= groupEndMin) groups.push([]);
    groups.at(-1)?.push(block);
    groupEndMin = Math.max(groupEndMin, block.endMin);
  }
  return groups;
}

/** Puts each block into the first free lane, then widens it over the free lanes to its right. */
function assignLanes(group: readonly BlockPosition[]): void {
  const laneEndMinutes: number[] = [];
  for (const block of group) {
    const freeLaneIndex = laneEndMinutes.findIndex((endMin) => endMin <= block.startMin);
    block.laneIndex = freeLaneIndex === -1 ? laneEndMinutes.length : freeLaneIndex;
    laneEndMinutes[block.laneIndex] = block.endMin;
  }
  for (const block of group) {
    const occupiedLaneIndexes = group
      .filter(
        ({ laneIndex, startMin, endMin }) =>
          laneIndex > block.laneIndex && startMin < block.endMin && block.startMin < endMin,
      )
      .map(({ laneIndex }) => laneIndex);
    block.laneCount = laneEndMinutes.length;
    block.laneSpan = Math.min(block.laneCount, ...occupiedLaneIndexes) - block.laneIndex;
  }
}

/** Positions the items of one column so that no block covers another. */
export function layoutBlocks<Item>(
  items: readonly Item[],
  getRange: (item: Item) => MinuteRange,
): Block<Item>[] {
  const blocks = items
    .map((item) => ({ item, ...SINGLE_LANE, ...toVisibleRange(getRange(item)) }))
    .sort((first, second) => first.startMin - second.startMin || second.endMin - first.endMin);
  groupOverlappingBlocks(blocks).forEach(assignLanes);
  return blocks;
}

export function layoutAgendaBlocks({ timedItems, dayInterval }: DayAgenda): Block<AgendaItem>[] {
  return layoutBlocks(timedItems, (item) => toMinuteRange(item, dayInterval));
}
