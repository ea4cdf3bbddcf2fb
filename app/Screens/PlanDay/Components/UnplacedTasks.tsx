import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { describeUnplacedTask } from '@Domain/Planning/describePlan';
import { formatCount } from '@Domain/Text/formatCount';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRecords } from '@Hooks/useRecords';

import type { PlanReview } from '../hooks/usePlanReview';

const MAX_ROW_COUNT = 5;

export function UnplacedTasks({ review }: { review: PlanReview }): ReactNode {
  const navigation = useAppNavigation();
  const contexts = useRecords((records) => records.contexts);
  const { unplacedTasks, constraints } = review.plan;
  if (unplacedTasks.length === 0) return null;

  const hiddenCount = unplacedTasks.length - MAX_ROW_COUNT;
  return (
    <>
      <SectionHeader title="No room" detail={String(unplacedTasks.length)} />
      <ListGroup>
        {unplacedTasks.slice(0, MAX_ROW_COUNT).map((task) => (
          <ListRow
            key={task.id}
            title={task.title}
            subtitle={describeUnplacedTask(task, review.remainingIntervals, constraints, contexts)}
            onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={`and ${formatCount(hiddenCount, 'more task')}`}
            titleColor="textSecondary"
          />
        )}
      </ListGroup>
    </>
  );
}
