import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@Components/Base/Icon';
import { Touchable } from '@Components/Base/Touchable';
import type { IconName } from '@Constants/icons';
import { RADII, SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/createStyles';

interface IconGridProps {
  options: readonly { icon: IconName; label: string }[];
  selectedIcon: string;
  onSelect: (icon: IconName) => void;
}

/** A single choice of icons in six columns. */
export function IconGrid({ options, selectedIcon, onSelect }: IconGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map(({ icon, label }) => (
        <Touchable
          key={icon}
          role="radio"
          aria-label={`${label} icon`}
          aria-checked={icon === selectedIcon}
          style={[styles.cell, icon === selectedIcon && styles.selectedCell]}
          onPress={() => onSelect(icon)}
        >
          <Icon name={icon} color={icon === selectedIcon ? 'onAccent' : 'textSecondary'} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: {
    flexGrow: 1,
    flexBasis: '14%',
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    backgroundColor: colors.surface,
  },
  selectedCell: { backgroundColor: colors.accent },
}));
