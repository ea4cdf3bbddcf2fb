import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { IntervalAxis } from '@Components/Charts/IntervalAxis';
import { IntervalBar } from '@Components/Charts/IntervalBar';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { omitMovedTasks } from '@Domain/Planning/dayPlan';
import { formatDuration } from '@Domain/Time/formatDuration';
import { sumDurationMin } from '@Domain/Time/interval';
import { useDateFormatter } from '@Hooks/useTime';

import { getBusyItemColor } from './getBusyItemColor';
import type { PlanReview } from '../hooks/usePlanReview';

/** The planned and the remaining time, with a bar that shows the planning window to scale. */
export function PlanSummary({ review }: { review: PlanReview }): ReactNode {
  const { colors } = useTheme();
  const { formatTime } = useDateFormatter();
  const { plan, acceptedProposals, remainingIntervals } = review;
  const { planningWindow } = plan;
  const plannedMin = sumDurationMin(acceptedProposals);
  const freeMin = sumDurationMin(remainingIntervals);
  const busyItems = omitMovedTasks(
    plan.busyItems,
    acceptedProposals.map(({ task }) => task),
  );

  const segments = [
    ...busyItems.map((item) => ({
      interval: item,
      color: colors[getBusyItemColor(item)],
      isDimmed: true,
    })),
    ...acceptedProposals.map((proposal) => ({ interval: proposal, color: colors.accent })),
  ];

  return (
    <Card>
      <AppText variant="title" isTabular>
        {plannedMin === 0 ? 'Nothing' : formatDuration(plannedMin)} planned
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {freeMin === 0 ? 'No time' : formatDuration(freeMin)} stays free until{' '}
        {formatTime(planningWindow.end)}
      </AppText>
      <IntervalBar range={planningWindow} segments={segments} style={styles.bar} />
      <IntervalAxis range={planningWindow} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, marginTop: SPACING.md },
});
