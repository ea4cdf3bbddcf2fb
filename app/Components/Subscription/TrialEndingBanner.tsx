import type { ReactNode } from 'react';

import { Banner } from '@Components/Feedback/Banner';
import { usePaywall } from '@Contexts/PaywallContext';
import { isTrialEnding } from '@Domain/Subscription/entitlement';
import { useEntitlement } from '@Hooks/useEntitlement';
import { useToday } from '@Hooks/useTime';

import { describeEntitlement } from './describeEntitlement';

/** Renders nothing before the last two weeks of the trial. */
export function TrialEndingBanner(): ReactNode {
  const entitlement = useEntitlement();
  const today = useToday();
  const showPaywall = usePaywall();
  if (!isTrialEnding(entitlement, today)) return null;
  return (
    <Banner
      icon="sparkles"
      color="accentText"
      title={describeEntitlement(entitlement, today)}
      message="Pro features then pause. Nothing is deleted or charged."
      action={{ label: 'See plans', onPress: () => showPaywall() }}
    />
  );
}
