import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import { IconButton } from '@Components/Base/IconButton';
import type { LabeledAction } from '@Components/Base/TextButton';
import { Touchable } from '@Components/Base/Touchable';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import { ScreenLayoutContext } from '@Contexts/ScreenLayoutContext';
import { useAppNavigation } from '@Hooks/useAppNavigation';

const DISMISS_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  minimize: { icon: 'chevron-down', label: 'Minimize' },
} as const;

export interface ScreenHeaderProps {
  title: string;
  /** Makes the title a button. */
  titleAction?: LabeledAction;
  subtitle?: string;
  /** `IconButton`s. With the Capture button, at most two fit beside a centered title. */
  actions?: ReactNode;
  dismissButton?: keyof typeof DISMISS_BUTTONS;
  /** Defaults to going back. */
  onDismiss?: () => void;
}

export function ScreenHeader({
  title,
  titleAction,
  subtitle,
  actions,
  dismissButton = 'back',
  onDismiss,
}: ScreenHeaderProps): ReactNode {
  const navigation = useAppNavigation();
  const layout = useContext(ScreenLayoutContext);
  // `onDismiss` leads to an earlier step of the same screen, so its button stays in every layout.
  const isTopLevel = layout.isTopLevel && !onDismiss;
  const closesPane = layout.isFirstDetail && !onDismiss;
  // Equal side widths center the title.
  const sideStyle = [styles.side, Boolean(actions) && styles.wideSide];
  const heading = (
    <AppText
      role="heading"
      variant={isTopLevel ? 'largeTitle' : 'heading'}
      numberOfLines={2}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      isCentered={!isTopLevel}
      style={styles.heading}
    >
      {title}
    </AppText>
  );
  return (
    <View style={styles.header}>
      {!isTopLevel && (
        <View style={sideStyle}>
          <IconButton
            {...DISMISS_BUTTONS[closesPane ? 'close' : dismissButton]}
            onPress={onDismiss ?? (() => navigation.goBack())}
          />
        </View>
      )}
      <View style={styles.labels}>
        {titleAction ? (
          <Touchable
            aria-label={`${title}, ${titleAction.label}`}
            style={[styles.titleButton, !isTopLevel && styles.centered]}
            onPress={titleAction.onPress}
          >
            {heading}
            <Icon name="chevron-down" size={15} color="textSecondary" />
          </Touchable>
        ) : (
          heading
        )}
        {subtitle !== undefined && (
          <AppText
            variant={isTopLevel ? 'callout' : 'caption'}
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            isCentered={!isTopLevel}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[sideStyle, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg - 2,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  labels: { flex: 1, paddingHorizontal: 2 },
  side: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: SPACING.xs },
  wideSide: { minWidth: 2 * MIN_TOUCH_SIZE + SPACING.xs },
  actions: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'flex-end' },
  heading: { flexShrink: 1 },
  titleButton: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 3 },
  centered: { justifyContent: 'center' },
});
