import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/createStyles';

const MAX_SEGMENT_COUNT = 12;

interface StepProgressProps {
  /** Counted from 1. */
  currentStep: number;
  stepCount: number;
}

export function StepProgress({ currentStep, stepCount }: StepProgressProps): ReactNode {
  const styles = useStyles();
  const segmentCount = Math.min(stepCount, MAX_SEGMENT_COUNT);
  const filledCount = Math.ceil((currentStep * segmentCount) / stepCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${currentStep} of ${stepCount}`}
      style={styles.row}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filledSegment]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 4, borderRadius: RADII.full, backgroundColor: colors.surfaceRaised },
  filledSegment: { backgroundColor: colors.accent },
}));
