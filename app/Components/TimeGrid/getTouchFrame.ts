import { MIN_TOUCH_SIZE } from '@Constants/theme';

import type { BlockFrame } from './gridMetrics';

function getBottom({ top, height }: BlockFrame): number {
  return top + height;
}

/**
 * Extends a short `frame` toward `MIN_TOUCH_SIZE`, into the empty space above and below it. It takes
 * at most half of the gap to another of `columnFrames`, so touch areas never overlap.
 */
export function getTouchFrame(frame: BlockFrame, columnFrames: readonly BlockFrame[]): BlockFrame {
  const missingHeight = MIN_TOUCH_SIZE - frame.height;
  if (missingHeight <= 0) return frame;

  let spaceAbove = frame.top;
  let spaceBelow = Infinity;
  for (const other of columnFrames) {
    if (other.left >= frame.left + frame.width || frame.left >= other.left + other.width) continue;
    if (other.top < frame.top)
      spaceAbove = Math.min(spaceAbove, (frame.top - getBottom(other)) / 2);
    if (other.top > frame.top)
      spaceBelow = Math.min(spaceBelow, (other.top - getBottom(frame)) / 2);
  }
  const topInset = Math.min(spaceAbove, Math.max(missingHeight / 2, missingHeight - spaceBelow));
  const bottomInset = Math.min(spaceBelow, missingHeight - topInset);
  return { ...frame, top: frame.top - topInset, height: frame.height + topInset + bottomInset };
}
