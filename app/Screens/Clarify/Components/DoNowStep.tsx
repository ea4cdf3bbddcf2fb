import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import { ProgressRing } from '@Components/Base/ProgressRing';
import { CATEGORIES } from '@Constants/categories';
import { SPACING } from '@Constants/theme';
import { completeTask, setTaskStatus } from '@Domain/Tasks/taskCommands';
import { formatCountdown } from '@Domain/Time/formatDuration';
import { MINUTE_MS } from '@Domain/Time/instant';
import { useTickingNow } from '@Hooks/useTickingNow';

import { StepLayout, type StepProps } from './StepLayout';

const TIMER_DURATION_MS = 2 * MINUTE_MS;

function TwoMinuteTimer(): ReactNode {
  const now = useTickingNow();
  const [startedAt] = useState(now);
  const remainingMs = Math.max(0, TIMER_DURATION_MS - Math.max(0, now - startedAt));
  return (
    <View role="timer" style={styles.timer}>
      <ProgressRing
        progress={remainingMs / TIMER_DURATION_MS}
        size={240}
        strokeWidth={10}
        color={CATEGORIES.done.color}
      >
        <AppText variant="countdown" isTabular allowFontScaling={false}>
          {formatCountdown(remainingMs)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {remainingMs > 0 ? 'Go ahead' : 'Time’s up'}
        </AppText>
      </ProgressRing>
    </View>
  );
}

export function DoNowStep({ applyDecision, ...layoutProps }: StepProps): ReactNode {
  return (
    <StepLayout
      {...layoutProps}
      question="Do it now"
      footer={
        <>
          <Button
            label="It takes longer: make it a next action"
            variant="plain"
            isCompact
            onPress={() => applyDecision((task, { now }) => setTaskStatus(task, 'next', now))}
          />
          <Button
            label="Done"
            icon="checkmark"
            onPress={() => applyDecision((task, { now }) => completeTask(task, now))}
          />
        </>
      }
    >
      <TwoMinuteTimer />
    </StepLayout>
  );
}

const styles = StyleSheet.create({ timer: { alignItems: 'center', paddingTop: SPACING.sm } });
