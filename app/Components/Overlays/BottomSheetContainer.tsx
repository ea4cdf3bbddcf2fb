import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@Constants/theme';
import { MAX_CONTENT_WIDTH } from '@Contexts/ScreenLayoutContext';
import { IsInBottomSheetContext, useSheet } from '@Contexts/SheetContext';
import { createStyles } from '@Hooks/createStyles';

import { SHEET_ANIMATION, type SheetContainerProps } from './sheetContainer';

export function BottomSheetContainer({ isClosing, children }: SheetContainerProps): ReactNode {
  const styles = useStyles();
  const { closeSheet } = useSheet();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const bottomSheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (isClosing) bottomSheetRef.current?.forceClose();
  }, [isClosing]);

  return (
    <BottomSheet
      ref={bottomSheetRef}
      accessible={false}
      accessibilityRole="none"
      enablePanDownToClose
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.sm}
      animationConfigs={SHEET_ANIMATION}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onClose={isClosing ? undefined : closeSheet}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="always">
        <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
          <IsInBottomSheetContext value>{children}</IsInBottomSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  handle: { width: 36, backgroundColor: colors.textSecondary, opacity: 0.5 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
