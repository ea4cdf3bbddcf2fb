import type { ReactNode } from 'react';

import { Chip } from '@Components/Base/Chip';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useIsLargeDisplay } from '@Hooks/useSizeClass';

import { useInkData } from './useInkData';

/** Opens the full-screen editor. It renders only while `HandwritingSection` does not. */
export function HandwritingChip({ taskId }: { taskId: string }): ReactNode {
  const navigation = useAppNavigation();
  const isLargeDisplay = useIsLargeDisplay();
  const hasInk = useInkData(taskId) !== '';
  if (isLargeDisplay || hasInk) return null;

  return (
    <Chip
      icon="pencil-outline"
      label="Handwriting"
      onPress={() => navigation.navigate('Handwriting', { taskId })}
    />
  );
}
