import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { SPACING } from '@Constants/theme';

interface DetailHeadingProps {
  /** A badge or a progress ring. */
  leading: ReactNode;
  subtitle: string;
  /** The title, as text or as an input. */
  children: ReactNode;
}

export function DetailHeading({ leading, subtitle, children }: DetailHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.labels}>
        {children}
        <AppText variant="callout" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: 14, marginTop: SPACING.xs, marginBottom: SPACING.md },
  labels: { flex: 1, justifyContent: 'center' },
});
