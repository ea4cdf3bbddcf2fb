import { shallow } from 'zustand/vanilla/shallow';

import type { StoreRuntime } from '@Store/storeRuntime';

import type { BackgroundTask } from '../backgroundTask';

/** Keeps `entitlementStore` current with the store and with the end of the trial. */
export function watchEntitlement(runtime: StoreRuntime): BackgroundTask {
  const { entitlementStore, timeStore, events } = runtime;
  const { billing } = runtime.services;

  function publishEntitlement(): void {
    const entitlement = billing.getEntitlement();
    if (!shallow(entitlement, entitlementStore.getState()))
      entitlementStore.setState(entitlement, true);
  }

  function refreshEntitlement(): void {
    // A failed query keeps the last known entitlement, and the next foreground repeats it.
    billing.refreshEntitlement().catch(() => undefined);
  }

  const removeBillingListener = billing.onChange(publishEntitlement);
  const unsubscribeTime = timeStore.subscribe(publishEntitlement);
  events.on('foreground', refreshEntitlement);
  refreshEntitlement();

  return {
    stop() {
      removeBillingListener();
      unsubscribeTime();
      events.off('foreground', refreshEntitlement);
    },
  };
}
