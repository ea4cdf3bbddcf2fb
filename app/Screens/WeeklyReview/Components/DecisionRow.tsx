import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@Components/Base/ChipRow';
import { SPACING } from '@Constants/theme';

/** Chips below a task row or a project row, aligned with its title. */
export function DecisionRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -SPACING.xs, paddingLeft: 50, paddingBottom: SPACING.sm },
});
