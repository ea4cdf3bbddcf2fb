import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLAN_FIELD_LABELS } from '@Components/Focus/planFieldLabels';
import { NotificationAccessBanner } from '@Components/Notifications/NotificationAccessBanner';
import { SPACING } from '@Constants/theme';
import { listPhases } from '@Domain/Focus/focusPhases';
import { getPlanDurationMin } from '@Domain/Focus/focusPlan';
import type { FocusSetup } from '@Domain/Focus/focusSession';
import { addMinutes } from '@Domain/Time/instant';
import { useCurrentMinute, useDateFormatter } from '@Hooks/useTime';

import { FocusTaskCard } from './FocusTaskCard';
import { PlanStepper } from './PlanStepper';
import { TimerDial } from './TimerDial';

interface SessionSetupProps {
  setup: FocusSetup;
  onChange: (patch: Partial<FocusSetup>) => void;
}

export function SessionSetup({ setup, onChange }: SessionSetupProps): ReactNode {
  const { formatTime } = useDateFormatter();
  const endsAt = addMinutes(useCurrentMinute(), getPlanDurationMin(setup));
  const [firstPhase] = listPhases(setup);
  return (
    <>
      {firstPhase && (
        <TimerDial
          plan={setup}
          phase={firstPhase}
          offsetMs={0}
          title="Ready"
          caption={`Done by ${formatTime(endsAt)}`}
          color="focus"
        />
      )}
      <View style={styles.fields}>
        <NotificationAccessBanner message="You could miss a break." />
        <FocusTaskCard taskId={setup.taskId} onChangeTask={(taskId) => onChange({ taskId })} />
        <View style={styles.steppers}>
          {PLAN_FIELD_LABELS.map((fieldLabel) => (
            <PlanStepper
              key={fieldLabel.name}
              {...fieldLabel}
              value={setup[fieldLabel.name]}
              onChange={(value) => onChange({ [fieldLabel.name]: value })}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  steppers: { flexDirection: 'row', gap: SPACING.sm },
});
