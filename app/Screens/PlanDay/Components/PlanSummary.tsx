import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { omitMovedTasks } from '@Domain/Planning/dayPlan';
import { formatDuration } from '@Domain/Time/formatDuration';
import { sumDurationMin, type Interval } from '@Domain/Time/interval';
import { createStyles } from '@Hooks/createStyles';
import { useDateFormatter } from '@Hooks/useTime';

import { getBusyItemColor } from './getBusyItemColor';
import type { PlanReview } from '../hooks/usePlanReview';

function getSegmentPosition(segment: Interval, { start, end }: Interval): ViewStyle {
  return {
    left: `${(100 * Math.max(0, segment.start - start)) / (end - start)}%`,
    right: `${(100 * Math.max(0, end - segment.end)) / (end - start)}%`,
  };
}

/** The planned and the remaining time, with a bar that shows the planning window to scale. */
export function PlanSummary({ review }: { review: PlanReview }): ReactNode {
  const styles = useStyles();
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

  return (
    <Card>
      <AppText variant="title" isTabular>
        {plannedMin === 0 ? 'Nothing' : formatDuration(plannedMin)} planned
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {freeMin === 0 ? 'No time' : formatDuration(freeMin)} stays free until{' '}
        {formatTime(planningWindow.end)}
      </AppText>
      <View aria-hidden>
        <View style={styles.track}>
          {busyItems.map((item) => (
            <View
              key={item.key}
              style={[
                styles.segment,
                styles.busySegment,
                getSegmentPosition(item, planningWindow),
                { backgroundColor: colors[getBusyItemColor(item)] },
              ]}
            />
          ))}
          {acceptedProposals.map((proposal) => (
            <View
              key={proposal.task.id}
              style={[styles.segment, getSegmentPosition(proposal, planningWindow)]}
            />
          ))}
        </View>
        <View style={styles.axis}>
          {[planningWindow.start, planningWindow.end].map((instant) => (
            <AppText key={instant} variant="micro" color="textSecondary" isTabular>
              {formatTime(instant)}
            </AppText>
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 12,
    overflow: 'hidden',
    marginTop: SPACING.md,
    borderRadius: 4,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: 2,
    marginRight: 1,
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
  busySegment: { opacity: 0.5 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
}));
