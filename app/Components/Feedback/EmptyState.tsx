import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import type { LabeledAction } from '@Components/Base/TextButton';
import { SPACING } from '@Constants/theme';

import { Illustration, type Drawing } from './Illustration';

interface EmptyStateProps {
  drawing: Drawing;
  title: string;
  message: string;
  action?: LabeledAction;
  children?: ReactNode;
}

export function EmptyState({
  drawing,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Illustration drawing={drawing} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="callout" color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} variant="secondary" isCompact style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  title: { marginTop: SPACING.md },
  message: { maxWidth: 320 },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
