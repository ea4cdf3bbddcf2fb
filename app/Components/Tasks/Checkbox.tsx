import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon } from '@Components/Base/Icon';
import { Touchable } from '@Components/Base/Touchable';
import { MIN_TOUCH_SIZE, RADII, type ColorToken } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  /** The color of the unchecked ring. */
  color?: ColorToken;
  size?: number;
  onPress: () => void;
}

export function Checkbox({
  label,
  isChecked,
  color = 'textSecondary',
  size = 24,
  onPress,
}: CheckboxProps): ReactNode {
  const { colors } = useTheme();
  // The check animates only when it replaces the empty ring.
  const [hasBeenUnchecked, setHasBeenUnchecked] = useState(!isChecked);
  if (!isChecked && !hasBeenUnchecked) setHasBeenUnchecked(true);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.touchArea}
      onPress={onPress}
    >
      <View
        style={[
          styles.ring,
          { width: size, height: size, borderColor: isChecked ? colors.accent : colors[color] },
        ]}
      >
        {isChecked && (
          <Animated.View
            entering={hasBeenUnchecked ? ZoomIn.duration(140) : undefined}
            style={[styles.fill, { backgroundColor: colors.accent }]}
          >
            <Icon name="checkmark-sharp" size={size - 8} color="onAccent" />
          </Animated.View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderWidth: 2, borderRadius: RADII.full },
  fill: {
    position: 'absolute',
    inset: -2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
