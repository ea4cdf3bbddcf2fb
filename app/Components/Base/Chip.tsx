import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@Constants/icons';
import { MIN_TOUCH_SIZE, RADII, SPACING, type ColorToken } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  tint?: ColorToken;
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  tint,
  isSelected,
  ...touchableProps
}: ChipProps): ReactNode {
  const { colors, tints } = useTheme();
  const contentColor = isSelected ? 'onAccent' : (tint ?? 'text');
  const unselectedBackground = tint ? tints[tint] : colors.surface;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={styles.touchArea}
      {...touchableProps}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: isSelected ? colors.accent : unselectedBackground },
        ]}
      >
        {icon && <Icon name={icon} size={15} color={contentColor} />}
        <AppText
          variant="captionStrong"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={contentColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 300,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
