import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE, SPACING } from '@Constants/theme';
import { createRequiredContext } from '@Contexts/createRequiredContext';
import type { BlockPosition } from '@Domain/CalendarGrid/blockLayout';
import { MINUTES_PER_HOUR } from '@Domain/Time/minuteOfDay';
import { useLocalePreferences } from '@Hooks/useTime';

const BASE_HOUR_HEIGHT = 72;
/** Makes a 15-minute block a full-size touch target. */
const ZOOMED_HOUR_HEIGHT = 180;

/** The width from which seven day columns have room for titles. */
export const MIN_WIDE_GRID_WIDTH = 640;

/** Below this width, a block omits its time range. */
const NARROW_BLOCK_WIDTH = 88;
const BLOCK_GAP = 2;

interface GridSize {
  width: number;
  columnCount: number;
  startHour: number;
  /** Exclusive. */
  endHour: number;
}

interface GridMetrics extends Omit<GridSize, 'width'> {
  hourHeight: number;
  /** The width of the hour labels. */
  columnsLeft: number;
  columnWidth: number;
  /** Several columns share a phone's width, so the hour labels and margins are minimal. */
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

export function useGridLayout(
  { width, columnCount, startHour, endHour }: GridSize,
  isZoomed = false,
): GridMetrics {
  const { uses24HourClock } = useLocalePreferences();
  const textScale = useGridTextScale();
  return useMemo(() => {
    const isNarrow = columnCount > 1 && width < MIN_WIDE_GRID_WIDTH;
    const narrowLabelWidth = uses24HourClock ? 28 : 42;
    const columnsLeft = (isNarrow ? narrowLabelWidth : 64) * textScale;
    const rightMargin = isNarrow ? 0 : SPACING.lg;
    return {
      columnCount,
      startHour,
      endHour,
      isNarrow,
      columnsLeft,
      hourHeight: isZoomed ? ZOOMED_HOUR_HEIGHT : Math.round(BASE_HOUR_HEIGHT * textScale),
      columnWidth: (width - columnsLeft - rightMargin) / columnCount,
    };
  }, [width, columnCount, startHour, endHour, isZoomed, uses24HourClock, textScale]);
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
