import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@Components/Base/ChipRow';

/** Chips below a task row or a project row, aligned with its title. */
export function RowChips({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -6, paddingLeft: 50, paddingBottom: 6 },
});
