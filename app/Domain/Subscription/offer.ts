import type { Plan } from './entitlement';

/** A plan at the store's price for this user. */
export interface Offer {
  plan: Plan;
  /** The price of one billing period, as the store formats it. */
  displayPrice: string;
  price: number;
}

const MONTHS_PER_YEAR = 12;

/** Rounds down, so that the paywall never overstates it. Zero if there is nothing to compare. */
export function calculateYearlySavingsPercent(offers: readonly Offer[]): number {
  const yearlyPrice = offers.find((offer) => offer.plan === 'yearly')?.price;
  const monthlyPrice = offers.find((offer) => offer.plan === 'monthly')?.price;
  if (!yearlyPrice || !monthlyPrice) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearlyPrice) / (MONTHS_PER_YEAR * monthlyPrice)));
}
