import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { IconName } from '@Constants/icons';
import { SPACING, type ColorToken } from '@Constants/theme';
import { useIsLargeText } from '@Hooks/useIsLargeText';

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
  /** A wide control in place of `value`. With large text, both move below the title. */
  control?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  iconColor = 'textSecondary',
  leading,
  value,
  valueColor = 'textSecondary',
  control,
  onPress,
  trailing,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const valueElement =
    value === undefined ? (
      control
    ) : (
      <AppText
        variant="callout"
        color={valueColor}
        numberOfLines={2}
        isTabular
        style={!isLargeText && styles.value}
      >
        {value}
      </AppText>
    );
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={iconColor} />)}
      <View style={styles.labels}>
        <AppText color={titleColor} numberOfLines={isLargeText ? 4 : 2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor} numberOfLines={isLargeText ? 6 : 3}>
            {subtitle}
          </AppText>
        )}
        {isLargeText && <View style={styles.stackedValue}>{valueElement}</View>}
      </View>
      {!isLargeText && valueElement}
      {trailing}
      {trailing === undefined && onPress && (
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      )}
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
  stackedValue: { alignItems: 'flex-start' },
  value: { maxWidth: '58%', paddingVertical: SPACING.xs, textAlign: 'right' },
});
