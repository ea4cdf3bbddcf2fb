// Every function here is a worklet that runs on the UI thread. A worklet can call only worklets
// that are declared above it.
import { SLOT_STEP_MIN } from '@Domain/Agenda/freeTime';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@Domain/Time/minuteOfDay';

import type { MinuteRange } from './minuteRange';

/** The range is the task's position before the drag. In `schedule` mode it starts at 0. */
export interface DragSubject extends MinuteRange {
  mode: 'schedule' | 'move' | 'resize';
  taskId: string;
}

/** The visible part of the grid, in points. The day columns start at `columnsLeft`. */
interface GridViewport {
  width: number;
  height: number;
  columnsLeft: number;
  columnWidth: number;
  columnCount: number;
  hourHeight: number;
}

/** Relative to the top left corner of the viewport. */
export interface Point {
  x: number;
  y: number;
}

export interface DragState {
  subject: DragSubject;
  viewport: GridViewport;
  startPointer: Point;
  startScrollOffset: number;
  pointer: Point;
}

type SlotTarget = MinuteRange & { kind: 'slot'; columnIndex: number };
export type DropTarget = SlotTarget | { kind: 'drawer' } | { kind: 'none' };

const MIN_DRAG_DISTANCE = 6;
const AUTO_SCROLL_EDGE_HEIGHT = 44;
/** In points per millisecond. */
const AUTO_SCROLL_SPEED = { min: 0.15, max: 0.7 };

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

function snapToStep(minute: number): number {
  'worklet';
  return Math.round(minute / SLOT_STEP_MIN) * SLOT_STEP_MIN;
}

function getColumnIndex({ x }: Point, viewport: GridViewport): number {
  'worklet';
  const columnIndex = Math.floor((x - viewport.columnsLeft) / viewport.columnWidth);
  return clampValue(columnIndex, 0, viewport.columnCount - 1);
}

function getContentTranslationY(drag: DragState, scrollOffset: number): number {
  'worklet';
  return drag.pointer.y + scrollOffset - (drag.startPointer.y + drag.startScrollOffset);
}

/** A long press without movement must not snap a task to the nearest step. */
export function hasDragMoved(drag: DragState, scrollOffset: number): boolean {
  'worklet';
  const { pointer, startPointer, startScrollOffset } = drag;
  const pointerDistance = Math.hypot(pointer.x - startPointer.x, pointer.y - startPointer.y);
  return pointerDistance + Math.abs(scrollOffset - startScrollOffset) >= MIN_DRAG_DISTANCE;
}

function getDraggedRange(drag: DragState, scrollOffset: number): MinuteRange {
  'worklet';
  const { subject, viewport, pointer } = drag;
  const distance =
    subject.mode === 'schedule'
      ? pointer.y + scrollOffset
      : getContentTranslationY(drag, scrollOffset);
  const offsetMin = (distance / viewport.hourHeight) * MINUTES_PER_HOUR;
  if (subject.mode === 'resize') {
    const earliestEndMin = Math.max(subject.startMin + SLOT_STEP_MIN, 0);
    const endMin = clampValue(
      snapToStep(subject.endMin + offsetMin),
      earliestEndMin,
      MINUTES_PER_DAY,
    );
    return { startMin: subject.startMin, endMin };
  }
  const startMin = clampValue(
    snapToStep(subject.startMin + offsetMin),
    subject.startMin < 0 ? -Infinity : 0,
    MINUTES_PER_DAY - SLOT_STEP_MIN,
  );
  return { startMin, endMin: startMin + subject.endMin - subject.startMin };
}

/** The drawer is directly below the viewport, and accepts only a block that is being moved. */
export function findDropTarget(drag: DragState, scrollOffset: number): DropTarget {
  'worklet';
  const { subject, viewport, pointer, startPointer } = drag;
  if (pointer.x < 0 || pointer.x > viewport.width || pointer.y < 0) return { kind: 'none' };
  if (pointer.y > viewport.height) return { kind: subject.mode === 'move' ? 'drawer' : 'none' };
  const columnIndex = getColumnIndex(subject.mode === 'resize' ? startPointer : pointer, viewport);
  const { startMin, endMin } = getDraggedRange(drag, scrollOffset);
  return { kind: 'slot', columnIndex, startMin, endMin };
}

/** Returns points per millisecond: negative near the top edge, positive near the bottom edge. */
export function getAutoScrollVelocity({ pointer, viewport }: DragState): number {
  'worklet';
  const edgeDistance = Math.min(pointer.y, viewport.height - pointer.y);
  if (edgeDistance < 0 || edgeDistance >= AUTO_SCROLL_EDGE_HEIGHT) return 0;
  const { min, max } = AUTO_SCROLL_SPEED;
  const speed = max - ((max - min) * edgeDistance) / AUTO_SCROLL_EDGE_HEIGHT;
  return pointer.y < viewport.height / 2 ? -speed : speed;
}
