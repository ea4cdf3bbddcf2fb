import { useEffect, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { createStyles } from '@Hooks/createStyles';

import { SHEET_ANIMATION, type SheetContainerProps } from './sheetContainer';

/** Centers a sheet in the space above the on-screen keyboard, and scrolls it if it is taller. */
export function PanelContainer({ isClosing, children }: SheetContainerProps): ReactNode {
  const styles = useStyles();
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const { closeSheet } = useSheet();
  // The value is negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const openFraction = useSharedValue(0);

  useEffect(
    () => openFraction.set(withTiming(isClosing ? 0 : 1, SHEET_ANIMATION)),
    [openFraction, isClosing],
  );

  const containerStyle = useAnimatedStyle(() => ({
    opacity: openFraction.get(),
    paddingTop: topInset + SPACING.lg,
    paddingBottom: Math.max(-keyboardOffset.value, bottomInset) + SPACING.lg,
  }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(openFraction.get(), [0, 1], [0.96, 1]) }],
  }));

  return (
    <Animated.View testID="panel-container" style={[styles.container, containerStyle]}>
      <Pressable
        role="button"
        aria-label="Close sheet"
        style={styles.backdrop}
        onPress={closeSheet}
      />
      <Animated.View role="dialog" style={[styles.panel, panelStyle]}>
        <ScrollView keyboardShouldPersistTaps="always" alwaysBounceVertical={false}>
          <View style={styles.content}>{children}</View>
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  panel: {
    width: '100%',
    maxWidth: 520,
    maxHeight: 720,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 16px 48px ${colors.shadow}`,
  },
  content: { gap: SPACING.md, padding: SPACING.xl },
}));
