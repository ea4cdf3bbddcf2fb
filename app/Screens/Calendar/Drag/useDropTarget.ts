import { useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DropTarget } from '@Domain/CalendarGrid/dragGeometry';

/** Copies `dropTarget` into React state, for text. It renders once per snap step, not per frame. */
export function useDropTarget(dropTarget: DerivedValue<DropTarget>): DropTarget {
  const [target, setTarget] = useState<DropTarget>({ kind: 'none' });
  useAnimatedReaction(
    () => dropTarget.get(),
    (currentTarget, previousTarget) => {
      if (JSON.stringify(currentTarget) !== JSON.stringify(previousTarget))
        scheduleOnRN(setTarget, currentTarget);
    },
  );
  return target;
}
