import { useMemo } from 'react';

import { selectPlanningCandidates } from '@Domain/Planning/candidates';
import { findUnavailableIntervals } from '@Domain/Planning/contextHours';
import type { SlotConstraints } from '@Domain/Planning/proposal';
import type { OpenRecords } from '@Domain/Records/openRecords';
import type { Task } from '@Domain/Tasks/task';
import type { LocalDate } from '@Domain/Time/localDate';
import { useRecords } from '@Hooks/useRecords';
import { useSettings } from '@Hooks/useSettings';
import { useCurrentMinute } from '@Hooks/useTime';

interface PlanningInputs {
  candidates: readonly Task[];
  constraints: SlotConstraints;
}

export function usePlanningInputs(tasks: OpenRecords['tasks'], date: LocalDate): PlanningInputs {
  const now = useCurrentMinute();
  const { defaultEstimateMin } = useSettings();
  const projects = useRecords((records) => records.projects);
  const contexts = useRecords((records) => records.contexts);
  const candidates = useMemo(
    () => selectPlanningCandidates({ tasks, projects }, date, now),
    [tasks, projects, date, now],
  );
  const constraints = useMemo(
    () => ({ defaultEstimateMin, unavailableIntervals: findUnavailableIntervals(contexts, date) }),
    [defaultEstimateMin, contexts, date],
  );
  return { candidates, constraints };
}
