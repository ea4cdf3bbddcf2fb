import { startTransition, useRef, useState } from 'react';
import { hideMessage } from 'react-native-flash-message';

import { useRuntime } from '@Contexts/RuntimeContext';
import { buildDayAgenda } from '@Domain/Agenda/dayAgenda';
import { isProposalValid, scheduleProposals } from '@Domain/Planning/confirmPlan';
import type { Proposal } from '@Domain/Planning/proposal';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useCommand } from '@Hooks/useCommand';
import type { Commit } from '@Store/commit';
import { loadCalendarEvents, type CalendarEventsResult } from '@Store/loadCalendarEvents';

import type { PlanReview } from './usePlanReview';

export type ConfirmationStatus = 'idle' | 'checking' | 'outdated' | 'calendarUnavailable';

export interface ConfirmedPlan {
  commit: Commit;
  proposals: Proposal[];
}

interface PlanConfirmation {
  status: ConfirmationStatus;
  /** Reads the calendar again, then stores either all accepted proposals or none. */
  confirmPlan: () => Promise<void>;
}

export function usePlanConfirmation(
  { acceptedProposals: proposals, calendarStatus, plan: { date } }: PlanReview,
  onConfirmed: (confirmedPlan: ConfirmedPlan) => void,
): PlanConfirmation {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const executeCommand = useCommand();
  const [status, setStatus] = useState<ConfirmationStatus>('idle');
  const isChecking = useRef(false);

  /** Returns the status to show instead of committing, or `undefined` if the plan still holds. */
  function findRejectionStatus(calendar: CalendarEventsResult): ConfirmationStatus | undefined {
    // Leaving the screen during a slow calendar read cancels the confirmation.
    if (!navigation.isFocused()) return 'idle';
    // A plan that was shown with the missing-calendar warning can be confirmed without events.
    if (calendarStatus === 'granted' && calendar.status !== 'granted') return 'calendarUnavailable';

    const records = runtime.recordStore.getState();
    const agenda = buildDayAgenda(date, { ...records, events: calendar.events });
    const isValid = proposals.every((proposal) => isProposalValid(proposal, agenda, records.tasks));
    return isValid ? undefined : 'outdated';
  }

  function commitIfValid(calendar: CalendarEventsResult): void {
    const rejectionStatus = findRejectionStatus(calendar);
    setStatus(rejectionStatus ?? 'idle');
    if (rejectionStatus) {
      runtime.events.emit('calendarChange');
      return;
    }
    const commit = executeCommand(() => scheduleProposals(proposals));
    if (!commit) return;
    // The Undo of an earlier toast would cover the plan's own.
    hideMessage();
    onConfirmed({ commit, proposals });
  }

  async function confirmPlan(): Promise<void> {
    if (isChecking.current) return;
    isChecking.current = true;
    setStatus('checking');
    const calendar = await loadCalendarEvents(runtime, { startDate: date, endDate: date });
    isChecking.current = false;
    // The button keeps its spinner until the result has rendered.
    startTransition(() => commitIfValid(calendar));
  }

  return { status, confirmPlan };
}
