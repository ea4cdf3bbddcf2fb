import { useRef, useState } from 'react';

import { useServices } from '@Contexts/RuntimeContext';
import type { Plan } from '@Domain/Subscription/entitlement';
import type { PurchaseOutcome } from '@Services/Billing/BillingModule';
import { TimeoutError, withTimeout } from '@Services/withTimeout';

/** Includes the time that the user spends in the store's sheet. A later success still applies. */
const CHECKOUT_TIMEOUT_MS = 90_000;

export type CheckoutStatus =
  | PurchaseOutcome
  | 'idle'
  | 'purchasing'
  | 'purchaseFailed'
  | 'restoring'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'timedOut';

export interface Checkout {
  status: CheckoutStatus;
  purchasePlan: (plan: Plan) => void;
  restorePurchases: () => void;
}

/** Runs one purchase or restore at a time. */
export function useCheckout(): Checkout {
  const { billing } = useServices();
  const [status, setStatus] = useState<CheckoutStatus>(() =>
    billing.getEntitlement().hasPendingPurchase ? 'pending' : 'idle',
  );
  const isBusy = useRef(false);

  async function runRequest(
    busyStatus: CheckoutStatus,
    failureStatus: CheckoutStatus,
    sendRequest: () => Promise<CheckoutStatus>,
  ): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setStatus(busyStatus);
    try {
      setStatus(await withTimeout(sendRequest(), CHECKOUT_TIMEOUT_MS));
    } catch (error) {
      setStatus(error instanceof TimeoutError ? 'timedOut' : failureStatus);
    }
    isBusy.current = false;
  }

  return {
    status,
    purchasePlan: (plan) =>
      runRequest(
        'purchasing',
        'purchaseFailed',
        async () => (await billing.purchase(plan)).outcome,
      ),
    restorePurchases: () =>
      runRequest('restoring', 'restoreFailed', async () => {
        const { source, hasPendingPurchase } = await billing.restore();
        if (source === 'paid') return 'restored';
        return hasPendingPurchase ? 'pending' : 'nothingToRestore';
      }),
  };
}
