import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@Constants/icons';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton, type LabeledAction } from './TextButton';

export interface SectionHeaderProps {
  title: string;
  detail?: string;
  icon?: IconName;
  action?: LabeledAction;
  /** `IconButton`s at the end of the row. */
  trailing?: ReactNode;
}

/** Includes the spacing above and below it, so its container needs no gap. */
export function SectionHeader({
  title,
  detail,
  icon,
  action,
  trailing,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {icon && <Icon name={icon} size={17} color="accentText" />}
      <View style={styles.labels}>
        <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary" isTabular>
            {detail}
          </AppText>
        )}
      </View>
      {action && <TextButton {...action} style={styles.action} />}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  action: { maxWidth: '45%' },
});
