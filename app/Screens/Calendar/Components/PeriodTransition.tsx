import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { LocalDate } from '@Domain/Time/localDate';

const SLIDE_DISTANCE = 48;
const SLIDE_DURATION_MS = 200;

interface PeriodTransitionProps {
  startDate: LocalDate;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Slides `children` in from the right when `startDate` increases, and otherwise from the left. */
export function PeriodTransition({ startDate, style, children }: PeriodTransitionProps): ReactNode {
  const previousStartDate = useRef(startDate);
  const offsetFraction = useSharedValue(0);

  useLayoutEffect(() => {
    if (startDate === previousStartDate.current) return;
    offsetFraction.set(startDate > previousStartDate.current ? 1 : -1);
    offsetFraction.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
    previousStartDate.current = startDate;
  }, [startDate, offsetFraction]);

  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offsetFraction.get()),
    transform: [{ translateX: offsetFraction.get() * SLIDE_DISTANCE }],
  }));
  return <Animated.View style={[style, slideStyle]}>{children}</Animated.View>;
}
