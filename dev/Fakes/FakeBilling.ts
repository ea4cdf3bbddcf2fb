import { HOUR_MS } from '@Domain/Time/instant';
import type { BillingConfig } from '@Services/Billing/Billing';
import { StoreBilling } from '@Services/Billing/StoreBilling';
import type { Clock } from '@Services/Clock/Clock';
import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

import type { DevOptions } from '../devOptions';
import { FAKE_PRODUCT_IDS, type FakeBillingModule } from './FakeBillingModule';

const CONFIG: BillingConfig = {
  productIds: FAKE_PRODUCT_IDS,
  privacyPolicyUrl: 'https://example.com/privacy',
  termsOfUseUrl: 'https://example.com/terms',
};

const TRIAL_AGE_DAYS = { trial: 0, 'trial-ending': 355, paid: 400, lapsed: 400, none: 400 };

/** The real entitlement logic over a fake store. */
export class FakeBilling extends StoreBilling {
  constructor(
    readonly store: FakeBillingModule,
    keyValueStore: KeyValueStore,
    clock: Clock,
  ) {
    super(CONFIG, store, keyValueStore, clock);
  }

  /** `lapsed` is an ended subscription, and `none` an ended trial. */
  setEntitlement(state: DevOptions['entitlement']): void {
    const isPaid = state === 'paid';
    this.store.purchases = isPaid ? [{ productId: FAKE_PRODUCT_IDS.yearly, isPending: false }] : [];
    this.updateFacts({
      trialStartedAt: this.clock.getNow() - TRIAL_AGE_DAYS[state] * 24 * HOUR_MS,
      activePlan: isPaid ? 'yearly' : undefined,
      hasEverSubscribed: isPaid || state === 'lapsed',
      hasPendingPurchase: false,
    });
  }
}
