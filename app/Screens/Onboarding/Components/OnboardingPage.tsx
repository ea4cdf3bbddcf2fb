import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@Components/Base/AppText';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { RADII, SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/createStyles';
import { useAnnouncement } from '@Hooks/useAnnouncement';

const STEP_NUMBERS = [1, 2, 3] as const;

interface OnboardingPageProps {
  title: string;
  /** Omitted on the pages before and after the GTD steps. */
  stepNumber?: (typeof STEP_NUMBERS)[number];
  subtitle?: string;
  explanation?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function OnboardingPage({
  title,
  stepNumber,
  subtitle = stepNumber && `Step ${stepNumber} of ${STEP_NUMBERS.length}`,
  explanation,
  footer,
  children,
}: OnboardingPageProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(subtitle && `${title}. ${subtitle}`);
  const pageDots = stepNumber && (
    <View aria-hidden style={styles.dots}>
      {STEP_NUMBERS.map((dotNumber) => (
        <View key={dotNumber} style={[styles.dot, dotNumber === stepNumber && styles.currentDot]} />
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
