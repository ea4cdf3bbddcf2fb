import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { SPACING } from '@Constants/theme';
import { MAX_QUERY_LENGTH } from '@Domain/Lists/searchQuery';
import { quoteTitle } from '@Domain/Text/quoteTitle';

const MAGNIFIER_DRAWING: Drawing = {
  shapes: ['M88 98l8-8 21 21a5.6 5.6 0 0 1-8 8z', 'M36 70a32 32 0 1 0 64 0 32 32 0 1 0-64 0z'],
  accentLines: ['M54 63h28', 'M54 78h17'],
  badgeIcon: 'text',
};
const NO_MATCH_DRAWING: Drawing = {
  ...MAGNIFIER_DRAWING,
  accentLines: ['M58 60l20 20', 'M78 60L58 80'],
  badgeIcon: 'help',
};

function describeNoMatch(query: string): string {
  return query.length > MAX_QUERY_LENGTH
    ? `A search holds up to ${MAX_QUERY_LENGTH} characters. Try a few words.`
    : `Nothing contains ${quoteTitle(query)}. Check the spelling, or try fewer words.`;
}

/** Stays at the top of the list, where the keyboard does not cover it. */
export function SearchEmptyState({ query }: { query: string }): ReactNode {
  return (
    <View style={styles.container}>
      {query === '' ? (
        <EmptyState
          drawing={MAGNIFIER_DRAWING}
          title="Find anything"
          message="Search titles, notes, checklists and projects, including what you have completed."
        />
      ) : (
        <EmptyState
          drawing={NO_MATCH_DRAWING}
          title="No matches"
          message={describeNoMatch(query)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: SPACING.lg } });
