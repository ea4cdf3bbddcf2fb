import type { ReactNode } from 'react';

import { FeatureTile } from '@Components/Base/FeatureTile';
import { CATEGORIES } from '@Constants/categories';
import { describeTodayProgress } from '@Domain/Routines/describeRoutine';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRoutineSummaries } from '@Hooks/useRoutineSummaries';

export function RoutinesTile(): ReactNode {
  const navigation = useAppNavigation();
  const summaries = useRoutineSummaries();
  return (
    <FeatureTile
      {...CATEGORIES.routine}
      label="Routines"
      requiresPro
      status={summaries.length === 0 ? 'Build a habit' : describeTodayProgress(summaries)}
      onPress={() => navigation.navigate('Routines')}
    />
  );
}
