import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '@Components/Base/AppLogo';
import { AppText } from '@Components/Base/AppText';
import { describeEntitlement } from '@Components/Subscription/describeEntitlement';
import { SPACING } from '@Constants/theme';
import type { ProFeature } from '@Domain/Subscription/proFeature';
import { useEntitlement } from '@Hooks/useEntitlement';
import { useToday } from '@Hooks/useTime';

import { PRO_FEATURES } from '../proFeatures';
import { Strands } from './Strands';

/** Says why the paywall opened. */
export function PaywallHeadline({ feature }: { feature?: ProFeature }): ReactNode {
  const description = feature && PRO_FEATURES[feature];
  const entitlement = useEntitlement();
  const status = describeEntitlement(entitlement, useToday());
  const consequence = entitlement.isPro
    ? 'It never turns into a paid plan. If you subscribe now, you pay from today.'
    : 'Everything you made is still here.';
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        <Strands />
        <AppLogo size={72} />
      </View>
      <AppText role="heading" variant="title" isCentered style={styles.text}>
        {description?.reason ?? 'Your whole day, in one plan'}
      </AppText>
      <AppText variant="callout" color="textSecondary" isCentered style={styles.text}>
        {description?.freeAlternative ?? `${status}.\n${consequence}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  artwork: {
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -SPACING.lg,
  },
  text: { maxWidth: 320, alignSelf: 'center' },
});
