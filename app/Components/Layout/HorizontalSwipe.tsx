import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 30;

interface HorizontalSwipeProps {
  /** Receives 1 for a swipe toward the next page and -1 for the previous one. */
  onSwipe: (pageOffset: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function HorizontalSwipe({ onSwipe, style, children }: HorizontalSwipeProps): ReactNode {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
