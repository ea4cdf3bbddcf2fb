import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import { Touchable } from '@Components/Base/Touchable';
import { BOTTOM_CONTROLS_HEIGHT, RADII, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { ToastRequest } from '@Contexts/ToastContext';
import { createStyles } from '@Hooks/createStyles';

export function Toast({ message: request }: { message: ToastRequest }): ReactNode {
  const styles = useStyles();
  const { colorsOnDark } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const { message, description, isError, action } = request;

  function handleAction(): void {
    hideMessage();
    action?.onPress();
  }

  return (
    <View
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_CONTROLS_HEIGHT },
      ]}
    >
      <View style={styles.toast}>
        <Touchable
          accessibilityHint="Dismisses this message"
          style={styles.content}
          onPress={() => hideMessage()}
        >
          <Icon
            name={isError ? 'alert-circle' : 'checkmark-circle'}
            customColor={isError ? colorsOnDark.danger : colorsOnDark.routine}
          />
          <View style={styles.labels}>
            <AppText variant="callout" numberOfLines={2} style={styles.message}>
              {message}
            </AppText>
            {typeof description === 'string' && (
              <AppText variant="caption" style={styles.description}>
                {description}
              </AppText>
            )}
          </View>
        </Touchable>
        {action && (
          <Touchable aria-label={action.label} style={styles.action} onPress={handleAction}>
            <AppText variant="bodyStrong" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, colorsOnDark }) => ({
  container: { alignItems: 'center', paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    borderRadius: RADII.card,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  content: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
  message: { color: colorsOnDark.text },
  description: { color: colorsOnDark.textSecondary },
  action: { justifyContent: 'center', paddingLeft: SPACING.xs, paddingRight: SPACING.lg },
  actionLabel: { color: colorsOnDark.accentText },
}));
