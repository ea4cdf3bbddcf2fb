import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@Constants/theme';
import { IsInBottomSheetContext, SheetContext, useSheet } from '@Contexts/SheetContext';
import { createStyles } from '@Hooks/createStyles';
import { useHardwareBack } from '@Hooks/useHardwareBack';

const ANIMATION_CONFIG = { duration: 250, easing: Easing.out(Easing.cubic) };

interface SheetFrameProps {
  sheetId: number;
  /** Only the topmost open sheet receives input. */
  isActive: boolean;
  isClosing: boolean;
  onRequestClose: (sheetId: number) => void;
  onClosed: () => void;
  children: ReactNode;
}

function SheetBackdrop(backdropProps: BottomSheetBackdropProps): ReactNode {
  const { closeSheet } = useSheet();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Close sheet"
      accessibilityHint=""
      onPress={closeSheet}
    />
  );
}

export function SheetFrame({
  sheetId,
  isActive,
  isClosing,
  onRequestClose,
  onClosed,
  children,
}: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomSheetRef = useRef<BottomSheet>(null);
  const stackControls = useSheet();
  const controls = useMemo(
    () => ({ ...stackControls, closeSheet: () => onRequestClose(sheetId) }),
    [stackControls, onRequestClose, sheetId],
  );
  useHardwareBack(isActive, controls.closeSheet);

  // The library ignores `close` before its first layout, so removal does not wait for its callback.
  const handleClosed = useEffectEvent(onClosed);
  useEffect(() => {
    if (!isClosing) return undefined;
    bottomSheetRef.current?.forceClose();
    const timer = setTimeout(() => handleClosed(), ANIMATION_CONFIG.duration);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return (
    <SheetContext value={controls}>
      <View
        aria-hidden={!isActive}
        aria-modal={isActive}
        onAccessibilityEscape={controls.closeSheet}
        collapsable={false}
        style={[styles.overlay, !isActive && styles.inactive]}
      >
        <BottomSheet
          ref={bottomSheetRef}
          accessible={false}
          accessibilityRole="none"
          enablePanDownToClose
          enableBlurKeyboardOnGesture
          keyboardBlurBehavior="restore"
          topInset={insets.top + SPACING.sm}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={SheetBackdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClosed}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="always">
            <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
              <IsInBottomSheetContext value>{children}</IsInBottomSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </SheetContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0 },
  inactive: { pointerEvents: 'none' },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  handle: { width: 36, backgroundColor: colors.textSecondary, opacity: 0.5 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
