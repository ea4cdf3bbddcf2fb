import { useCallback } from 'react';
import {
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
} from 'react-native-reanimated';

import { getMinuteOffset, useGridMetrics } from '@Components/TimeGrid/gridMetrics';
import { clampValue, getAutoScrollVelocity, hasDragMoved } from '@Domain/CalendarGrid/dragGeometry';
import { MINUTES_PER_DAY } from '@Domain/Time/minuteOfDay';

import type { TaskDrag } from './useTaskDrag';

/** Every drag from the drawer crosses the bottom edge, which must not scroll the grid. */
const EDGE_DELAY_MS = 300;

/** Scrolls the grid while the pointer rests near its top or bottom edge. Runs on every frame. */
export function useAutoScroll({ dragState, scrollOffset, scrollRef }: TaskDrag): void {
  const contentHeight = getMinuteOffset(MINUTES_PER_DAY, useGridMetrics());
  const edgeDurationMs = useSharedValue(0);

  const scrollAtEdge = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const drag = dragState.get();
      if (!drag || !hasDragMoved(drag, scrollOffset.get())) return;
      const frameDurationMs = timeSincePreviousFrame ?? 0;
      const velocity = getAutoScrollVelocity(drag);
      edgeDurationMs.set(velocity === 0 ? 0 : edgeDurationMs.get() + frameDurationMs);
      if (edgeDurationMs.get() < EDGE_DELAY_MS) return;
      const offset = scrollOffset.get() + velocity * frameDurationMs;
      scrollTo(scrollRef, 0, clampValue(offset, 0, contentHeight - drag.viewport.height), false);
    },
    [dragState, scrollOffset, scrollRef, edgeDurationMs, contentHeight],
  );
  useFrameCallback(scrollAtEdge);
}
