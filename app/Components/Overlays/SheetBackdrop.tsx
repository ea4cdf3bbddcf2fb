import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@Contexts/ThemeContext';

import { useOpenFraction } from './useOpenFraction';

interface SheetBackdropProps {
  isClosing: boolean;
  onPress: (() => void) | undefined;
}

export function SheetBackdrop({ isClosing, onPress }: SheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  const openFraction = useOpenFraction(isClosing);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label="Close sheet"
        style={{ flex: 1, backgroundColor: colors.backdrop }}
        onPress={onPress}
      />
    </Animated.View>
  );
}
