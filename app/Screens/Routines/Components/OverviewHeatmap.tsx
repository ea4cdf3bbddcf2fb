import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { Heatmap } from '@Components/Charts/Heatmap';
import { getHeatmapColor } from '@Components/Routines/getHeatmapColor';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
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
      <Heatmap
        cellColors={successRatios.map((ratio) => getHeatmapColor(colors, ratio))}
        rowCount={DAYS_PER_WEEK}
      />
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
});
