import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { clamp, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_FONT_SCALE } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import type { ReorderableRecord } from '@Domain/Records/moveRecord';

import { findTargetIndex, getIndexAfterMove, type Move } from '../dragGeometry';
import { ReorderRow } from './ReorderRow';
import { useDragScroll } from '../hooks/useDragScroll';

const BASE_ROW_HEIGHT = 62;
const OFFSCREEN_ROW_COUNT = 10;

interface ReorderListProps {
  items: readonly ReorderableRecord[];
  /** -1 if no row is selected. */
  selectedIndex: number;
  onSelect: (id: string) => void;
  onMove: (id: string, targetIndex: number) => void;
}

/**
 * Mounts only the rows near the viewport. They have equal heights and are positioned by
 * transform, so a drag moves them on the UI thread without a layout pass.
 */
export function ReorderList({
  items,
  selectedIndex,
  onSelect,
  onMove,
}: ReorderListProps): ReactNode {
  const { haptics } = useServices();
  const rowHeight = BASE_ROW_HEIGHT * clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const rowCount = items.length;
  const contentHeight = rowCount * rowHeight;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const [pendingMove, setPendingMove] = useState<Move>();
  const sourceIndex = useSharedValue<number | undefined>(undefined);
  const dragY = useSharedValue(0);
  const { scrollRef, scrollOffset, handleScroll } = useDragScroll({
    isDragging: pendingMove !== undefined,
    dragY,
    rowHeight,
    viewportHeight,
    contentHeight,
  });

  function previewMove(move: Move): void {
    haptics.playSelection();
    setPendingMove(move);
  }

  function finishDrag(id: string, targetIndex: number): void {
    setPendingMove(undefined);
    onSelect(id);
    onMove(id, targetIndex);
  }

  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / rowHeight),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setFirstVisibleIndex, index);
    },
  );
  useAnimatedReaction(
    (): Move | undefined => {
      const index = sourceIndex.get();
      const targetIndex = findTargetIndex(dragY.get() + scrollOffset.get(), rowHeight, rowCount);
      return index === undefined ? undefined : { sourceIndex: index, targetIndex };
    },
    (move, previousMove) => {
      if (move && move.targetIndex !== previousMove?.targetIndex) scheduleOnRN(previewMove, move);
    },
  );

  // Keeps the selected row in view when a button moves it.
  useEffect(() => {
    if (selectedIndex < 0) return;
    const rowTop = selectedIndex * rowHeight;
    scrollRef.current?.scrollTo({
      y: clamp(scrollOffset.get(), rowTop + rowHeight - viewportHeight, rowTop),
    });
  }, [selectedIndex, rowHeight, viewportHeight, scrollOffset, scrollRef]);

  const minIndex = firstVisibleIndex - OFFSCREEN_ROW_COUNT;
  const maxIndex = firstVisibleIndex + viewportHeight / rowHeight + OFFSCREEN_ROW_COUNT;
  return (
    <Animated.ScrollView
      ref={scrollRef}
      scrollEventThrottle={16}
      contentContainerStyle={{ height: contentHeight }}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onScroll={handleScroll}
    >
      {items.map((item, index) => {
        const displayIndex = pendingMove ? getIndexAfterMove(index, pendingMove) : index;
        if (displayIndex < minIndex || displayIndex > maxIndex) return null;
        return (
          <ReorderRow
            key={item.id}
            item={item}
            layout={{ index, displayIndex, rowHeight, rowCount }}
            dragState={{ sourceIndex, dragY, scrollOffset }}
            isSelected={index === (pendingMove?.sourceIndex ?? selectedIndex)}
            onSelect={onSelect}
            onDrop={finishDrag}
          />
        );
      })}
    </Animated.ScrollView>
  );
}
