import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useGridMetrics } from '@Components/TimeGrid/gridMetrics';

interface ScrollAnchor {
  onViewportLayout: (event: LayoutChangeEvent) => void;
  /** Call before the hour height changes. */
  saveAnchor: () => void;
  /** Call when the content has its new size. */
  restoreAnchor: () => void;
}

/** Keeps the same time at the center of the viewport across a change of the hour height. */
export function useScrollAnchor(
  scrollRef: RefObject<ScrollView | null>,
  scrollOffset: SharedValue<number>,
): ScrollAnchor {
  const { hourHeight } = useGridMetrics();
  const centerY = useRef(0);
  const anchorHour = useRef<number>(undefined);
  return {
    onViewportLayout({ nativeEvent }) {
      centerY.current = nativeEvent.layout.height / 2;
    },
    saveAnchor() {
      anchorHour.current = (scrollOffset.get() + centerY.current) / hourHeight;
    },
    restoreAnchor() {
      if (anchorHour.current === undefined) return;
      const y = Math.max(anchorHour.current * hourHeight - centerY.current, 0);
      anchorHour.current = undefined;
      scrollRef.current?.scrollTo({ y, animated: false });
    },
  };
}
