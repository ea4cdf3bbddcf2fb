import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@Contexts/RuntimeContext';
import type { Task } from '@Domain/Tasks/task';
import { useTaskActions } from '@Hooks/useTaskActions';

const CHECK_DURATION_MS = 200;
const COLLAPSE_DURATION_MS = 160;
const UNCONSTRAINED_HEIGHT = 10_000;

interface AnimatedCompletion {
  isCompleting: boolean;
  collapseStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  measureRow: (event: LayoutChangeEvent) => void;
  startCompletion: () => void;
}

/** Shows the check, collapses the row, and then completes `task`, even if the row has unmounted. */
export function useAnimatedCompletion(task: Task): AnimatedCompletion {
  const { haptics } = useServices();
  const { completeTask } = useTaskActions();
  // A list can reuse the row for another task during the animation, so the state holds an id.
  const [completingTaskId, setCompletingTaskId] = useState<string>();
  const isCompleting = completingTaskId === task.id;
  const rowHeight = useSharedValue(0);
  const visibleFraction = useSharedValue(1);

  const collapseStyle = useAnimatedStyle<ViewStyle>(() =>
    isCompleting
      ? { opacity: visibleFraction.get(), maxHeight: rowHeight.get() * visibleFraction.get() }
      : { opacity: 1, maxHeight: UNCONSTRAINED_HEIGHT },
  );

  function measureRow(event: LayoutChangeEvent): void {
    if (!isCompleting) rowHeight.set(event.nativeEvent.layout.height);
  }

  function startCompletion(): void {
    if (isCompleting) return;
    haptics.playImpact();
    setCompletingTaskId(task.id);
    visibleFraction.set(1);
    // With reduced motion, the check still shows for the delay, and the row then hides at once.
    visibleFraction.set(
      withDelay(
        CHECK_DURATION_MS,
        withTiming(0, { duration: COLLAPSE_DURATION_MS, reduceMotion: ReduceMotion.System }),
        ReduceMotion.Never,
      ),
    );
    setTimeout(() => {
      completeTask(task);
      setCompletingTaskId(undefined);
    }, CHECK_DURATION_MS + COLLAPSE_DURATION_MS);
  }

  return { isCompleting, collapseStyle, measureRow, startCompletion };
}
