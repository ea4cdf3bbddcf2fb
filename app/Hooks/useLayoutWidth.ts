import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/** Returns the width of the view that receives `onLayout`, or the window's until it is measured. */
export function useLayoutWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || windowWidth,
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
