import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CallToAction } from '@Components/Base/CallToAction';
import { SPACING } from '@Constants/theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';

export function ClarifyInboxCard(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <CallToAction
      icon="funnel"
      title="Clarify Inbox"
      subtitle="Decide on one item at a time"
      style={styles.card}
      onPress={() => navigation.navigate('Clarify')}
    />
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.md } });
