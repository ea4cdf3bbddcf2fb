import { useCallback, type ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { BarChart } from '@Components/Charts/BarChart';
import { countCompletedTasksByDate } from '@Database/completedTaskQueries';
import { getPastWeekRange } from '@Domain/Review/reviewSchedule';
import { formatCount } from '@Domain/Text/formatCount';
import { formatWeekday } from '@Domain/Time/dateFormatter';
import { getWeekday } from '@Domain/Time/localDate';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useToday } from '@Hooks/useTime';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

/** The number of tasks completed on each of the last seven days, if there are any. */
export function CompletionChart(): ReactNode {
  const today = useToday();
  const query = useCallback(
    (database: SqlDatabase) => countCompletedTasksByDate(database, getPastWeekRange(today)),
    [today],
  );
  const dailyCounts = useDatabaseQuery('task', query);
  const totalCount = dailyCounts.reduce((sum, { count }) => sum + count, 0);
  // An even maximum keeps the label of the middle grid line an integer.
  const halfAxisMax = Math.max(1, ...dailyCounts.map(({ count }) => Math.ceil(count / 2)));
  if (totalCount === 0) return null;

  return (
    <Card>
      <AppText variant="bodyStrong">
        {formatCount(totalCount, 'task')} done in the last 7 days
      </AppText>
      <BarChart
        bars={dailyCounts.map(({ date, count }) => ({
          value: count,
          axisLabel: formatWeekday(getWeekday(date), 'short'),
          accessibilityLabel: `${formatWeekday(getWeekday(date))}: ${formatCount(count, 'task')}`,
        }))}
        gridLines={[halfAxisMax, 2 * halfAxisMax].map((value) => ({ value, label: String(value) }))}
        color="accentText"
      />
    </Card>
  );
}
