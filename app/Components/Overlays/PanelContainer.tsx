import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/createStyles';

import type { SheetContainerProps } from './sheetContainer';
import { useOpenFraction } from './useOpenFraction';

/** Centers a sheet in the space above the on-screen keyboard, and scrolls it if it is taller. */
export function PanelContainer({ isClosing, children }: SheetContainerProps): ReactNode {
  const styles = useStyles();
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  // The value is negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const openFraction = useOpenFraction(isClosing);

  const containerStyle = useAnimatedStyle(() => ({
    opacity: openFraction.get(),
    paddingTop: topInset + SPACING.lg,
    paddingBottom: Math.max(-keyboardOffset.get(), bottomInset) + SPACING.lg,
  }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(openFraction.get(), [0, 1], [0.96, 1]) }],
  }));

  return (
    <Animated.View
      testID="panel-container"
      pointerEvents="box-none"
      style={[styles.container, containerStyle]}
    >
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
