import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { SuccessView } from '@Components/Feedback/SuccessView';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import type { Proposal } from '@Domain/Planning/proposal';
import { formatCount } from '@Domain/Text/formatCount';
import { formatDuration } from '@Domain/Time/formatDuration';
import { sumDurationMin } from '@Domain/Time/interval';
import type { LocalDate } from '@Domain/Time/localDate';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useDateFormatter } from '@Hooks/useTime';

interface PlanSuccessProps {
  screenTitle: string;
  date: LocalDate;
  proposals: readonly Proposal[];
  onUndo: () => void;
}

export function PlanSuccess({ screenTitle, date, proposals, onUndo }: PlanSuccessProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatInlineDate, formatTimeRange } = useDateFormatter();
  const taskCount = formatCount(proposals.length, 'task');
  const totalDuration = formatDuration(sumDurationMin(proposals));
  // Done takes the position of Confirm, so that a double tap cannot undo the plan.
  const footer = (
    <>
      <Button label="Undo" variant="plain" isCompact onPress={onUndo} />
      <Button label="Done" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen title={screenTitle} dismissButton="close" captureButton="none" footer={footer}>
      <ScreenScrollView>
        <SuccessView
          title="Your day is planned"
          message={`${taskCount} for ${formatInlineDate(date)} · ${totalDuration}`}
        >
          <ListGroup>
            {[...proposals]
              .sort((first, second) => first.start - second.start)
              .map((proposal) => (
                <ListRow
                  key={proposal.task.id}
                  title={proposal.task.title}
                  value={formatTimeRange(proposal)}
                  valueColor="accentText"
                />
              ))}
          </ListGroup>
        </SuccessView>
      </ScreenScrollView>
    </Screen>
  );
}
