import type { Entitlement, Plan } from '@Domain/Subscription/entitlement';
import type { Offer } from '@Domain/Subscription/offer';
import type { Instant } from '@Domain/Time/instant';

import type { PurchaseOutcome } from './BillingModule';

/** The owner's settings. A value is missing until the owner supplies it. */
export interface BillingConfig {
  productIds: Partial<Record<Plan, string>>;
  privacyPolicyUrl?: string;
  termsOfUseUrl?: string;
}

/** A method that rejects leaves the entitlement unchanged. */
export interface Billing {
  readonly config: BillingConfig;
  /** Returns the last known entitlement without asking the store. The first call starts the trial. */
  getEntitlement(): Entitlement;
  /** Asks the store for the current purchases. It never prompts the user. */
  refreshEntitlement(): Promise<Entitlement>;
  /** Moves the start of the trial to `startedAt` if that is earlier. */
  backdateTrial(startedAt: Instant): void;
  /** Rejects if the store offers no plan. */
  listOffers(): Promise<Offer[]>;
  purchase(plan: Plan): Promise<Entitlement & { outcome: PurchaseOutcome }>;
  /** Can prompt for the store password, so call it only at the user's request. */
  restore(): Promise<Entitlement>;
  openSubscriptionSettings(): Promise<void>;
  /** Does not fire when the trial runs out. Returns a function that removes the listener. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}
