import type { SharedValue } from 'react-native-reanimated';

/** The state that all rows of a list share on the UI thread. */
export interface DragState {
  /** The index of the dragged row, or `undefined` while no row is dragged. */
  sourceIndex: SharedValue<number | undefined>;
  /** The top of the dragged row, relative to the viewport. */
  dragY: SharedValue<number>;
  scrollOffset: SharedValue<number>;
}

export interface Move {
  sourceIndex: number;
  targetIndex: number;
}

/** Returns the index of the row position that is nearest to `contentY`. */
export function findTargetIndex(contentY: number, rowHeight: number, rowCount: number): number {
  'worklet';
  return Math.min(Math.max(Math.round(contentY / rowHeight), 0), rowCount - 1);
}

/** Returns the index that the row at `index` has after `move`. */
export function getIndexAfterMove(index: number, { sourceIndex, targetIndex }: Move): number {
  if (index === sourceIndex) return targetIndex;
  if (index > sourceIndex && index <= targetIndex) return index - 1;
  return index < sourceIndex && index >= targetIndex ? index + 1 : index;
}
