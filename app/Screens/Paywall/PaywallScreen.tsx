import { useState, type ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { TextButton } from '@Components/Base/TextButton';
import { Banner } from '@Components/Feedback/Banner';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { CheckoutBanner } from '@Components/Subscription/CheckoutBanner';
import { STORE_NAME } from '@Components/Subscription/storeName';
import { useCheckout } from '@Components/Subscription/useCheckout';
import type { Plan } from '@Domain/Subscription/entitlement';
import type { ProFeature } from '@Domain/Subscription/proFeature';

import { FeatureList } from './Components/FeatureList';
import { PaywallHeadline } from './Components/PaywallHeadline';
import { PlanPicker, PlanPickerSkeleton } from './Components/PlanPicker';
import { PurchaseFooter } from './Components/PurchaseFooter';
import { SubscriptionTerms } from './Components/SubscriptionTerms';
import { useOffers } from './hooks/useOffers';

interface PaywallScreenProps {
  feature?: ProFeature;
  /** Without it, the screen has a Back button. */
  onClose?: () => void;
}

export function PaywallScreen({ feature, onClose }: PaywallScreenProps): ReactNode {
  const { status, offers, reloadOffers } = useOffers();
  const checkout = useCheckout();
  const [selectedPlan, setSelectedPlan] = useState<Plan>();
  const offer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];

  return (
    <Screen
      title="Daybraid Pro"
      captureButton="none"
      dismissButton={onClose ? 'close' : 'back'}
      onDismiss={onClose}
      actions={
        <TextButton
          label={checkout.status === 'restoring' ? 'Restoring…' : 'Restore'}
          disabled={checkout.status === 'purchasing'}
          onPress={checkout.restorePurchases}
        />
      }
      footer={
        <>
          <CheckoutBanner status={checkout.status} />
          {status === 'loading' && <Button label="Loading prices" isLoading />}
          {status === 'unavailable' && (
            <Button label="Try again" icon="refresh" onPress={reloadOffers} />
          )}
          {offer && <PurchaseFooter offer={offer} checkout={checkout} />}
        </>
      }
    >
      <ScreenScrollView>
        <PaywallHeadline feature={feature} />
        {status === 'loading' && <PlanPickerSkeleton />}
        {status === 'unavailable' && (
          <Banner
            icon="cloud-offline"
            title="Prices aren’t available right now"
            message={`Check that you are online and signed in to ${STORE_NAME}.`}
          />
        )}
        {offer && (
          <PlanPicker offers={offers} selectedPlan={offer.plan} onSelect={setSelectedPlan} />
        )}
        <FeatureList firstFeature={feature} />
        <SubscriptionTerms />
      </ScreenScrollView>
    </Screen>
  );
}
