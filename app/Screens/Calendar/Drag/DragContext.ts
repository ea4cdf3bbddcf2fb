import type { PanGesture } from 'react-native-gesture-handler';

import { createRequiredContext } from '@Contexts/createRequiredContext';
import type { DragSubject } from '@Domain/CalendarGrid/dragGeometry';

export const DRAG_DELAY_MS = 280;

/** For a `Touchable` inside a `DragSource`: the press that starts a drag is not also a tap. */
export const DRAGGABLE_PRESS_PROPS = {
  delayLongPress: DRAG_DELAY_MS,
  onLongPress: () => undefined,
};

export interface DragControls {
  activeSubject: DragSubject | undefined;
  createDragGesture: (subject: DragSubject) => PanGesture;
  cancelDrag: () => void;
}

export const [DragContext, useDragControls] = createRequiredContext<DragControls>('DragContext');
