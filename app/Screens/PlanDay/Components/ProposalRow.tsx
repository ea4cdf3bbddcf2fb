import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TimelineEntry } from '@Components/Agenda/TimelineEntry';
import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import { Touchable } from '@Components/Base/Touchable';
import { MetadataLine } from '@Components/Tasks/MetadataLine';
import { RADII, SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { describeProposalReason } from '@Domain/Planning/describePlan';
import type { Proposal } from '@Domain/Planning/proposal';
import { formatDuration } from '@Domain/Time/formatDuration';
import { getDurationMin } from '@Domain/Time/interval';
import { createStyles } from '@Hooks/createStyles';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import { useCurrentMinute, useDateFormatter } from '@Hooks/useTime';

import type { PlanReview } from '../hooks/usePlanReview';

interface ProposalRowProps {
  proposal: Proposal;
  review: PlanReview;
}

/** The whole card is a checkbox that accepts or rejects `proposal`. */
export function ProposalRow({ proposal, review }: ProposalRowProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const now = useCurrentMinute();
  const dateFormatter = useDateFormatter();
  const lineCount = useIsLargeText() ? 4 : 2;
  const { task } = proposal;
  const isAccepted = review.acceptedProposals.includes(proposal);
  const isRejectedSuggestion = !isAccepted && review.suggestedProposals.includes(proposal);
  const reason = isRejectedSuggestion
    ? { text: 'Left out' }
    : describeProposalReason(task, { busyItems: review.plan.busyItems, now, dateFormatter });

  function toggleAcceptance(): void {
    haptics.playSelection();
    review.toggleProposal(proposal);
  }

  return (
    <TimelineEntry label={dateFormatter.formatTime(proposal.start)}>
      <Touchable
        role="checkbox"
        aria-label={`${task.title}, ${dateFormatter.formatTimeRange(proposal)}, ${reason.text}`}
        aria-checked={isAccepted}
        style={[styles.card, isAccepted ? styles.acceptedCard : styles.rejectedCard]}
        onPress={toggleAcceptance}
      >
        <View style={styles.labels}>
          <AppText
            numberOfLines={lineCount}
            color={isRejectedSuggestion ? 'textSecondary' : 'text'}
          >
            {task.title}
          </AppText>
          <MetadataLine
            parts={[reason, { text: formatDuration(getDurationMin(proposal)) }]}
            numberOfLines={lineCount}
          />
        </View>
        <Icon
          name={isAccepted ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={isAccepted ? 'accentText' : 'textSecondary'}
        />
      </Touchable>
    </TimelineEntry>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 13,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  acceptedCard: { borderStyle: 'solid', borderColor: colors.accentText },
  rejectedCard: { borderStyle: 'dashed', borderColor: colors.border },
  labels: { flex: 1 },
}));
