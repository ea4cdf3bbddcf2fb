import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { COMPACT_FONT_SCALE, SPACING } from '@Constants/theme';
import { countCompletedTasksByDate } from '@Database/completedTaskQueries';
import { getPastWeekRange } from '@Domain/Review/reviewSchedule';
import { formatCount } from '@Domain/Text/formatCount';
import { formatWeekday } from '@Domain/Time/dateFormatter';
import { getWeekday } from '@Domain/Time/localDate';
import { createStyles } from '@Hooks/createStyles';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useToday } from '@Hooks/useTime';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

const MAX_BAR_HEIGHT = 56;

/** The number of tasks completed on each of the last seven days. */
export function CompletionChart(): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const query = useCallback(
    (database: SqlDatabase) => countCompletedTasksByDate(database, getPastWeekRange(today)),
    [today],
  );
  const dailyCounts = useDatabaseQuery('task', query);
  const totalCount = dailyCounts.reduce((sum, { count }) => sum + count, 0);
  const maxCount = Math.max(1, ...dailyCounts.map(({ count }) => count));

  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong">
        {formatCount(totalCount, 'task')} done in the last 7 days
      </AppText>
      <View style={styles.columns}>
        {dailyCounts.map(({ date, count }) => (
          <View
            key={date}
            accessible
            aria-label={`${formatWeekday(getWeekday(date))}: ${formatCount(count, 'task')}`}
            style={styles.column}
          >
            {count > 0 && (
              <AppText
                variant="micro"
                color="accentText"
                isTabular
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {count}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                count === 0 && styles.emptyBar,
                { height: (count / maxCount) * MAX_BAR_HEIGHT },
              ]}
            />
            <AppText
              variant="micro"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatWeekday(getWeekday(date), 'short')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: 26, minHeight: 4, borderRadius: 6, backgroundColor: colors.accentText },
  emptyBar: { backgroundColor: colors.border },
}));
