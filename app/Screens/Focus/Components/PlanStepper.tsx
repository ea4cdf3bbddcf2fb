import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { IconButton } from '@Components/Base/IconButton';
import { RollingNumber } from '@Components/Charts/RollingNumber';
import type { PlanFieldLabel } from '@Components/Focus/planFieldLabels';
import { COMPACT_FONT_SCALE, SPACING } from '@Constants/theme';
import { clampPlanValue, PLAN_FIELDS } from '@Domain/Focus/focusPlan';

interface PlanStepperProps extends PlanFieldLabel {
  value: number;
  onChange: (value: number) => void;
}

export function PlanStepper({
  name,
  label,
  unit = '',
  value,
  onChange,
}: PlanStepperProps): ReactNode {
  function renderButton(icon: 'add' | 'remove', verb: string, change: number): ReactNode {
    const newValue = clampPlanValue(name, value + change);
    return (
      <IconButton
        icon={icon}
        label={`${verb} ${label.toLowerCase()}`}
        backgroundColor="surfaceRaised"
        disabled={newValue === value}
        onPress={() => onChange(newValue)}
      />
    );
  }

  const { step } = PLAN_FIELDS[name];
  return (
    <Card style={styles.card}>
      <View
        accessible
        // iOS maps only this role, and not `role="slider"`, to its adjustable trait.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={`${value} ${unit}`.trim()}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onChange(clampPlanValue(name, actionName === 'increment' ? value + step : value - step))
        }
        style={styles.labels}
      >
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <View style={styles.row}>
          <RollingNumber value={value} />
          {unit !== '' && (
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.unit}
            >
              {unit}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.row}>
        {renderButton('remove', 'Decrease', -step)}
        {renderButton('add', 'Increase', step)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: 10,
  },
  labels: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  unit: { marginBottom: 3, marginLeft: 3 },
});
