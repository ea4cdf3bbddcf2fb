import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '@Constants/icons';
import { MIN_TOUCH_SIZE, RADII, SPACING, type ColorToken } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  isCompact?: boolean;
  isLoading?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'onAccent',
  secondary: 'accentText',
  destructive: 'danger',
  plain: 'accentText',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors, tints } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  const backgroundColors = {
    primary: colors.accent,
    secondary: tints.accentText,
    destructive: tints.danger,
    plain: undefined,
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: backgroundColors[variant] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={labelColor} />}
      <AppText variant="bodyStrong" color={labelColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
