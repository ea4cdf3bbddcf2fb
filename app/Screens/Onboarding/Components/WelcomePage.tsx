import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import { IconBadge } from '@Components/Base/IconBadge';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { SPACING } from '@Constants/theme';

import { OnboardingPage } from './OnboardingPage';
import { WelcomeHero } from './WelcomeHero';
import { useOnboarding } from '../hooks/useOnboarding';

export function WelcomePage(): ReactNode {
  const { goToStep } = useOnboarding();
  return (
    <OnboardingPage
      title="Daybraid"
      footer={<Button label="Try it with one task" onPress={() => goToStep('capture')} />}
    >
      <View style={styles.hero}>
        <WelcomeHero />
        <AppText variant="largeTitle" isCentered>
          {'Your tasks and events,\nwoven into one day'}
        </AppText>
      </View>
      <ListGroup>
        <ListRow
          title="Capture"
          subtitle="Get it out of your head"
          leading={<IconBadge icon="create" color="accentText" />}
        />
        <ListRow
          title="Clarify"
          subtitle="Decide on the next action"
          leading={<IconBadge icon="flash" color="focus" />}
        />
        <ListRow
          title="Organize"
          subtitle="Give it a place in your real day"
          leading={<IconBadge icon="calendar-clear" color="routine" />}
        />
      </ListGroup>
      <AppText variant="caption" color="textSecondary" isCentered>
        No account. No ads. Your data stays yours.
      </AppText>
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
