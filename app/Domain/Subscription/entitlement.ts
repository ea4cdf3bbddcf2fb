import { z } from 'zod';

import { instantSchema, toLocalDate, type Instant } from '@Domain/Time/instant';
import { countDaysBetween, type LocalDate } from '@Domain/Time/localDate';

import { getTrialEnd } from './trial';

export const PLANS = ['yearly', 'monthly'] as const;
export type Plan = (typeof PLANS)[number];

/** What the entitlement is decided from. The store's fields hold its last successful answer. */
export const billingFactsSchema = z.object({
  trialStartedAt: instantSchema,
  activePlan: z.enum(PLANS).optional(),
  hasEverSubscribed: z.boolean().default(false),
  hasPendingPurchase: z.boolean().default(false),
});

export type BillingFacts = z.infer<typeof billingFactsSchema>;

export interface Entitlement extends BillingFacts {
  isPro: boolean;
  trialEnds: Instant;
  source: 'trial' | 'paid' | 'none';
}

const TRIAL_NOTICE_DAY_COUNT = 14;

export function resolveEntitlement(facts: BillingFacts, now: Instant): Entitlement {
  const trialEnds = getTrialEnd(facts.trialStartedAt);
  const unpaidSource = now < trialEnds ? 'trial' : 'none';
  const source = facts.activePlan ? 'paid' : unpaidSource;
  return { ...facts, isPro: source !== 'none', trialEnds, source };
}

/** Zero on the day that the trial ends. */
export function countRemainingTrialDays({ trialEnds }: Entitlement, today: LocalDate): number {
  return countDaysBetween(today, toLocalDate(trialEnds));
}

export function isTrialEnding(entitlement: Entitlement, today: LocalDate): boolean {
  return (
    entitlement.source === 'trial' &&
    countRemainingTrialDays(entitlement, today) <= TRIAL_NOTICE_DAY_COUNT
  );
}
