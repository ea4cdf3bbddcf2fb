import type { ReactNode } from 'react';

import { SectionHeader } from '@Components/Base/SectionHeader';
import { describeTodayProgress } from '@Domain/Routines/describeRoutine';
import { isDueToday } from '@Domain/Routines/routineSummary';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useIsPro } from '@Hooks/useIsPro';
import { useRoutineSummaries } from '@Hooks/useRoutineSummaries';

import { RoutineRow } from './RoutineRow';

// The section is not virtualized.
const MAX_ROW_COUNT = 20;

/** Renders nothing on the free tier, or if no routine is due today. */
export function TodayRoutinesSection(): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const dueSummaries = useRoutineSummaries().filter(isDueToday);
  if (!isPro || dueSummaries.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Routines"
        detail={describeTodayProgress(dueSummaries)}
        action={{ label: 'All routines', onPress: () => navigation.navigate('Routines') }}
      />
      {dueSummaries.slice(0, MAX_ROW_COUNT).map((summary) => (
        <RoutineRow key={summary.routine.id} summary={summary} />
      ))}
    </>
  );
}
