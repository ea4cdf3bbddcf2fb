import {
  countRemainingTrialDays,
  type Entitlement,
  type Plan,
} from '@Domain/Subscription/entitlement';
import { formatCount } from '@Domain/Text/formatCount';
import type { LocalDate } from '@Domain/Time/localDate';

export const PLAN_LABELS: Record<Plan, { name: string; period: string }> = {
  yearly: { name: 'Yearly', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
};

export function describeEntitlement(entitlement: Entitlement, today: LocalDate): string {
  const { activePlan, source, hasEverSubscribed } = entitlement;
  if (activePlan) return `${PLAN_LABELS[activePlan].name} subscription`;
  if (source === 'none')
    return `Your ${hasEverSubscribed ? 'subscription' : 'free year'} has ended`;
  const dayCount = countRemainingTrialDays(entitlement, today);
  return `Your free year ends ${['today', 'tomorrow'][dayCount] ?? `in ${formatCount(dayCount, 'day')}`}`;
}
