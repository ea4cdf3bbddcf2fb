import { useContext, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CaptureButton } from '@Components/Capture/CaptureButton';
import { FocusSessionBar } from '@Components/Focus/FocusSessionBar';
import { BOTTOM_CONTROLS_HEIGHT, SPACING } from '@Constants/theme';
import {
  ContentInsetsContext,
  MAX_CONTENT_WIDTH,
  ScreenLayoutContext,
} from '@Contexts/ScreenLayoutContext';
import { createStyles } from '@Hooks/createStyles';
import { useSizeClass } from '@Hooks/useSizeClass';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /**
   * Where the Capture button goes if the navigation shows none. Defaults to `header` with a
   * `footer` and to `floating` without. Use `header` if the content has controls at the bottom.
   */
  captureButton?: 'floating' | 'header' | 'none';
  /** Omits the bar that returns to an active focus session. */
  hidesFocusBar?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, footer and the Capture button. */
export function Screen({
  footer,
  captureButton = footer ? 'header' : 'floating',
  hidesFocusBar,
  actions,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { hasCaptureButton, isBesideList, isFullWidth } = useContext(ScreenLayoutContext);
  const capturePosition = hasCaptureButton ? 'none' : captureButton;
  const controlsHeight = useSizeClass() === 'compact' ? BOTTOM_CONTROLS_HEIGHT : SPACING.sm;
  const hasFooter = Boolean(footer);
  const contentInsets = useMemo(
    () =>
      hasFooter
        ? { paddingBottom: SPACING.lg, footerHeight }
        : { paddingBottom: insets.bottom + controlsHeight + SPACING.sm, footerHeight: 0 },
    [hasFooter, footerHeight, insets.bottom, controlsHeight],
  );

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.column, !isFullWidth && styles.readableColumn]}>
        {!hidesFocusBar && !isBesideList && <FocusSessionBar />}
        <ScreenHeader
          {...headerProps}
          actions={
            capturePosition === 'header' ? (
              <>
                <CaptureButton isCompact />
                {actions}
              </>
            ) : (
              actions
            )
          }
        />
        <View style={styles.content}>
          <ContentInsetsContext value={contentInsets}>{children}</ContentInsetsContext>
        </View>
        {footer && (
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            style={{ marginBottom: insets.bottom }}
          >
            <View
              style={styles.footer}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
      {capturePosition === 'floating' && (
        <View style={[styles.floatingButton, { bottom: insets.bottom + SPACING.lg }]}>
          <CaptureButton />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  readableColumn: { maxWidth: MAX_CONTENT_WIDTH },
  content: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    backgroundColor: colors.background,
  },
  floatingButton: { position: 'absolute', right: SPACING.lg },
}));
