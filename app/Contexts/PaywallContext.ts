import type { ProFeature } from '@Domain/Subscription/proFeature';

import { createRequiredContext } from './createRequiredContext';

export interface PaywallRequest {
  /** What the user tried to use. Unset when they asked to see the plans. */
  feature?: ProFeature;
  /** Runs when the paywall closes, if the user has Pro by then. */
  onAllowed?: () => void;
}

export const [PaywallContext, usePaywall] =
  createRequiredContext<(request?: PaywallRequest) => void>('PaywallContext');
