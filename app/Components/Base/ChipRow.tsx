import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '@Constants/theme';

interface ChipRowProps {
  /** Scrolls in one line that extends over the screen gutters, instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({ isScrollable, children }: ChipRowProps): ReactNode {
  if (!isScrollable) return <View style={styles.wrappingRow}>{children}</View>;
  // On Android, a bottom sheet's pan gesture would cancel React Native's own ScrollView.
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
