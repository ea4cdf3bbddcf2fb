import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@Components/Base/AppText';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { RADII, SPACING } from '@Constants/theme';
import { ONBOARDING_STEPS } from '@Domain/Onboarding/onboardingState';
import { createStyles } from '@Hooks/createStyles';

import { useOnboarding } from '../hooks/useOnboarding';

interface OnboardingPageProps {
  title: string;
  subtitle?: string;
  explanation?: string;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingPage({
  title,
  subtitle,
  explanation,
  footer,
  children,
}: OnboardingPageProps): ReactNode {
  const styles = useStyles();
  const { step: currentStep } = useOnboarding();
  const pageDots = (
    <View aria-hidden style={styles.dots}>
      {ONBOARDING_STEPS.map((step) => (
        <View key={step} style={[styles.dot, step === currentStep && styles.currentDot]} />
      ))}
    </View>
  );
  return (
    <Screen title={title} subtitle={subtitle} actions={pageDots} footer={footer}>
      <ScreenScrollView>
        <Animated.View entering={FadeIn.duration(250)} style={styles.content}>
          {explanation !== undefined && (
            <AppText variant="paragraph" color="textSecondary">
              {explanation}
            </AppText>
          )}
          {children}
        </Animated.View>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1, gap: SPACING.lg },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: RADII.full, backgroundColor: colors.border },
  currentDot: { width: 20, backgroundColor: colors.accent },
}));
