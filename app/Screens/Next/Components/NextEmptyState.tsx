import type { ReactNode } from 'react';

import { CaptureArrow } from '@Components/Feedback/CaptureArrow';
import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { countTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRecords } from '@Hooks/useRecords';

const SIGNPOST_DRAWING: Drawing = {
  shapes: [
    'M46 42h44l14 13-14 13H46q-4 0-4-4V46q0-4 4-4z',
    'M98 78H48L34 90l14 12h50q4 0 4-4V82q0-4-4-4z',
  ],
  lines: ['M70 32v10', 'M70 68v10', 'M70 102v22', 'M54 124h32'],
  accentLines: ['M56 55h26', 'M58 90h28'],
  badgeIcon: 'flash',
};

const FUNNEL_DRAWING: Drawing = {
  shapes: ['M38 44h76q7 0 3 6L87 86v26l-22 12V86L35 50q-4-6 3-6z'],
  accentLines: ['M60 60h32'],
  badgeIcon: 'options',
};

interface NextEmptyStateProps {
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function NextEmptyState({ isFiltered, onClearFilter }: NextEmptyStateProps): ReactNode {
  const navigation = useAppNavigation();
  const hasInboxItems = useRecords((records) => countTasksByStatus(records.tasks, 'inbox') > 0);
  if (isFiltered) {
    return (
      <EmptyState
        drawing={FUNNEL_DRAWING}
        title="Nothing fits right now"
        message="Try another context, or allow more time."
        action={{ label: 'Show all actions', onPress: onClearFilter }}
      />
    );
  }
  if (hasInboxItems) {
    return (
      <EmptyState
        drawing={SIGNPOST_DRAWING}
        title="No next actions"
        message="Clarify your Inbox to turn what you captured into things to do."
        action={{ label: 'Clarify Inbox', onPress: () => navigation.navigate('Clarify') }}
      />
    );
  }
  return (
    <>
      <EmptyState
        drawing={SIGNPOST_DRAWING}
        title="No next actions"
        message="Capture something and clarify it. It lands here, grouped by context."
      />
      <CaptureArrow />
    </>
  );
}
