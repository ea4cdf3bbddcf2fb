import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { StatTiles } from '@Components/Feedback/StatTiles';
import { SuccessView } from '@Components/Feedback/SuccessView';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { summarizeWeek } from '@Domain/Review/weekSummary';
import { useRecords } from '@Hooks/useRecords';
import { useReviewStatus } from '@Hooks/useReviewStatus';
import { useDateFormatter, useToday } from '@Hooks/useTime';

import { CompletionChart } from './CompletionChart';

export function ReviewSummary({ onDone }: { onDone: () => void }): ReactNode {
  const { dueDate } = useReviewStatus();
  const { formatLongDate } = useDateFormatter();
  const records = useRecords((currentRecords) => currentRecords);
  const { availableTaskCount, activeProjectCount, completedProjectCount } = summarizeWeek(
    records,
    useToday(),
  );

  return (
    <Screen
      title="Weekly Review"
      dismissButton="close"
      footer={<Button label="Done" onPress={onDone} />}
    >
      <ScreenScrollView>
        <SuccessView
          title="Week reviewed"
          message={`Your next review is on ${formatLongDate(dueDate)}.`}
        >
          <CompletionChart />
          <StatTiles
            stats={[
              { label: 'Ready to do', value: availableTaskCount, color: 'accentText' },
              {
                label: activeProjectCount === 1 ? 'Active project' : 'Active projects',
                value: activeProjectCount,
                color: 'classEntry',
              },
              {
                label: completedProjectCount === 1 ? 'Project done' : 'Projects done',
                value: completedProjectCount,
                color: 'routine',
              },
            ]}
          />
        </SuccessView>
      </ScreenScrollView>
    </Screen>
  );
}
