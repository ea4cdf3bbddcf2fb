import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps a short screen's content and footer together in a window that is taller than any phone. */
export function CenteredPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.page}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  page: { flex: 1, maxHeight: 1000 },
});
