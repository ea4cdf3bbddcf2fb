import { useMemo, useState } from 'react';

import { usePlanningInputs } from '@Components/Planning/usePlanningInputs';
import { getAgenda } from '@Domain/Agenda/dayAgenda';
import {
  countSuggestedProposals,
  findRemainingIntervals,
  planDay,
  type DayPlan,
} from '@Domain/Planning/dayPlan';
import type { Proposal } from '@Domain/Planning/proposal';
import { selectReplanCandidates } from '@Domain/Planning/replan';
import { getDurationMin, type Interval } from '@Domain/Time/interval';
import type { LocalDate } from '@Domain/Time/localDate';
import type { CalendarStatus } from '@Hooks/useCalendarEvents';
import { useDayAgendas } from '@Hooks/useDayAgendas';
import { useRecords } from '@Hooks/useRecords';
import { useSettings } from '@Hooks/useSettings';
import { useCurrentMinute } from '@Hooks/useTime';

export interface PlanReview {
  status: 'loading' | 'dayEnded' | 'noCandidates' | 'ready';
  calendarStatus: CalendarStatus;
  plan: DayPlan;
  /** The proposals that start accepted. */
  suggestedProposals: Proposal[];
  /** The proposals that start rejected. */
  optionalProposals: Proposal[];
  acceptedProposals: Proposal[];
  remainingIntervals: Interval[];
  toggleProposal: (proposal: Proposal) => void;
  /** Plans again without the rejected suggestions. Unset if there are none, or no other tasks. */
  replaceRejectedProposals: (() => void) | undefined;
}

function getReviewStatus(plan: DayPlan, calendarStatus: CalendarStatus): PlanReview['status'] {
  if (getDurationMin(plan.planningWindow) === 0) return 'dayEnded';
  if (plan.proposals.length + plan.unplacedTasks.length === 0) return 'noCandidates';
  return calendarStatus === 'loading' ? 'loading' : 'ready';
}

function useDayPlan(
  date: LocalDate,
  replanTaskIds: readonly string[] | undefined,
  excludedTaskIds: readonly string[],
): Pick<PlanReview, 'plan' | 'calendarStatus'> {
  const now = useCurrentMinute();
  const hours = useSettings();
  const tasks = useRecords((records) => records.tasks);
  const { agendas, calendarStatus } = useDayAgendas({ startDate: date, endDate: date });
  const agenda = getAgenda(agendas, date);
  const { candidates: allCandidates, constraints } = usePlanningInputs(tasks, date);
  const plan = useMemo(() => {
    const candidates = (
      replanTaskIds ? selectReplanCandidates(tasks, replanTaskIds) : allCandidates
    ).filter((task) => !excludedTaskIds.includes(task.id));
    return planDay({ agenda, candidates, now, hours, constraints });
  }, [replanTaskIds, tasks, allCandidates, excludedTaskIds, agenda, now, hours, constraints]);
  return { plan, calendarStatus };
}

/** Holds the user's choices by task id, so they outlast a change of the proposed times. */
export function usePlanReview(
  date: LocalDate,
  replanTaskIds: readonly string[] | undefined,
): PlanReview {
  const [acceptanceByTaskId, setAcceptanceByTaskId] = useState(new Map<string, boolean>());
  const [excludedTaskIds, setExcludedTaskIds] = useState<string[]>([]);
  const { plan, calendarStatus } = useDayPlan(date, replanTaskIds, excludedTaskIds);

  const suggestionCount = replanTaskIds ? plan.proposals.length : countSuggestedProposals(plan);
  const suggestedProposals = plan.proposals.slice(0, suggestionCount);
  const optionalProposals = plan.proposals.slice(suggestionCount);
  const acceptedProposals = plan.proposals.filter(
    ({ task }, index) => acceptanceByTaskId.get(task.id) ?? index < suggestionCount,
  );
  const rejectedTaskIds = suggestedProposals
    .filter((proposal) => !acceptedProposals.includes(proposal))
    .map(({ task }) => task.id);
  const hasOtherTasks = optionalProposals.length + plan.unplacedTasks.length > 0;

  return {
    status: getReviewStatus(plan, calendarStatus),
    calendarStatus,
    plan,
    suggestedProposals,
    optionalProposals,
    acceptedProposals,
    remainingIntervals: findRemainingIntervals(plan, acceptedProposals),
    toggleProposal: (proposal) =>
      setAcceptanceByTaskId((current) =>
        new Map(current).set(proposal.task.id, !acceptedProposals.includes(proposal)),
      ),
    replaceRejectedProposals:
      rejectedTaskIds.length > 0 && hasOtherTasks
        ? () => setExcludedTaskIds([...excludedTaskIds, ...rejectedTaskIds])
        : undefined,
  };
}
