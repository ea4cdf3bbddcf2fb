import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { ProgressRing } from '@Components/Base/ProgressRing';
import { Screen } from '@Components/Layout/Screen';
import { SPACING } from '@Constants/theme';
import { useToast } from '@Contexts/ToastContext';

interface TransferProgressProps {
  title: string;
  /** From 0 to 1. */
  progress: number;
}

/** The screen shown during a bulk write. It cannot be left, so that a failure is seen. */
export function TransferProgress({ title, progress }: TransferProgressProps): ReactNode {
  const showToast = useToast();
  usePreventRemove(true, () => showToast({ message: 'Still saving. One moment.' }));
  const percent = Math.round(progress * 100);
  return (
    <Screen title={title} captureButton="none">
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.container}
      >
        <ProgressRing progress={progress} size={168} strokeWidth={12} color="accentText">
          <AppText variant="largeTitle" isTabular>
            {percent}%
          </AppText>
        </ProgressRing>
        <AppText variant="callout" color="textSecondary" isCentered>
          Keep Daybraid open until this finishes.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xxl,
  },
});
