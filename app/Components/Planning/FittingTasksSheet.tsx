import { useRef, useState, type ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { EmptyState } from '@Components/Feedback/EmptyState';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import { SearchableList } from '@Components/Pickers/SearchableList';
import { useSheet } from '@Contexts/SheetContext';
import { listFittingProposals, type Proposal } from '@Domain/Planning/proposal';
import { createTimeSlotPatch } from '@Domain/Tasks/timeSlot';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { formatDuration } from '@Domain/Time/formatDuration';
import { toLocalDate } from '@Domain/Time/instant';
import { getDurationMin, type Interval } from '@Domain/Time/interval';
import { useTaskActions } from '@Hooks/useTaskActions';
import { useDateFormatter } from '@Hooks/useTime';

import { FREE_TIME_DRAWING } from './drawings';
import { FittingTaskRow } from './FittingTaskRow';
import { NewTaskSheet } from './NewTaskSheet';
import { useDeferredTasks } from './useDeferredTasks';
import { usePlanningInputs } from './usePlanningInputs';

/** Offers the tasks that fit the free `interval`, and schedules the chosen one as early as possible. */
export function FittingTasksSheet({ interval }: { interval: Interval }): ReactNode {
  const { closeSheet, showSheet } = useSheet();
  const { updateTask } = useTaskActions();
  const { formatRelativeDate, formatTime, formatTimeRange } = useDateFormatter();
  const date = toLocalDate(interval.start);
  const { candidates, constraints } = usePlanningInputs(useDeferredTasks(), date);
  // The rows are fixed at opening, so that they do not shift while the sheet closes.
  const [proposals] = useState(() => listFittingProposals(candidates, interval, constraints));
  const isIntervalFilled = useRef(false);

  function scheduleProposal({ task, ...timeSlot }: Proposal): void {
    if (isIntervalFilled.current) return;
    const undoMessage = `Scheduled ${quoteTitle(task.title)} at ${formatTime(timeSlot.start)}`;
    if (!updateTask(task.id, createTimeSlotPatch(task, timeSlot, 'user'), undoMessage)) return;
    isIntervalFilled.current = true;
    closeSheet();
  }

  function openNewTaskSheet(): void {
    closeSheet();
    showSheet(<NewTaskSheet freeInterval={interval} />);
  }

  return (
    <>
      <SheetHeader
        title={`What fits in ${formatDuration(getDurationMin(interval))}`}
        subtitle={`${formatRelativeDate(date)} ${formatTimeRange(interval)}`}
      />
      <Button
        label={`New task at ${formatTime(interval.start)}`}
        icon="add"
        variant="secondary"
        isCompact
        onPress={openNewTaskSheet}
      />
      {proposals.length === 0 ? (
        <EmptyState
          drawing={FREE_TIME_DRAWING}
          title="Nothing fits here"
          message={
            candidates.length === 0
              ? 'No next action is waiting for a time.'
              : 'Your next actions need a longer gap or other hours.'
          }
        />
      ) : (
        <SearchableList
          items={proposals}
          getLabel={(proposal) => proposal.task.title}
          renderItem={(proposal) => (
            <FittingTaskRow
              key={proposal.task.id}
              proposal={proposal}
              showsStartTime={proposal.start !== interval.start}
              onPress={() => scheduleProposal(proposal)}
            />
          )}
        />
      )}
    </>
  );
}
