import { memo, type ReactNode } from 'react';

import { SectionHeader } from '@Components/Base/SectionHeader';
import { TextButton } from '@Components/Base/TextButton';
import { describeTodayProgress } from '@Domain/Routines/describeRoutine';
import { isDueToday } from '@Domain/Routines/routineSummary';
import { formatCount } from '@Domain/Text/formatCount';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useIsPro } from '@Hooks/useIsPro';
import { useRoutineSummaries } from '@Hooks/useRoutineSummaries';

import { RoutineRow } from './RoutineRow';

// The section is not virtualized.
const MAX_ROW_COUNT = 8;

/** Renders nothing on the free tier, or if no routine is due today. */
export const TodayRoutinesSection = memo(function TodayRoutinesSection(): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const dueSummaries = useRoutineSummaries().filter(isDueToday);
  if (!isPro || dueSummaries.length === 0) return null;
  const hiddenCount = dueSummaries.length - MAX_ROW_COUNT;
  const openRoutines = (): void => navigation.navigate('Routines');
  return (
    <>
      <SectionHeader
        title="Routines"
        detail={describeTodayProgress(dueSummaries)}
        action={{ label: 'All routines', onPress: openRoutines }}
      />
      {dueSummaries.slice(0, MAX_ROW_COUNT).map((summary) => (
        <RoutineRow key={summary.routine.id} summary={summary} />
      ))}
      {hiddenCount > 0 && (
        <TextButton label={formatCount(hiddenCount, 'more routine')} onPress={openRoutines} />
      )}
    </>
  );
});
