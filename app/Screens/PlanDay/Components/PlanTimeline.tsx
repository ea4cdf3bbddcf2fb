import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimelineEntry } from '@Components/Agenda/TimelineEntry';
import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { RADII, SPACING } from '@Constants/theme';
import { getItemTitle, type AgendaItem } from '@Domain/Agenda/dayAgenda';
import { omitMovedTasks } from '@Domain/Planning/dayPlan';
import { toInstant } from '@Domain/Time/instant';
import { useDateFormatter } from '@Hooks/useTime';

import { getBusyItemColor } from './getBusyItemColor';
import { ProposalRow } from './ProposalRow';
import type { PlanReview } from '../hooks/usePlanReview';

function BusyItemCard({ item }: { item: AgendaItem }): ReactNode {
  const { formatTime } = useDateFormatter();
  const color = getBusyItemColor(item);
  return (
    <Card accessible tint={color} style={styles.busyCard}>
      <AppText variant="caption" color={color} numberOfLines={1} style={styles.busyTitle}>
        {getItemTitle(item)}
      </AppText>
      <AppText variant="micro" color={color} isTabular>
        until {formatTime(item.end)}
      </AppText>
    </Card>
  );
}

/** The suggested proposals among the day's busy items, in time order. */
export function PlanTimeline({ review }: { review: PlanReview }): ReactNode {
  const { formatTime } = useDateFormatter();
  const { plan, suggestedProposals } = review;
  const dayStart = toInstant(plan.date);
  const suggestedTasks = suggestedProposals.map(({ task }) => task);
  const rows = [...omitMovedTasks(plan.busyItems, suggestedTasks), ...suggestedProposals].sort(
    (first, second) => first.start - second.start,
  );
  return (
    <View style={styles.timeline}>
      {rows.map((row) =>
        'kind' in row ? (
          <TimelineEntry key={row.key} label={formatTime(Math.max(row.start, dayStart))}>
            <BusyItemCard item={row} />
          </TimelineEntry>
        ) : (
          <ProposalRow key={row.task.id} proposal={row} review={review} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 6, marginTop: SPACING.xs },
  busyCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.sm,
  },
  busyTitle: { flexGrow: 1, flexBasis: '55%' },
});
