import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import { Touchable } from '@Components/Base/Touchable';
import type { IconName } from '@Constants/icons';
import { COMPACT_FONT_SCALE } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { formatCount } from '@Domain/Text/formatCount';
import { createStyles } from '@Hooks/createStyles';

import { CountBadge } from './CountBadge';

interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

export function TabButton({
  label,
  icon,
  isSelected,
  badgeCount,
  onPress,
}: TabButtonProps): ReactNode {
  const styles = useStyles();
  const { colorsOnDark } = useTheme();
  const color = isSelected ? colorsOnDark.text : colorsOnDark.textSecondary;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={badgeCount > 0 ? formatCount(badgeCount, 'item') : undefined}
      style={styles.tab}
      onPress={onPress}
    >
      {isSelected && <View style={styles.indicator} />}
      <View>
        <Icon name={icon} size={23} customColor={color} />
        <CountBadge count={badgeCount} />
      </View>
      <AppText variant="micro" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={{ color }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colorsOnDark }) => ({
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 13 },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 30,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colorsOnDark.accentText,
  },
}));
