import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { DragSubject } from '@Domain/CalendarGrid/dragGeometry';

import { useDragControls } from './DragContext';

interface DragSourceProps extends DragSubject {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Starts a drag on a long press, and dims while its task is dragged. */
export function DragSource({
  mode,
  taskId,
  startMin,
  endMin,
  style,
  children,
}: DragSourceProps): ReactNode {
  const { activeSubject, createDragGesture, cancelDrag } = useDragControls();
  const isDragged = activeSubject?.taskId === taskId;
  const gesture = useMemo(
    () => createDragGesture({ mode, taskId, startMin, endMin }),
    [createDragGesture, mode, taskId, startMin, endMin],
  );

  // A gesture reports no end if its view unmounts, for example when sync completes the task.
  useEffect(() => (isDragged ? cancelDrag : undefined), [isDragged, cancelDrag]);

  return (
    <GestureDetector gesture={gesture} touchAction={mode === 'schedule' ? 'pan-x' : 'none'}>
      <View collapsable={false} style={[style, isDragged && styles.dragged]}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ dragged: { opacity: 0.55 } });
