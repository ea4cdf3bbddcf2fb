import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { getHeatmapColor } from '@Components/Routines/getHeatmapColor';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { splitIntoChunks } from '@Domain/Collections/splitIntoChunks';
import {
  buildRoutineOverview,
  OVERVIEW_WEEK_COUNT,
  type RoutineSummary,
} from '@Domain/Routines/routineSummary';
import { DAYS_PER_WEEK } from '@Domain/Time/localDate';
import { useLocalePreferences, useToday } from '@Hooks/useTime';

/** One column per week and one cell per day, darker as more of the day's routines succeeded. */
export function OverviewHeatmap({
  summaries,
}: {
  summaries: readonly RoutineSummary[];
}): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const { firstWeekday } = useLocalePreferences();
  const { successRatios, completionPercent } = useMemo(
    () => buildRoutineOverview(summaries, today, firstWeekday),
    [summaries, today, firstWeekday],
  );
  return (
    <Card accessible style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong">Last {OVERVIEW_WEEK_COUNT} weeks</AppText>
        <AppText variant="captionStrong" color="routine">
          {completionPercent === undefined ? 'Fills as you go' : `${completionPercent}% completed`}
        </AppText>
      </View>
      <View style={styles.weeks}>
        {splitIntoChunks(successRatios, DAYS_PER_WEEK).map((weekRatios, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {weekRatios.map((ratio, dayIndex) => (
              <View
                key={dayIndex}
                style={[styles.cell, { backgroundColor: getHeatmapColor(colors, ratio) }]}
              />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  weeks: { flexDirection: 'row', gap: 3 },
  week: { flex: 1, gap: 3 },
  cell: { aspectRatio: 1, borderRadius: 4 },
});
