import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedProps,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import type { Category } from '@Constants/categories';
import { COMPACT_FONT_SCALE } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';

const ACTIVATION_DISTANCE = 14;
const TRIGGER_DISTANCE = 72;
const LABEL_WIDTH = 80;
const RETURN_DURATION_MS = 180;

interface SwipeAction extends Category {
  onTrigger: () => void;
}

interface SwipeableRowProps extends Pick<AnimatedProps<ViewProps>, 'style' | 'onLayout'> {
  testId: string;
  isEnabled: boolean;
  /** The action panels are mounted only during a swipe, which keeps rows cheap to scroll. */
  isSwiping: boolean;
  onSwipingChange: (isSwiping: boolean) => void;
  /** Revealed on the left by a swipe to the right. */
  leftAction: SwipeAction;
  rightAction: SwipeAction;
  children: ReactNode;
}

/** Lies just outside the row, and slides in with it. */
function ActionPanel({ action, side }: { action: SwipeAction; side: 'left' | 'right' }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.panel, styles[side], { backgroundColor: colors[action.color] }]}
    >
      <View style={styles.label}>
        <Icon name={action.icon} size={22} color="background" />
        <AppText
          variant="captionStrong"
          color="background"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {action.label}
        </AppText>
      </View>
    </View>
  );
}

/** Triggers an action on release past `TRIGGER_DISTANCE`. The row never stays open. */
export function SwipeableRow({
  testId,
  isEnabled,
  isSwiping,
  onSwipingChange,
  leftAction,
  rightAction,
  style,
  onLayout,
  children,
}: SwipeableRowProps): ReactNode {
  const { haptics } = useServices();
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  function playThresholdHaptic(): void {
    haptics.playSelection();
  }

  function triggerAction(translationX: number): void {
    if (translationX >= TRIGGER_DISTANCE) leftAction.onTrigger();
    if (translationX <= -TRIGGER_DISTANCE) rightAction.onTrigger();
  }

  const gesture = Gesture.Pan()
    .withTestId(testId)
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(onSwipingChange, true))
    .onUpdate(({ translationX }) => {
      const wasPastThreshold = Math.abs(offsetX.get()) >= TRIGGER_DISTANCE;
      const isPastThreshold = Math.abs(translationX) >= TRIGGER_DISTANCE;
      if (isPastThreshold !== wasPastThreshold) scheduleOnRN(playThresholdHaptic);
      offsetX.set(translationX);
    })
    .onEnd(({ translationX }, wasReleased) => {
      if (wasReleased) scheduleOnRN(triggerAction, translationX);
      offsetX.set(
        withTiming(0, { duration: RETURN_DURATION_MS }, (isFinished) => {
          if (isFinished) scheduleOnRN(onSwipingChange, false);
        }),
      );
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View style={[offsetStyle, style]} onLayout={onLayout}>
          {isSwiping && <ActionPanel action={leftAction} side="left" />}
          {children}
          {isSwiping && <ActionPanel action={rightAction} side="right" />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  panel: { position: 'absolute', top: 0, bottom: 0, width: '100%', justifyContent: 'center' },
  left: { right: '100%', alignItems: 'flex-end' },
  right: { left: '100%' },
  label: { width: LABEL_WIDTH, alignItems: 'center' },
});
