import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import { Card } from '@Components/Base/Card';
import { Icon } from '@Components/Base/Icon';
import { RollingNumber } from '@Components/Charts/RollingNumber';
import { RoutineDaySheet } from '@Components/Routines/RoutineDaySheet';
import { RoutineRing } from '@Components/Routines/RoutineRing';
import { RoutineTimerText } from '@Components/Routines/RoutineTimerText';
import { useRoutineControls } from '@Components/Routines/useRoutineControls';
import { SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { describeRoutineDay } from '@Domain/Routines/describeRoutine';
import { hasTarget } from '@Domain/Routines/routine';
import type { RoutineSummary } from '@Domain/Routines/routineSummary';
import { useIsLargeText } from '@Hooks/useIsLargeText';

export function CurrentDayCard({ summary }: { summary: RoutineSummary }): ReactNode {
  const { showSheet } = useSheet();
  const isLargeText = useIsLargeText();
  const [mainControl] = useRoutineControls(summary);
  const { routine, currentDay, streak } = summary;
  const isMainControlEncouraged =
    hasTarget(routine.type) || (routine.type === 'yesno' && currentDay.value === 0);
  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <RoutineRing summary={summary} size={58} />
        <View style={styles.labels}>
          <AppText variant="caption" color="textSecondary">
            Today
          </AppText>
          <AppText variant="title" aria-live="polite">
            {describeRoutineDay(routine, currentDay)}
          </AppText>
        </View>
        <View
          accessible
          aria-label={`${streak}-day streak`}
          style={[styles.centered, isLargeText && styles.fullWidthStreak]}
        >
          <View style={styles.streak}>
            <Icon name="flame" color={streak > 0 ? 'focus' : 'textSecondary'} />
            <RollingNumber value={streak} />
          </View>
          <AppText variant="micro" color="textSecondary">
            day streak
          </AppText>
        </View>
      </View>
      {routine.timerStartedAt !== undefined && (
        <View style={styles.centered}>
          <RoutineTimerText timerStartedAt={routine.timerStartedAt} variant="countdown" />
        </View>
      )}
      <View style={styles.buttons}>
        {hasTarget(routine.type) && (
          <Button
            label={routine.type === 'duration' ? 'Enter minutes' : 'Enter amount'}
            variant="secondary"
            style={styles.button}
            onPress={() => showSheet(<RoutineDaySheet routine={routine} day={currentDay} />)}
          />
        )}
        {mainControl && (
          <Button
            label={mainControl.label}
            icon={isMainControlEncouraged ? mainControl.icon : undefined}
            variant={isMainControlEncouraged ? 'primary' : 'secondary'}
            style={styles.button}
            onPress={mainControl.onPress}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
  centered: { alignItems: 'center' },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  fullWidthStreak: { width: '100%', flexDirection: 'row', gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: 136 },
});
