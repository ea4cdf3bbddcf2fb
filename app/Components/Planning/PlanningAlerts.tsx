import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { Icon } from '@Components/Base/Icon';
import { IconButton } from '@Components/Base/IconButton';
import type { LabeledAction } from '@Components/Base/TextButton';
import { Touchable } from '@Components/Base/Touchable';
import type { IconName } from '@Constants/icons';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { describeDeadlineWarning } from '@Domain/Planning/deadlineWarning';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import { useDateFormatter } from '@Hooks/useTime';

import { useDeadlineWarning } from './useDeadlineWarning';
import { useReplanOffer } from './useReplanOffer';

interface AlertRowProps extends LabeledAction {
  icon: IconName;
  message: string;
  trailing?: ReactNode;
}

function AlertRow({ icon, message, label, trailing, onPress }: AlertRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${message}. ${label}`}
        style={[styles.row, styles.button]}
        onPress={onPress}
      >
        <Icon name={icon} color="warning" />
        <View style={[styles.labels, !isLargeText && styles.row]}>
          <AppText variant="caption" style={styles.message}>
            {message}
          </AppText>
          <AppText variant="captionStrong" color="warning">
            {label}
          </AppText>
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

/** The replan offer and the deadline warning, in one card. `agenda` must be today's. */
export function PlanningAlerts({ agenda }: { agenda: DayAgenda }): ReactNode {
  const navigation = useAppNavigation();
  const dateFormatter = useDateFormatter();
  const replanOffer = useReplanOffer(agenda);
  const { warning } = useDeadlineWarning();

  if (!replanOffer && !warning) return null;
  return (
    <Card tint="warning" style={styles.card}>
      {replanOffer && (
        <AlertRow
          icon="refresh-circle"
          message={replanOffer.message}
          label="Replan"
          trailing={
            replanOffer.acceptOverlaps && (
              <IconButton
                icon="close"
                label="Keep as planned"
                color="textSecondary"
                backgroundColor="none"
                style={styles.closeButton}
                onPress={replanOffer.acceptOverlaps}
              />
            )
          }
          onPress={() => navigation.navigate('PlanDay', { replanTaskIds: replanOffer.taskIds })}
        />
      )}
      {warning && (
        <AlertRow
          icon="alert-circle"
          message={describeDeadlineWarning(warning, dateFormatter)}
          label="Show"
          onPress={() => navigation.navigate('Deadlines')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, minHeight: MIN_TOUCH_SIZE, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  labels: {
    flex: 1,
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  message: { flexShrink: 1 },
  closeButton: { marginLeft: -SPACING.sm },
});
