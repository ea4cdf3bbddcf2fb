import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@Components/Base/Button';
import { StatTiles } from '@Components/Feedback/StatTiles';
import { SuccessView } from '@Components/Feedback/SuccessView';
import { SPACING } from '@Constants/theme';
import type { FocusSession } from '@Domain/Focus/focusSession';
import { formatCount } from '@Domain/Text/formatCount';
import { formatDuration } from '@Domain/Time/formatDuration';
import { toLocalDate } from '@Domain/Time/instant';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useFocusStreak, useTodayFocusedMin } from '@Hooks/useFocusStats';
import { useDateFormatter } from '@Hooks/useTime';

import { FocusTaskCard } from './FocusTaskCard';
import { useFocusActions } from '../hooks/useFocusActions';

export function SessionSummary({ session }: { session: FocusSession }): ReactNode {
  const todayMin = useTodayFocusedMin();
  const { formatInlineDate } = useDateFormatter();
  const streak = useFocusStreak();
  const { state, focusedMin, cyclesDone, cyclesPlanned, taskId, startedAt } = session;
  const dateSuffix = todayMin === 0 ? ` ${formatInlineDate(toLocalDate(startedAt))}` : '';
  return (
    <SuccessView
      title={state === 'finished' ? 'Session complete' : 'Session ended'}
      message={
        focusedMin === 0
          ? 'That was under a minute. Come back when you’re ready.'
          : `You focused for ${formatDuration(focusedMin)}${dateSuffix}.`
      }
      icon={state === 'finished' ? 'checkmark-sharp' : 'flag'}
    >
      <StatTiles
        stats={[
          { label: 'Today', value: formatDuration(todayMin), color: 'focus' },
          { label: 'Cycles', value: `${cyclesDone} of ${cyclesPlanned}` },
          { label: 'Streak', value: formatCount(streak, 'day') },
        ]}
      />
      <FocusTaskCard taskId={taskId} />
    </SuccessView>
  );
}

export function SummaryActions(): ReactNode {
  const navigation = useAppNavigation();
  const { closeSummary } = useFocusActions();

  function closeScreen(): void {
    closeSummary();
    navigation.goBack();
  }

  return (
    <View style={styles.actions}>
      <Button
        label="New session"
        variant="secondary"
        style={styles.action}
        onPress={closeSummary}
      />
      <Button label="Done" style={styles.action} onPress={closeScreen} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
