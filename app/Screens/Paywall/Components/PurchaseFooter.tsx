import type { ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import { PLAN_LABELS } from '@Components/Subscription/describeEntitlement';
import type { Checkout } from '@Components/Subscription/useCheckout';
import type { Offer } from '@Domain/Subscription/offer';
import { useEntitlement } from '@Hooks/useEntitlement';

export function PurchaseFooter({
  offer,
  checkout,
}: {
  offer: Offer;
  checkout: Checkout;
}): ReactNode {
  // Buying the other plan during a pending payment would leave the user with two subscriptions.
  const { hasPendingPurchase } = useEntitlement();
  return (
    <>
      <Button
        label="Subscribe"
        isLoading={checkout.status === 'purchasing'}
        disabled={checkout.status === 'restoring' || hasPendingPurchase}
        onPress={() => checkout.purchasePlan(offer.plan)}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {`${offer.displayPrice} per ${PLAN_LABELS[offer.plan].period}. Renews until you cancel.`}
      </AppText>
    </>
  );
}
