import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '@Components/Base/AppLogo';
import { CallToAction } from '@Components/Base/CallToAction';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { SPACING } from '@Constants/theme';
import { usePaywall } from '@Contexts/PaywallContext';
import { useServices } from '@Contexts/RuntimeContext';
import { useEntitlement } from '@Hooks/useEntitlement';
import { useErrorToast } from '@Hooks/useErrorToast';
import { useToday } from '@Hooks/useTime';

import { CheckoutBanner } from './CheckoutBanner';
import { describeEntitlement } from './describeEntitlement';
import { STORE_NAME } from './storeName';
import { useCheckout } from './useCheckout';

export function SubscriptionSection(): ReactNode {
  const { billing } = useServices();
  const entitlement = useEntitlement();
  const description = describeEntitlement(entitlement, useToday());
  const checkout = useCheckout();
  const showPaywall = usePaywall();
  const showError = useErrorToast();

  function openSubscriptionSettings(): void {
    billing
      .openSubscriptionSettings()
      .catch((error) => showError(`Couldn’t open ${STORE_NAME}`, error));
  }

  if (entitlement.source === 'paid') {
    return (
      <ListGroup>
        <ListRow
          title="Daybraid Pro"
          subtitle={description}
          leading={<AppLogo size={40} />}
          value="Active"
          valueColor="routine"
        />
        <ListRow
          title="Manage subscription"
          icon="card-outline"
          onPress={openSubscriptionSettings}
        />
      </ListGroup>
    );
  }
  return (
    <View style={styles.section}>
      <CallToAction
        icon="sparkles"
        title={entitlement.isPro ? 'Daybraid Pro' : 'Get Daybraid Pro'}
        subtitle={description}
        onPress={() => showPaywall()}
      />
      <ListGroup>
        <ListRow
          title={checkout.status === 'restoring' ? 'Restoring…' : 'Restore purchases'}
          icon="refresh-outline"
          trailing={null}
          onPress={checkout.restorePurchases}
        />
      </ListGroup>
      <CheckoutBanner status={checkout.status} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
