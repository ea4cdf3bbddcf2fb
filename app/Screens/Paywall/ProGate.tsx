import { useEffect, useRef, type ReactNode } from 'react';

import { useToast } from '@Contexts/ToastContext';
import type { ProFeature } from '@Domain/Subscription/proFeature';
import { useIsPro } from '@Hooks/useIsPro';

import { PaywallScreen } from './PaywallScreen';

/** Shows the paywall in place of a Pro screen, until the user has Pro. */
export function ProGate({
  feature,
  children,
}: {
  feature: ProFeature;
  children: ReactNode;
}): ReactNode {
  const isPro = useIsPro();
  const showToast = useToast();
  const wasPro = useRef(isPro);

  useEffect(() => {
    if (isPro && !wasPro.current) showToast({ message: 'Welcome to Pro' });
    wasPro.current = isPro;
  }, [isPro, showToast]);

  return isPro ? children : <PaywallScreen feature={feature} />;
}
