import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE, SPACING } from '@Constants/theme';
import { createRequiredContext } from '@Contexts/createRequiredContext';
import type { BlockPosition } from '@Domain/CalendarGrid/blockLayout';
import { MINUTES_PER_HOUR } from '@Domain/Time/minuteOfDay';
import { useLocalePreferences } from '@Hooks/useTime';

const BASE_HOUR_HEIGHT = 72;

/** Below these widths, a column or a block shows only the essentials. */
const NARROW_COLUMN_WIDTH = 96;
const NARROW_BLOCK_WIDTH = 88;
const BLOCK_GAP = 2;

interface GridSize {
  width: number;
  columnCount: number;
  startHour: number;
  /** Exclusive. */
  endHour: number;
}

interface GridMetrics extends GridSize {
  hourHeight: number;
  /** The width of the hour labels. */
  columnsLeft: number;
  columnWidth: number;
  isNarrow: boolean;
}

/** Relative to the block's column. */
export interface BlockFrame {
  top: number;
  left: number;
  width: number;
  height: number;
}

export const [GridMetricsContext, useGridMetrics] =
  createRequiredContext<GridMetrics>('GridMetricsContext');

export function useGridLayout(size: GridSize): GridMetrics {
  const { uses24HourClock } = useLocalePreferences();
  const textScale = useGridTextScale();
  const isNarrow = size.width / size.columnCount < NARROW_COLUMN_WIDTH;
  const narrowLabelWidth = uses24HourClock ? 28 : 42;
  const columnsLeft = (isNarrow ? narrowLabelWidth : 64) * textScale;
  const rightMargin = isNarrow ? 0 : SPACING.lg;
  return {
    ...size,
    isNarrow,
    columnsLeft,
    hourHeight: Math.round(BASE_HOUR_HEIGHT * textScale),
    columnWidth: (size.width - columnsLeft - rightMargin) / size.columnCount,
  };
}

export function useGridTextScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), COMPACT_FONT_SCALE);
}

export function listHours({ startHour, endHour }: GridMetrics): number[] {
  return Array.from({ length: endHour - startHour }, (_, index) => startHour + index);
}

export function getMinuteOffset(minute: number, { startHour, hourHeight }: GridMetrics): number {
  'worklet';
  return (minute / MINUTES_PER_HOUR - startHour) * hourHeight;
}

export function getBlockFrame(position: BlockPosition, metrics: GridMetrics): BlockFrame {
  // A single column needs no gap after its last lane.
  const lanesWidth = metrics.columnWidth + (metrics.columnCount === 1 ? BLOCK_GAP : 0);
  const laneWidth = lanesWidth / position.laneCount;
  const top = getMinuteOffset(position.startMin, metrics);
  return {
    top,
    left: position.laneIndex * laneWidth,
    width: Math.max(position.laneSpan * laneWidth - BLOCK_GAP, 1),
    height: getMinuteOffset(position.endMin, metrics) - top - 1,
  };
}

export function isFrameNarrow(frame: BlockFrame): boolean {
  return frame.width < NARROW_BLOCK_WIDTH;
}
