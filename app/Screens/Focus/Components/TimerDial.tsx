import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { ProgressRing } from '@Components/Base/ProgressRing';
import { ProgressBar } from '@Components/Charts/ProgressBar';
import { COMPACT_FONT_SCALE, SPACING, TYPOGRAPHY, type ColorToken } from '@Constants/theme';
import { getPhaseProgress, listPhases, type FocusPhase } from '@Domain/Focus/focusPhases';
import type { FocusPlan } from '@Domain/Focus/focusSession';
import { formatCountdown } from '@Domain/Time/formatDuration';
import { useIsLargeText } from '@Hooks/useIsLargeText';

const MAX_RING_SIZE = 292;
const MIN_RING_SIZE = { defaultText: 176, largeText: 216 };

interface TimerDialProps {
  plan: FocusPlan;
  phase: FocusPhase;
  offsetMs: number;
  title: string;
  caption: string;
  color: ColorToken;
}

/** The countdown ring above one bar per phase. The ring shrinks to the space that is left. */
export function TimerDial({
  plan,
  phase,
  offsetMs,
  title,
  caption,
  color,
}: TimerDialProps): ReactNode {
  const [ringSize, setRingSize] = useState(MAX_RING_SIZE);
  const minRingSize = useIsLargeText() ? MIN_RING_SIZE.largeText : MIN_RING_SIZE.defaultText;
  const scale = ringSize / MAX_RING_SIZE;
  const { fontSize, lineHeight } = TYPOGRAPHY.countdown;
  return (
    <View style={styles.dial}>
      <View
        style={[styles.ringArea, { minHeight: minRingSize }]}
        onLayout={({ nativeEvent: { layout } }) =>
          setRingSize(Math.max(minRingSize, Math.min(layout.width, layout.height)))
        }
      >
        <View accessible role="timer" style={styles.ring}>
          <ProgressRing
            progress={1 - getPhaseProgress(phase, offsetMs)}
            size={ringSize}
            strokeWidth={14 * scale}
            color={color}
          >
            <AppText variant="callout" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {title}
            </AppText>
            <AppText
              variant="countdown"
              isTabular
              allowFontScaling={false}
              style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
            >
              {formatCountdown(phase.endOffsetMs - offsetMs)}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {caption}
            </AppText>
          </ProgressRing>
        </View>
      </View>
      <View style={styles.phases}>
        {listPhases(plan).map((plannedPhase) => (
          <ProgressBar
            key={plannedPhase.startOffsetMs}
            progress={getPhaseProgress(plannedPhase, offsetMs)}
            color={plannedPhase.kind === 'work' ? 'focus' : 'routine'}
            style={{ flex: plannedPhase.kind === 'work' ? 5 : 1 }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  ringArea: {
    flexGrow: 1,
    maxHeight: MAX_RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Out of the flow, so that the ring's size does not affect the area that it is measured from.
  ring: { position: 'absolute' },
  phases: { width: 240, flexDirection: 'row', alignSelf: 'center', gap: SPACING.xs },
});
