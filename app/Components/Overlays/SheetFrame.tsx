import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetContext, useSheet } from '@Contexts/SheetContext';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { useShortcutBlocker } from '@Hooks/useShortcutHandler';
import { useSizeClass } from '@Hooks/useSizeClass';

import { BottomSheetContainer } from './BottomSheetContainer';
import { PanelContainer } from './PanelContainer';
import { SheetBackdrop } from './SheetBackdrop';
import { SHEET_ANIMATION, type SheetContainerProps } from './sheetContainer';

interface SheetFrameProps extends SheetContainerProps {
  sheetId: number;
  /** Only the topmost open sheet receives input. */
  isActive: boolean;
  onRequestClose: (sheetId: number) => void;
  onClosed: () => void;
}

export function SheetFrame({
  sheetId,
  isActive,
  isClosing,
  onRequestClose,
  onClosed,
  children,
}: SheetFrameProps): ReactNode {
  const stackControls = useSheet();
  const controls = useMemo(
    () => ({ ...stackControls, closeSheet: () => onRequestClose(sheetId) }),
    [stackControls, onRequestClose, sheetId],
  );
  // Fixed on mount: changing the container would remount the sheet and discard its input.
  const [isPanel] = useState(useSizeClass() !== 'compact');
  // The backdrop starts to fade in while the bottom sheet renders in a transition.
  const isMounted = useDeferredValue(true, isPanel);
  const Container = isPanel ? PanelContainer : BottomSheetContainer;
  useHardwareBack(isActive, controls.closeSheet);
  useShortcutBlocker(isActive);

  // The bottom sheet ignores `close` before its first layout, so removal does not wait for its callback.
  const handleClosed = useEffectEvent(onClosed);
  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => handleClosed(), SHEET_ANIMATION.duration);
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
        <SheetBackdrop
          isClosing={isClosing}
          onPress={isMounted ? controls.closeSheet : undefined}
        />
        {isMounted && <Container isClosing={isClosing}>{children}</Container>}
      </View>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0 },
  inactive: { pointerEvents: 'none' },
});
