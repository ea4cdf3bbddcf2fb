import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Illustration, type Drawing } from '@Components/Feedback/Illustration';
import { SPACING } from '@Constants/theme';

interface TransferIntroProps {
  drawing: Drawing;
  title: string;
  message: string;
}

/** The heading of a flow's first step. Unlike `EmptyState`, it leaves room for content below. */
export function TransferIntro({ drawing, title, message }: TransferIntroProps): ReactNode {
  return (
    <View style={styles.container}>
      <Illustration drawing={drawing} />
      <View style={styles.labels}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText variant="callout" color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.sm },
  labels: { gap: SPACING.xs, maxWidth: 320 },
});
