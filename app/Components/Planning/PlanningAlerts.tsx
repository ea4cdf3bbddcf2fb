import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { Icon } from '@Components/Base/Icon';
import { Touchable } from '@Components/Base/Touchable';
import type { IconName } from '@Constants/icons';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { describeDeadlineWarning } from '@Domain/Planning/deadlineWarning';
import { selectReplanTasks, type ReplanTasks } from '@Domain/Planning/replan';
import { formatCount } from '@Domain/Text/formatCount';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRecords } from '@Hooks/useRecords';
import { useCurrentMinute, useDateFormatter } from '@Hooks/useTime';

import { useDeadlineWarning } from './useDeadlineWarning';

interface AlertRowProps {
  icon: IconName;
  message: string;
  actionLabel: string;
  onPress: () => void;
}

function AlertRow({ icon, message, actionLabel, onPress }: AlertRowProps): ReactNode {
  return (
    <Touchable aria-label={`${message}. ${actionLabel}`} style={styles.row} onPress={onPress}>
      <Icon name={icon} color="warning" />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      <AppText variant="captionStrong" color="warning">
        {actionLabel}
      </AppText>
    </Touchable>
  );
}

function describeReplanTasks({ missedTasks, conflictingTasks }: ReplanTasks): string {
  const taskCount = missedTasks.length + conflictingTasks.length;
  return missedTasks.length === 0
    ? `${formatCount(taskCount, 'task clashes', 'tasks clash')} with your calendar`
    : `${formatCount(taskCount, 'task needs', 'tasks need')} a new time`;
}

/** The replan offer and the deadline warning, in one card. `agenda` must be today's. */
export function PlanningAlerts({ agenda }: { agenda: DayAgenda }): ReactNode {
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const dateFormatter = useDateFormatter();
  const tasks = useRecords((records) => records.tasks);
  const { warning } = useDeadlineWarning();
  const replanTasks = useMemo(() => selectReplanTasks(tasks, agenda, now), [tasks, agenda, now]);
  const replanTaskIds = [...replanTasks.missedTasks, ...replanTasks.conflictingTasks].map(
    (task) => task.id,
  );

  if (replanTaskIds.length === 0 && !warning) return null;
  return (
    <Card tint="warning" style={styles.card}>
      {replanTaskIds.length > 0 && (
        <AlertRow
          icon="refresh-circle"
          message={describeReplanTasks(replanTasks)}
          actionLabel="Replan"
          onPress={() => navigation.navigate('PlanDay', { replanTaskIds })}
        />
      )}
      {warning && (
        <AlertRow
          icon="alert-circle"
          message={describeDeadlineWarning(warning, dateFormatter)}
          actionLabel="Show"
          onPress={() => navigation.navigate('Deadlines')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
