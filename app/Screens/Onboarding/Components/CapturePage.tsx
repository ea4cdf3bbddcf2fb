import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@Components/Base/Button';
import { CaptureForm } from '@Components/Capture/CaptureForm';
import { RADII, SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/createStyles';

import { OnboardingPage } from './OnboardingPage';
import { useOnboarding } from '../hooks/useOnboarding';

export function CapturePage(): ReactNode {
  const styles = useStyles();
  const { goToStep } = useOnboarding();
  return (
    <OnboardingPage
      title="Capture"
      stepNumber={1}
      explanation="Write down one real thing you need to do. Your Inbox remembers it for you."
    >
      <View style={styles.formCard}>
        <CaptureForm onCaptured={(taskId) => goToStep('clarify', taskId)} />
      </View>
      {/* In the footer, this would rise with the keyboard and cover the form on a small phone. */}
      <Button
        label="Skip the tour"
        variant="plain"
        isCompact
        onPress={() => goToStep('calendarAccess')}
      />
    </OnboardingPage>
  );
}

const useStyles = createStyles(({ colors }) => ({
  formCard: {
    marginHorizontal: -SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1.5,
    borderColor: colors.accentText,
    borderRadius: RADII.sheet,
  },
}));
