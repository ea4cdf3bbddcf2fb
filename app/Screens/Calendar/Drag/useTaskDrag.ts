import { useCallback, useMemo, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { Gesture, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';
import {
  measure,
  useAnimatedRef,
  useDerivedValue,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useGridMetrics } from '@Components/TimeGrid/gridMetrics';
import { useServices } from '@Contexts/RuntimeContext';
import {
  findDropTarget,
  hasDragMoved,
  type DragState,
  type DragSubject,
  type DropTarget,
  type Point,
} from '@Domain/CalendarGrid/dragGeometry';

import { DRAG_DELAY_MS, type DragControls } from './DragContext';

export interface TaskDrag {
  dragState: SharedValue<DragState | undefined>;
  dropTarget: DerivedValue<DropTarget>;
  scrollOffset: SharedValue<number>;
  controls: DragControls;
  /** For the view that has exactly the bounds of the scroll view. */
  viewportRef: AnimatedRef<View>;
  scrollRef: AnimatedRef<ScrollView>;
}

function toViewportPoint(event: PanGestureHandlerEventPayload, origin: Point): Point {
  'worklet';
  return { x: event.absoluteX - origin.x, y: event.absoluteY - origin.y };
}

/**
 * Tracks a drag on the UI thread. The gesture callbacks are worklets, so they reach JavaScript
 * functions only through `scheduleOnRN`.
 */
export function useTaskDrag(onDrop: (subject: DragSubject, target: DropTarget) => void): TaskDrag {
  const { haptics } = useServices();
  const { columnsLeft, columnWidth, columnCount, hourHeight } = useGridMetrics();
  const viewportRef = useAnimatedRef<View>();
  const scrollRef = useAnimatedRef<ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const viewportOrigin = useSharedValue<Point>({ x: 0, y: 0 });
  const dragState = useSharedValue<DragState | undefined>(undefined);
  const dropTarget = useDerivedValue((): DropTarget => {
    const drag = dragState.get();
    return drag ? findDropTarget(drag, scrollOffset.get()) : { kind: 'none' };
  });
  const [activeSubject, setActiveSubject] = useState<DragSubject>();

  const createDragGesture = useCallback(
    (subject: DragSubject) => {
      const showDrag = (): void => {
        haptics.playImpact();
        setActiveSubject(subject);
      };
      const hideDrag = (): void => setActiveSubject(undefined);

      return Gesture.Pan()
        .withTestId(`${subject.mode}:${subject.taskId}`)
        .maxPointers(1)
        .activateAfterLongPress(DRAG_DELAY_MS)
        .onStart((event) => {
          'worklet';
          const frame = measure(viewportRef);
          if (!frame) return;
          const { pageX, pageY, width, height } = frame;
          viewportOrigin.set({ x: pageX, y: pageY });
          const pointer = toViewportPoint(event, viewportOrigin.get());
          dragState.set({
            subject,
            pointer,
            startPointer: pointer,
            startScrollOffset: scrollOffset.get(),
            viewport: { width, height, columnsLeft, columnWidth, columnCount, hourHeight },
          });
          scheduleOnRN(showDrag);
        })
        .onUpdate((event) => {
          'worklet';
          const drag = dragState.get();
          if (drag)
            dragState.set({ ...drag, pointer: toViewportPoint(event, viewportOrigin.get()) });
        })
        .onEnd((_event, isReleased) => {
          'worklet';
          const drag = dragState.get();
          if (drag && isReleased && hasDragMoved(drag, scrollOffset.get()))
            scheduleOnRN(onDrop, drag.subject, findDropTarget(drag, scrollOffset.get()));
          dragState.set(undefined);
          scheduleOnRN(hideDrag);
        });
    },
    [
      haptics,
      onDrop,
      viewportRef,
      viewportOrigin,
      dragState,
      scrollOffset,
      columnsLeft,
      columnWidth,
      columnCount,
      hourHeight,
    ],
  );

  const cancelDrag = useCallback(() => {
    dragState.set(undefined);
    setActiveSubject(undefined);
  }, [dragState]);

  const controls = useMemo(
    () => ({ activeSubject, createDragGesture, cancelDrag }),
    [activeSubject, createDragGesture, cancelDrag],
  );
  return { controls, viewportRef, scrollRef, dragState, dropTarget, scrollOffset };
}
