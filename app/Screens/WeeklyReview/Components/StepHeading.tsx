import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { IconBadge } from '@Components/Base/IconBadge';
import { StepProgress } from '@Components/Base/StepProgress';
import { DetailHeading } from '@Components/Layout/DetailHeading';
import { SPACING } from '@Constants/theme';
import { REVIEW_STEPS, type ReviewStep } from '@Domain/Review/reviewProgress';

import { STEP_DEFINITIONS } from '../stepDefinitions';

export function StepHeading({ step }: { step: ReviewStep }): ReactNode {
  const { label, instruction, icon, color } = STEP_DEFINITIONS[step];
  return (
    <View style={styles.heading}>
      <StepProgress currentStep={REVIEW_STEPS.indexOf(step) + 1} stepCount={REVIEW_STEPS.length} />
      <DetailHeading
        leading={<IconBadge icon={icon} color={color} size={56} />}
        subtitle={instruction}
      >
        <AppText role="heading" variant="title">
          {label}
        </AppText>
      </DetailHeading>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.lg, marginBottom: SPACING.xs } });
