import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { IconButton } from '@Components/Base/IconButton';
import { ListRow, type ListRowProps } from '@Components/Base/ListRow';
import { SPACING } from '@Constants/theme';

interface StepperRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  value: number;
  minValue: number;
  maxValue: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function StepperRow({
  value,
  minValue,
  maxValue,
  step = 1,
  formatValue = String,
  onChange,
  ...rowProps
}: StepperRowProps): ReactNode {
  const name = rowProps.title.toLowerCase();
  return (
    <ListRow
      {...rowProps}
      control={
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            label={`Decrease ${name}`}
            backgroundColor="surfaceRaised"
            disabled={value <= minValue}
            onPress={() => onChange(Math.max(minValue, value - step))}
          />
          <AppText aria-live="polite" isTabular isCentered style={styles.value}>
            {formatValue(value)}
          </AppText>
          <IconButton
            icon="add"
            label={`Increase ${name}`}
            backgroundColor="surfaceRaised"
            disabled={value >= maxValue}
            onPress={() => onChange(Math.min(maxValue, value + step))}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  value: { minWidth: 88, paddingHorizontal: SPACING.xs },
});
