import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { Icon } from '@Components/Base/Icon';
import { IconButton } from '@Components/Base/IconButton';
import { TextButton, type LabeledAction } from '@Components/Base/TextButton';
import type { IconName } from '@Constants/icons';
import { SPACING, type ColorToken } from '@Constants/theme';
import { useIsLargeText } from '@Hooks/useIsLargeText';

interface BannerProps {
  icon: IconName;
  color?: ColorToken;
  title: string;
  message?: string;
  action?: LabeledAction;
  /** Adds a close button, and moves `action` below the message. */
  onDismiss?: () => void;
}

export function Banner({
  icon,
  color = 'warning',
  title,
  message,
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const isActionStacked = useIsLargeText() || onDismiss !== undefined;
  return (
    <Card tint={color} style={styles.banner}>
      <Icon name={icon} color={color} size={22} />
      <View style={styles.labels}>
        <AppText variant="callout">{title}</AppText>
        {message !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        )}
        {action && isActionStacked && (
          <TextButton {...action} color={color} style={styles.stackedAction} />
        )}
      </View>
      {action && !isActionStacked && <TextButton {...action} color={color} style={styles.action} />}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          color="textSecondary"
          backgroundColor="none"
          style={styles.closeButton}
          onPress={onDismiss}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
  labels: { flex: 1, paddingVertical: 6 },
  action: { maxWidth: '35%' },
  stackedAction: { alignSelf: 'flex-start', alignItems: 'flex-start', marginVertical: -SPACING.sm },
  closeButton: { alignSelf: 'flex-start', marginRight: -SPACING.sm },
});
