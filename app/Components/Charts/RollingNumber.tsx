import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AnimatedRollingNumber } from 'react-native-animated-rolling-numbers';

import { COMPACT_FONT_SCALE, TYPOGRAPHY } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';

const ANIMATION_CONFIG = { duration: 280 };
const TEXT_PROPS = { maxFontSizeMultiplier: COMPACT_FONT_SCALE };

/** Renders all ten digits per position, so the enclosing view must carry the accessibility label. */
export function RollingNumber({ value }: { value: number }): ReactNode {
  const { colors } = useTheme();
  const [initialValue] = useState(value);
  const [hasChanged, setHasChanged] = useState(false);
  if (value !== initialValue && !hasChanged) setHasChanged(true);
  return (
    <View aria-hidden>
      <AnimatedRollingNumber
        // In a release build, the library does not render a digit again when only its style changes.
        key={colors.text}
        value={value}
        spinningAnimationConfig={ANIMATION_CONFIG}
        // By default the first value also rolls in, starting from a blank position.
        animateToNewValue={hasChanged ? undefined : (digit) => -digit}
        textProps={TEXT_PROPS}
        textStyle={[TYPOGRAPHY.largeTitle, { color: colors.text, fontVariant: ['tabular-nums'] }]}
      />
    </View>
  );
}
