import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@Components/Base/SectionHeader';

import { ProposalRow } from './ProposalRow';
import type { PlanReview } from '../hooks/usePlanReview';

const COLLAPSED_ROW_COUNT = 3;

export function OptionalProposals({ review }: { review: PlanReview }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { optionalProposals, acceptedProposals } = review;
  if (optionalProposals.length === 0) return null;

  // An accepted proposal is never hidden, because Confirm schedules it.
  const visibleProposals = optionalProposals
    .filter(
      (proposal, index) =>
        isExpanded || index < COLLAPSED_ROW_COUNT || acceptedProposals.includes(proposal),
    )
    .sort((first, second) => first.start - second.start);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionHeader
        title="Also fits"
        detail={String(optionalProposals.length)}
        action={optionalProposals.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
      />
      <View style={styles.rows}>
        {visibleProposals.map((proposal) => (
          <ProposalRow key={proposal.task.id} proposal={proposal} review={review} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: 6 } });
