import type { ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { BarChart, type Bar } from '@Components/Charts/BarChart';
import {
  CHART_DAY_COUNT,
  CHART_WEEK_COUNT,
  listDailyBars,
  listWeeklyBars,
  type CompletionBar,
} from '@Domain/Routines/completionChart';
import { formatAmount } from '@Domain/Routines/describeRoutine';
import type { RoutineSummary } from '@Domain/Routines/routineSummary';
import { formatCount } from '@Domain/Text/formatCount';
import { formatNumber } from '@Domain/Text/formatNumber';
import { DAYS_PER_WEEK, getDateParts, toUtcMoment } from '@Domain/Time/localDate';
import { useDateFormatter, useLocalePreferences } from '@Hooks/useTime';

interface ChartCardProps {
  title: string;
  targetLabel: string;
  target: number;
  bars: Bar[];
}

function ChartCard({ title, targetLabel, target, bars }: ChartCardProps): ReactNode {
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        Target: {targetLabel}
      </AppText>
      <BarChart
        bars={bars}
        gridLines={[{ value: target, label: formatNumber(target) }]}
        color="routine"
      />
    </Card>
  );
}

/** Charts the amount per day for a routine with a target, and otherwise the successes per week. */
export function CompletionChart({ summary }: { summary: RoutineSummary }): ReactNode {
  const { firstWeekday } = useLocalePreferences();
  const { formatShortDate } = useDateFormatter();
  const { routine } = summary;

  function labelDailyBar(bar: CompletionBar, index: number): Bar {
    return {
      ...bar,
      axisLabel: index % 2 === 1 ? String(getDateParts(bar.startDate).day) : undefined,
      accessibilityLabel: `${formatShortDate(bar.startDate)}: ${formatAmount(routine, bar.value)}`,
    };
  }

  function labelWeeklyBar(bar: CompletionBar): Bar {
    const isFirstOfMonth = getDateParts(bar.startDate).day <= DAYS_PER_WEEK;
    return {
      ...bar,
      axisLabel: isFirstOfMonth ? toUtcMoment(bar.startDate).format('MMM') : undefined,
      accessibilityLabel: `Week of ${formatShortDate(bar.startDate)}: ${bar.value} of ${bar.target}`,
    };
  }

  return routine.target === undefined ? (
    <ChartCard
      title={`Last ${CHART_WEEK_COUNT} weeks`}
      targetLabel={`${formatCount(routine.days.length, 'day')} a week`}
      target={routine.days.length}
      bars={listWeeklyBars(summary, firstWeekday).map(labelWeeklyBar)}
    />
  ) : (
    <ChartCard
      title={`Last ${CHART_DAY_COUNT} days`}
      targetLabel={`${formatAmount(routine, routine.target)} a day`}
      target={routine.target}
      bars={listDailyBars(summary).map(labelDailyBar)}
    />
  );
}
