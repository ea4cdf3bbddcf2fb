import { useRef, useState } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import { buildDayAgenda } from '@Domain/Agenda/dayAgenda';
import { isProposalValid, scheduleProposals } from '@Domain/Planning/confirmPlan';
import type { Proposal } from '@Domain/Planning/proposal';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useCommand } from '@Hooks/useCommand';
import { useUndo } from '@Hooks/useUndo';
import type { Commit } from '@Store/commit';
import { loadCalendarEvents, type CalendarEventsResult } from '@Store/loadCalendarEvents';

import type { PlanReview } from './usePlanReview';

export type ConfirmationState =
  | { status: 'idle' | 'checking' | 'outdated' | 'calendarUnavailable' }
  | { status: 'confirmed'; commit: Commit; proposals: Proposal[] };

export interface PlanConfirmation {
  state: ConfirmationState;
  /** Reads the calendar again, then stores either all accepted proposals or none. */
  confirmPlan: () => Promise<void>;
  undoPlan: () => void;
}

export function usePlanConfirmation(review: PlanReview): PlanConfirmation {
  const { acceptedProposals: proposals, calendarStatus } = review;
  const { date } = review.plan;
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const executeCommand = useCommand();
  const undoCommit = useUndo();
  const [state, setState] = useState<ConfirmationState>({ status: 'idle' });
  const isChecking = useRef(false);

  function commitIfValid({ status, events }: CalendarEventsResult): ConfirmationState {
    // Leaving the screen during a slow calendar read cancels the confirmation.
    if (!navigation.isFocused()) return { status: 'idle' };
    // A plan that was shown with the missing-calendar warning can be confirmed without events.
    if (calendarStatus === 'granted' && status !== 'granted')
      return { status: 'calendarUnavailable' };
    const records = runtime.recordStore.getState();
    const agenda = buildDayAgenda(date, { ...records, events });
    if (!proposals.every((proposal) => isProposalValid(proposal, agenda, records.tasks)))
      return { status: 'outdated' };
    const commit = executeCommand(() => scheduleProposals(proposals));
    return commit ? { status: 'confirmed', commit, proposals } : { status: 'idle' };
  }

  async function confirmPlan(): Promise<void> {
    if (isChecking.current) return;
    isChecking.current = true;
    setState({ status: 'checking' });
    const calendar = await loadCalendarEvents(runtime, { startDate: date, endDate: date });
    isChecking.current = false;
    const newState = commitIfValid(calendar);
    setState(newState);
    if (newState.status !== 'confirmed') runtime.events.emit('calendarChange');
  }

  function undoPlan(): void {
    if (state.status === 'confirmed') undoCommit(state.commit);
    setState({ status: 'idle' });
  }

  return { state, confirmPlan, undoPlan };
}
