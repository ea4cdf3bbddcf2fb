import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';

import { PaywallContext, type PaywallRequest } from '@Contexts/PaywallContext';
import { useRuntime } from '@Contexts/RuntimeContext';

import { PaywallModal } from './PaywallModal';

/**
 * Hosts the paywall above the screens and sheets in `children`. They stay mounted, so the user
 * returns to their unfinished input.
 */
export function PaywallProvider({ children }: { children: ReactNode }): ReactNode {
  const { events } = useRuntime();
  const [request, setRequest] = useState<PaywallRequest>();

  const showPaywall = useCallback((newRequest: PaywallRequest = {}) => {
    Keyboard.dismiss();
    hideMessage();
    setRequest(newRequest);
  }, []);
  const hidePaywall = useCallback(() => setRequest(undefined), []);

  // The paywall would cover the screen that a notification or a link opens.
  useEffect(() => {
    events.on('navigate', hidePaywall);
    return () => void events.off('navigate', hidePaywall);
  }, [events, hidePaywall]);

  return (
    <PaywallContext value={showPaywall}>
      <View aria-hidden={request !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {request && <PaywallModal request={request} onHide={hidePaywall} />}
    </PaywallContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
