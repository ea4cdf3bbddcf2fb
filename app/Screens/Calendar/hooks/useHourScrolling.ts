import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getMinuteOffset, useGridMetrics } from '@Components/TimeGrid/gridMetrics';
import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { toClockTime } from '@Domain/Time/instant';
import { MINUTES_PER_HOUR, toMinuteOfDay } from '@Domain/Time/minuteOfDay';
import { useSettings } from '@Hooks/useSettings';
import { useToday } from '@Hooks/useTime';

export interface PeriodViewHandle {
  scrollToCurrentTime: () => void;
}

/**
 * Implements `PeriodViewHandle`, and returns a function to call when the content has a size. Its first
 * call scrolls to the current time if today is visible, or else to the start of the planning hours.
 */
export function useHourScrolling(
  scrollRef: RefObject<ScrollView | null>,
  agendas: readonly DayAgenda[],
  handleRef: Ref<PeriodViewHandle>,
): () => void {
  const metrics = useGridMetrics();
  const { clock } = useServices();
  const { planningStartTime } = useSettings();
  const today = useToday();
  const isMotionReduced = useReducedMotion();
  const hasInitialOffset = useRef(false);

  function scrollToMinute(minute: number, animated: boolean): void {
    const y = Math.max(getMinuteOffset(minute, metrics) - SPACING.lg, 0);
    scrollRef.current?.scrollTo({ y, animated });
  }

  function getPreviousHourMinute(): number {
    const currentHour = Math.floor(toMinuteOfDay(toClockTime(clock.getNow())) / MINUTES_PER_HOUR);
    return (currentHour - 1) * MINUTES_PER_HOUR;
  }

  useImperativeHandle(handleRef, () => ({
    scrollToCurrentTime: () => scrollToMinute(getPreviousHourMinute(), !isMotionReduced),
  }));

  return () => {
    if (hasInitialOffset.current) return;
    hasInitialOffset.current = true;
    const isTodayVisible = agendas.some(({ date }) => date === today);
    scrollToMinute(
      isTodayVisible ? getPreviousHourMinute() : toMinuteOfDay(planningStartTime),
      false,
    );
  };
}
