import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

const SCROLL_SPEED_PER_MS = 0.5;

interface DragScrollOptions {
  isDragging: boolean;
  /** The top of the dragged row, relative to the viewport. */
  dragY: SharedValue<number>;
  rowHeight: number;
  viewportHeight: number;
  contentHeight: number;
}

interface DragScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  handleScroll: ReturnType<typeof useAnimatedScrollHandler>;
}

/** Tracks the scroll offset, and scrolls while the dragged row touches an edge of the viewport. */
export function useDragScroll({
  isDragging,
  dragY,
  rowHeight,
  viewportHeight,
  contentHeight,
}: DragScrollOptions): DragScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const overshoot = dragY.get() - clamp(dragY.get(), 0, viewportHeight - rowHeight);
    if (overshoot === 0) return;
    const distance = Math.sign(overshoot) * SCROLL_SPEED_PER_MS * (timeSincePreviousFrame ?? 0);
    const offset = clamp(
      scrollOffset.get() + distance,
      0,
      Math.max(0, contentHeight - viewportHeight),
    );
    scrollOffset.set(offset);
    scrollTo(scrollRef, 0, offset, false);
  }, false);
  useEffect(() => frameCallback.setActive(isDragging), [frameCallback, isDragging]);

  return { scrollRef, scrollOffset, handleScroll };
}
