import type { ReactNode } from 'react';

import { Icon, resolveIconName } from '@Components/Base/Icon';
import { ProgressRing } from '@Components/Base/ProgressRing';
import { getDayProgress } from '@Domain/Routines/routineDay';
import type { RoutineSummary } from '@Domain/Routines/routineSummary';
import { HOUR_MS, toInstant } from '@Domain/Time/instant';
import { useCurrentMinute } from '@Hooks/useTime';

interface RoutineRingProps {
  summary: RoutineSummary;
  size: number;
}

/** The routine's icon inside today's progress. An avoid routine's ring fills as the day passes. */
export function RoutineRing({ summary, size }: RoutineRingProps): ReactNode {
  const { routine, currentDay } = summary;
  const elapsedDayRatio = (useCurrentMinute() - toInstant(currentDay.date)) / (24 * HOUR_MS);
  const isOnTrack = routine.type === 'avoid' && currentDay.status === 'pending';
  const color = currentDay.status === 'failure' ? 'danger' : 'routine';
  return (
    <ProgressRing
      progress={isOnTrack ? elapsedDayRatio : getDayProgress(routine, currentDay)}
      size={size}
      strokeWidth={size / 11}
      color={color}
    >
      <Icon name={resolveIconName(routine.icon)} size={Math.round(size * 0.42)} color={color} />
    </ProgressRing>
  );
}
