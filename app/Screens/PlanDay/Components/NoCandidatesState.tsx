import type { ReactNode } from 'react';

import { CaptureSheet } from '@Components/Capture/CaptureSheet';
import { EmptyState } from '@Components/Feedback/EmptyState';
import { FREE_TIME_DRAWING } from '@Components/Planning/drawings';
import { useSheet } from '@Contexts/SheetContext';
import { countTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import { formatCount } from '@Domain/Text/formatCount';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRecords } from '@Hooks/useRecords';

/** Leads to the step that gives the planner a candidate. */
export function NoCandidatesState(): ReactNode {
  const navigation = useAppNavigation();
  const { showSheet } = useSheet();
  const inboxCount = useRecords(({ tasks }) => countTasksByStatus(tasks, 'inbox'));
  const nextStep =
    inboxCount > 0
      ? {
          message: `${formatCount(inboxCount, 'item is', 'items are')} still in your Inbox. The planner finds time for next actions.`,
          action: { label: 'Clarify Inbox', onPress: () => navigation.navigate('Clarify') },
        }
      : {
          message: 'No next action is waiting for a time.',
          action: { label: 'Capture a task', onPress: () => showSheet(<CaptureSheet />) },
        };
  return <EmptyState drawing={FREE_TIME_DRAWING} title="Nothing to plan" {...nextStep} />;
}
