import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { TextButton } from '@Components/Base/TextButton';
import { STORE_NAME } from '@Components/Subscription/storeName';
import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { FREE_ACTIVE_PROJECT_LIMIT } from '@Domain/Subscription/projectLimit';
import { useErrorToast } from '@Hooks/useErrorToast';

const PARAGRAPHS = [
  `You don’t need Pro to use Daybraid. Capture, Inbox, Today, Next Actions, the weekly review and ${FREE_ACTIVE_PROJECT_LIMIT} active projects are always free.`,
  `You pay through ${STORE_NAME}. The subscription renews automatically unless you cancel at least 24 hours before the period ends, under Subscriptions in your store account.`,
];

export function SubscriptionTerms(): ReactNode {
  const { billing, system } = useServices();
  const showError = useErrorToast();
  const links = [
    { label: 'Terms of Use', url: billing.config.termsOfUseUrl },
    { label: 'Privacy Policy', url: billing.config.privacyPolicyUrl },
  ];

  function openLink(url: string): void {
    system.openUrl(url).catch((error) => showError('Couldn’t open the link', error));
  }

  return (
    <View style={styles.container}>
      {PARAGRAPHS.map((paragraph) => (
        <AppText key={paragraph} variant="caption" color="textSecondary" isCentered>
          {paragraph}
        </AppText>
      ))}
      <View style={styles.links}>
        {links.map(({ label, url }) =>
          url ? (
            <TextButton key={label} role="link" label={label} onPress={() => openLink(url)} />
          ) : null,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
});
