import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Category } from '@Constants/categories';
import { RADII, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createStyles } from '@Hooks/createStyles';
import { useIsLargeText } from '@Hooks/useIsLargeText';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

export interface CategoryOption<Value extends string> extends Category {
  value: Value;
  description: string;
}

interface CategoryGridProps<Value extends string> {
  options: readonly CategoryOption<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

export function CategoryGrid<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: CategoryGridProps<Value>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {options.map(({ value, label, description, icon, color }) => (
        <Touchable
          key={value}
          aria-label={label}
          aria-selected={value === selectedValue}
          accessibilityHint={description}
          style={[
            styles.card,
            isLargeText && styles.fullWidthCard,
            value === selectedValue && { borderColor: colors[color] },
          ]}
          onPress={() => onSelect(value)}
        >
          <View style={styles.decoration}>
            <View style={[styles.cornerCircle, { backgroundColor: colors[color] }]} />
          </View>
          <IconBadge icon={icon} color={color} />
          <AppText variant="bodyStrong" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: 14,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  fullWidthCard: { flexBasis: '100%' },
  decoration: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: RADII.card - 1 },
  cornerCircle: {
    position: 'absolute',
    top: -36,
    right: -28,
    width: 100,
    height: 100,
    borderRadius: RADII.full,
    opacity: 0.1,
  },
  label: { marginTop: SPACING.md },
}));
