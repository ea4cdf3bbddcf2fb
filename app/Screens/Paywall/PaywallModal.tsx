import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeOut, SlideInDown } from 'react-native-reanimated';

import type { PaywallRequest } from '@Contexts/PaywallContext';
import { createStyles } from '@Hooks/createStyles';
import { useEntitlement } from '@Hooks/useEntitlement';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { useShortcutBlocker } from '@Hooks/useShortcutHandler';
import { useSingleSubmit } from '@Hooks/useSingleSubmit';

import { PaywallScreen } from './PaywallScreen';
import { SubscribedScreen } from './SubscribedScreen';

export function PaywallModal({
  request,
  onHide,
}: {
  request: PaywallRequest;
  onHide: () => void;
}): ReactNode {
  const styles = useStyles();
  const { isPro, source } = useEntitlement();
  const closePaywall = useSingleSubmit(() => {
    onHide();
    if (isPro) request.onAllowed?.();
    return true;
  });
  useHardwareBack(true, closePaywall);
  useShortcutBlocker(true);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      entering={SlideInDown.duration(280)}
      exiting={FadeOut.duration(150)}
      style={styles.modal}
      onAccessibilityEscape={closePaywall}
    >
      <View style={styles.column}>
        {source === 'paid' ? (
          <SubscribedScreen onContinue={closePaywall} />
        ) : (
          <PaywallScreen feature={request.feature} onClose={closePaywall} />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  modal: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    backgroundColor: colors.background,
  },
  column: { flex: 1, width: '100%', maxWidth: 560 },
}));
