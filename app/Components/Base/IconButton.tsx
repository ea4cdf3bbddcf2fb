import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@Constants/icons';
import { MIN_TOUCH_SIZE, RADII, type ColorToken } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
  backgroundColor?: ColorToken | 'none';
  isRound?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  backgroundColor = 'surface',
  isRound,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.touchArea, style]} {...touchableProps}>
      <View
        style={[
          styles.shape,
          isRound && styles.round,
          backgroundColor !== 'none' && { backgroundColor: colors[backgroundColor] },
        ]}
      >
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2 },
  shape: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.md },
  round: { borderRadius: RADII.full },
});
