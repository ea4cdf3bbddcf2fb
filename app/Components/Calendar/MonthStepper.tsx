import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { IconButton } from '@Components/Base/IconButton';
import { formatMonth } from '@Domain/Time/dateFormatter';
import { addMonths, type LocalDate } from '@Domain/Time/localDate';

interface MonthStepperProps {
  monthDate: LocalDate;
  onChange: (monthDate: LocalDate) => void;
}

export function MonthStepper({ monthDate, onChange }: MonthStepperProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" aria-live="polite" style={styles.title}>
        {formatMonth(monthDate)}
      </AppText>
      <IconButton
        icon="chevron-back"
        label="Previous month"
        backgroundColor="none"
        onPress={() => onChange(addMonths(monthDate, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label="Next month"
        backgroundColor="none"
        onPress={() => onChange(addMonths(monthDate, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
