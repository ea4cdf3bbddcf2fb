import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { IconName } from '@Constants/icons';
import { SPACING, type ColorToken } from '@Constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  subtitleColor?: ColorToken;
  icon?: IconName;
  iconColor?: ColorToken;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorToken;
  /** Defaults to a chevron if the row has `onPress`. Pass `null` for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  iconColor = 'textSecondary',
  leading = icon && <Icon name={icon} color={iconColor} />,
  value,
  valueColor = 'textSecondary',
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={16} color="textSecondary" />,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        <AppText color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor} numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          variant="callout"
          color={valueColor}
          numberOfLines={2}
          isTabular
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} style={styles.row} onPress={onPress} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
  },
  labels: { flex: 1, paddingVertical: 9 },
  value: { maxWidth: '58%', paddingVertical: SPACING.xs, textAlign: 'right' },
});
